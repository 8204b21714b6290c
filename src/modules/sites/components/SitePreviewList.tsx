import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import type { SitePage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import type { SiteFilter } from '../routes';
import { SiteCard } from './SiteCard';

interface SitePreviewListProps {
  /** The first page of the sites that match `filter`. */
  page: SitePage;
  filter: SiteFilter;
}

export function SitePreviewList({ page, filter }: SitePreviewListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {page.items.map((site) => (
        <SiteCard key={site.id} site={site} />
      ))}
      {page.nextCursor !== null && (
        <Button
          variant="text"
          label={t('sites.showAll')}
          onPress={() => navigation.navigate('SiteList', filter)}
        />
      )}
    </>
  );
}
