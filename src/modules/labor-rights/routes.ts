import type { ScreenRegistry } from '@/lib/navigation';

import { LaborRightsScreen } from './screens/LaborRightsScreen';

export type LaborRightsRoutes = { LaborRights: undefined };

export const laborRightsScreens: ScreenRegistry<LaborRightsRoutes> = {
  LaborRights: () => LaborRightsScreen,
};
