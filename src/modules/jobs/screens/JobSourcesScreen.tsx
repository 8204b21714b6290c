import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { AppText, DetailScreen, ScreenScrollView } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';

import { JobSourceCard } from '../components/JobSourceCard';

export function JobSourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(api.endpoints.listJobSources, undefined);

  return (
    <DetailScreen title={t('jobs.sources.title')}>
      <QueryView query={query}>
        {({ items }) => (
          <ScreenScrollView onRefresh={query.refresh} refreshing={query.isRefreshing}>
            <AppText variant="bodySmall" color="textSecondary">
              {t('jobs.sources.schedule')}
            </AppText>
            {items.map((source) => (
              <JobSourceCard key={source.provider} source={source} />
            ))}
          </ScreenScrollView>
        )}
      </QueryView>
    </DetailScreen>
  );
}
