import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { AppText, ListRow, SectionHeading } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useServerQuery } from '@/lib/server-data';

import { SitePreviewList } from './SitePreviewList';

const PREVIEW_SITE_COUNT = 3;

/** A screen section with the ratings of the sites that are named after a job's company. */
export function CompanySiteRatings({ company }: { company: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: page } = useServerQuery(
    api.endpoints.listSites,
    { company, limit: PREVIEW_SITE_COUNT },
    { isCached: true },
  );
  // The section is supplementary; the job's own query reports loading and connection failures.
  if (!page) return null;

  return (
    <>
      <SectionHeading title={t('sites.company.title')} />
      <SitePreviewList page={page} filter={{ company }} />
      {page.items.length > 0 ? (
        <AppText variant="caption" color="textSecondary">
          {t('sites.company.note')}
        </AppText>
      ) : (
        <ListRow
          icon={Search}
          title={t('sites.company.search')}
          subtitle={t('sites.company.empty')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
    </>
  );
}
