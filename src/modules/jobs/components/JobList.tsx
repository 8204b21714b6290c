import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback } from 'react';

import { PagedList } from '@/components/PagedList';
import { AppText, EmptyState } from '@/components/ui';
import { api, type Job } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { usePagedQuery } from '@/lib/server-data';

import { useJobFilters } from '../hooks/useJobFilters';
import { buildJobQuery, hasActiveFilters } from '../services/jobFilters';
import { FilingNumber } from './FilingNumber';
import { JobCard } from './JobCard';

const getJobId = (job: Job): string => job.id;

export function JobList(): ReactNode {
  const navigation = useNavigation();
  const { filters } = useJobFilters();
  const jobQuery = buildJobQuery(filters);
  const query = usePagedQuery(api.endpoints.listJobs, jobQuery, { tag: 'jobs', isCached: true });
  const hasJobs = query.items.length > 0;
  const { savedAt } = query;
  const openJob = useCallback(
    (job: Job) =>
      navigation.navigate('JobDetail', { jobId: job.id, listedCopy: { data: job, savedAt } }),
    [navigation, savedAt],
  );

  return (
    <PagedList
      // New filters start at the top of the list.
      key={JSON.stringify(jobQuery)}
      query={query}
      renderItem={({ item }) => <JobCard job={item} onPress={openJob} />}
      keyExtractor={getJobId}
      header={hasJobs && <FilterSummary />}
      footer={hasJobs && <FilingNumber />}
      empty={<NoJobs />}
      testID="jobs-list"
    />
  );
}

/** Names the filters whose chips may be scrolled out of view, and the sort order. */
function FilterSummary(): ReactNode {
  const { t } = useTranslation();
  const { industry, isDailyPayOnly, coordinates } = useJobFilters().filters;
  const labels = [
    industry && t(`common.industries.${industry}`),
    isDailyPayOnly && t('jobs.filters.dailyPay'),
    t(coordinates ? 'jobs.list.nearestFirst' : 'jobs.list.newestFirst'),
  ];

  return (
    <AppText variant="caption" weight="semibold" color="textSecondary">
      {labels.filter(Boolean).join(' · ')}
    </AppText>
  );
}

function NoJobs(): ReactNode {
  const { t } = useTranslation();
  const { filters, clearFilters } = useJobFilters();

  return hasActiveFilters(filters) ? (
    <EmptyState
      icon={SearchX}
      title={t('jobs.list.noMatchTitle')}
      message={t(
        filters.isDailyPayOnly ? 'jobs.list.noDailyPayMessage' : 'jobs.list.noMatchMessage',
      )}
      action={{ label: t('jobs.filters.clear'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={BriefcaseBusiness}
      title={t('jobs.list.emptyTitle')}
      message={t('jobs.list.emptyMessage')}
    />
  );
}
