import type { ScreenRegistry } from '@/lib/navigation';

export type SitesRoutes = Record<never, undefined>;

export const sitesScreens: ScreenRegistry<SitesRoutes> = {};
