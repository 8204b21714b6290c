import { useCallback } from 'react';

import { api, type RegionPage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { type QueryState, useServerQuery } from '@/lib/server-data';

import { getFullRegionName } from './regionNames';

/** The list comes from the server, so that a merger of regions needs no app release. */
export function useRegions(): QueryState<RegionPage> {
  return useServerQuery(api.endpoints.listRegions, undefined, { isCached: true });
}

/** Returns a function from a region code to its full name, or to a placeholder until it is known. */
export function useRegionNames(): (code: string) => string {
  const { t, language } = useTranslation();
  const regions = useRegions().data?.items;

  return useCallback(
    (code) => {
      const region = regions?.find((candidate) => candidate.code === code);
      return region ? getFullRegionName(region, language) : t('jobs.regions.unnamed');
    },
    [language, regions, t],
  );
}
