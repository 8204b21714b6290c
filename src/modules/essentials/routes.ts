import type { EssentialItem } from '@/lib/api';
import type { ScreenRegistry } from '@/lib/navigation';

import type { EssentialCategory } from './categories';
import { EssentialFormScreen } from './screens/EssentialFormScreen';
import { EssentialItemsScreen } from './screens/EssentialItemsScreen';
import { EssentialsScreen } from './screens/EssentialsScreen';
import { ManageEssentialsScreen } from './screens/ManageEssentialsScreen';

export type EssentialsRoutes = {
  Essentials: undefined;
  EssentialItems: { category: EssentialCategory };
  ManageEssentials: undefined;
  /** Edits `item`, or adds one to `category`. */
  EssentialForm: { category: EssentialCategory; item?: EssentialItem };
};

export const essentialsScreens: ScreenRegistry<EssentialsRoutes> = {
  Essentials: () => EssentialsScreen,
  EssentialItems: () => EssentialItemsScreen,
  ManageEssentials: () => ManageEssentialsScreen,
  EssentialForm: () => EssentialFormScreen,
};
