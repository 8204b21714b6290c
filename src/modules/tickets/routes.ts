import type { Draw } from '@/lib/api';
import type { ScreenRegistry } from '@/lib/navigation';

import { AddVouchersScreen } from './screens/AddVouchersScreen';
import { DrawDetailScreen } from './screens/DrawDetailScreen';
import { DrawEntriesScreen } from './screens/DrawEntriesScreen';
import { EditDrawPrizeScreen } from './screens/EditDrawPrizeScreen';
import { EnterDrawResultScreen } from './screens/EnterDrawResultScreen';
import { ManageDrawsScreen } from './screens/ManageDrawsScreen';
import { MyPrizesScreen } from './screens/MyPrizesScreen';

export type TicketsRoutes = {
  DrawDetail: { weekId: string };
  DrawEntries: { weekId: string; winningIndices: number[] };
  MyPrizes: undefined;
  ManageDraws: undefined;
  EditDrawPrize: Pick<Draw, 'weekId' | 'prize' | 'prizeCount'>;
  EnterDrawResult: Pick<Draw, 'weekId' | 'lotteryRound'>;
  AddVouchers: { prize: string };
};

export const ticketsScreens: ScreenRegistry<TicketsRoutes> = {
  DrawDetail: () => DrawDetailScreen,
  DrawEntries: () => DrawEntriesScreen,
  MyPrizes: () => MyPrizesScreen,
  ManageDraws: () => ManageDrawsScreen,
  EditDrawPrize: () => EditDrawPrizeScreen,
  EnterDrawResult: () => EnterDrawResultScreen,
  AddVouchers: () => AddVouchersScreen,
};
