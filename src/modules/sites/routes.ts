import type { ScreenRegistry } from '@/lib/navigation';

import { MergeSiteScreen } from './screens/MergeSiteScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SiteDetailScreen } from './screens/SiteDetailScreen';
import { SiteListScreen } from './screens/SiteListScreen';

export type SiteFilter = { q: string } | { company: string };

export type SitesRoutes = {
  MergeSite: { siteId: string; siteName: string };
  Search: undefined;
  SiteDetail: { siteId: string };
  SiteList: SiteFilter;
};

export const sitesScreens: ScreenRegistry<SitesRoutes> = {
  MergeSite: () => MergeSiteScreen,
  Search: () => SearchScreen,
  SiteDetail: () => SiteDetailScreen,
  SiteList: () => SiteListScreen,
};
