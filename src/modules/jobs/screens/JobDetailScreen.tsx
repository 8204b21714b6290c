import CalendarX from 'lucide-react-native/icons/calendar-x';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import {
  AppText,
  Button,
  DetailScreen,
  EmptyState,
  Notice,
  ScreenScrollView,
} from '@/components/ui';
import { useOpenPage } from '@/components/useOpenPage';
import { api, type Job } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useServerQuery } from '@/lib/server-data';
import { CompanySiteRatings } from '@/modules/sites';

import { FilingNumber } from '../components/FilingNumber';
import { JobFacts } from '../components/JobFacts';
import { SourceAttribution } from '../components/SourceAttribution';
import { WORK24_BUTTON_LABEL } from '../services/attributions';

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>): ReactNode {
  const { t } = useTranslation();
  const { jobId, listedCopy } = route.params;
  const serverQuery = useServerQuery(api.endpoints.getJob, { jobId });
  const query = serverQuery.data ? serverQuery : { ...serverQuery, ...listedCopy };

  if (query.error?.code === 'not_found') {
    return (
      <DetailScreen title={t('jobs.detail.title')} scrollable>
        <EmptyState
          icon={CalendarX}
          title={t('jobs.detail.closedTitle')}
          message={t('jobs.detail.closedMessage')}
          action={{ label: t('jobs.detail.backToList'), onPress: navigation.goBack }}
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={t('jobs.detail.title')}
      footer={query.data && <SourcePageButton job={query.data} />}
    >
      <QueryView query={query}>
        {(job) => (
          <ScreenScrollView>
            <JobFacts job={job} />
            <CompanySiteRatings company={job.company} />
            <Notice message={t('jobs.detail.disclaimer')} />
            <FilingNumber />
            <SourceAttribution provider={job.provider} />
          </ScreenScrollView>
        )}
      </QueryView>
    </DetailScreen>
  );
}

function SourcePageButton({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const translatedLabel = t('jobs.detail.openSource');
  const label = job.provider === 'work24' ? WORK24_BUTTON_LABEL : translatedLabel;

  return (
    <>
      <Button
        size="large"
        icon={ExternalLink}
        label={label}
        onPress={() => openPage(job.url)}
        testID="job-open-source"
      />
      {label !== translatedLabel && (
        <AppText variant="caption" color="textSecondary" align="center">
          {translatedLabel}
        </AppText>
      )}
    </>
  );
}
