import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';

import { PagedList } from '@/components/PagedList';
import { EmptyState, SectionHeading } from '@/components/ui';
import { api, type Site } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { usePagedQuery } from '@/lib/server-data';

import type { SiteFilter } from '../routes';
import { SiteCard } from './SiteCard';

interface SiteListProps {
  /** Omitted for all sites. */
  filter?: SiteFilter;
  excludedSiteId?: string;
  heading?: string;
  empty?: ReactElement;
  onSelect?: (site: Site) => void;
}

const getSiteKey = (site: Site): string => site.id;

/** Every site that matches `filter`, the most reviewed first. */
export function SiteList({
  filter,
  excludedSiteId,
  heading,
  empty,
  onSelect,
}: SiteListProps): ReactNode {
  const { t } = useTranslation();
  // A filtered list is not cached, so that no keyword is stored on the phone.
  const query = usePagedQuery(api.endpoints.listSites, filter ?? {}, {
    tag: 'sites',
    isCached: !filter,
  });
  const items = useMemo(
    () => query.items.filter(({ id }) => id !== excludedSiteId),
    [excludedSiteId, query.items],
  );
  const renderSite = useCallback(
    ({ item }: { item: Site }) => <SiteCard site={item} onSelect={onSelect} />,
    [onSelect],
  );

  return (
    <PagedList
      query={{ ...query, items }}
      renderItem={renderSite}
      keyExtractor={getSiteKey}
      header={heading && items.length > 0 && <SectionHeading title={heading} />}
      empty={empty ?? <EmptyState icon={MapPinOff} title={t('sites.noSites')} />}
    />
  );
}
