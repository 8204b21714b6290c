import type { ScreenRegistry } from '@/lib/navigation';

export type LaborRightsRoutes = Record<never, undefined>;

export const laborRightsScreens: ScreenRegistry<LaborRightsRoutes> = {};
