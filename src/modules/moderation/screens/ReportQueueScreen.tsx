import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/PagedList';
import { DetailScreen, EmptyState, SegmentedControl } from '@/components/ui';
import { api, type ModerationCase } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { usePagedQuery } from '@/lib/server-data';

import type { FormRequest } from '../components/CaseActions';
import { CaseCard } from '../components/CaseCard';
import { ContentActionsSheet } from '../components/ContentActionsSheet';

const CASE_STATUSES = ['open', 'upheld'] as const;

export function ReportQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ModerationCase['status']>('open');
  const [formRequest, setFormRequest] = useState<FormRequest | null>(null);
  const query = usePagedQuery(api.endpoints.listModerationCases, { status }, { tag: 'moderation' });

  return (
    <DetailScreen
      title={t('moderation.queue.title')}
      toolbar={
        <SegmentedControl
          options={CASE_STATUSES.map((value) => ({
            value,
            label: t(`moderation.queue.${value}.tab`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        key={status}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CaseCard moderationCase={item} onOpenForm={setFormRequest} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t(`moderation.queue.${status}.emptyTitle`)}
            message={t(`moderation.queue.${status}.emptyMessage`)}
          />
        }
      />
      <ContentActionsSheet
        target={formRequest?.target ?? null}
        initialStep={formRequest?.step}
        onClose={() => setFormRequest(null)}
      />
    </DetailScreen>
  );
}
