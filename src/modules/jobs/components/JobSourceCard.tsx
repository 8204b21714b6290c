import type { ReactNode } from 'react';

import {
  AppText,
  Badge,
  Card,
  Divider,
  KeyValueRow,
  Notice,
  SpreadRow,
  Stat,
} from '@/components/ui';
import type { JobSourceRun, JobSourceStatus } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatInteger } from '@/lib/money';

const STATUS_TONES = {
  disabled: 'neutral',
  pending: 'info',
  succeeded: 'success',
  failed: 'error',
} as const;

interface JobSourceCardProps {
  source: JobSourceStatus;
}

function getStatusName({ isEnabled, lastRun }: JobSourceStatus): keyof typeof STATUS_TONES {
  if (!isEnabled) return 'disabled';
  if (!lastRun) return 'pending';
  return lastRun.error === null ? 'succeeded' : 'failed';
}

export function JobSourceCard({ source }: JobSourceCardProps): ReactNode {
  const { t } = useTranslation();
  const statusName = getStatusName(source);

  return (
    <Card testID={`job-source-${source.provider}`}>
      <SpreadRow>
        <AppText role="heading" variant="heading">
          {t(`jobs.providers.${source.provider}`)}
        </AppText>
        <Badge tone={STATUS_TONES[statusName]} label={t(`jobs.sources.statuses.${statusName}`)} />
      </SpreadRow>
      {!source.isEnabled && (
        <AppText variant="bodySmall" color="textSecondary">
          {t('jobs.sources.disabledHint')}
        </AppText>
      )}
      {source.lastRun && <RunSummary run={source.lastRun} />}
    </Card>
  );
}

function RunSummary({ run }: { run: JobSourceRun }): ReactNode {
  const { t, language } = useTranslation();
  const formatTime = (time: string | null): string =>
    time ? formatKoreaTime(time, 'monthDayTime', language) : t('jobs.sources.never');

  return (
    <>
      <KeyValueRow label={t('jobs.sources.lastRun')} value={formatTime(run.startedAt)} />
      {run.error !== null && (
        <>
          <KeyValueRow
            label={t('jobs.sources.lastSuccess')}
            value={formatTime(run.lastSuccessAt)}
          />
          <Notice
            tone="error"
            title={t('jobs.sources.failures', { count: run.consecutiveFailureCount })}
            message={run.error}
          />
        </>
      )}
      <Divider />
      <SpreadRow>
        <Stat label={t('jobs.sources.stored')} value={formatInteger(run.storedCount)} />
        <Stat label={t('jobs.sources.dropped')} value={formatInteger(run.droppedCount)} />
        <Stat label={t('jobs.sources.malformed')} value={formatInteger(run.malformedCount)} />
      </SpreadRow>
    </>
  );
}
