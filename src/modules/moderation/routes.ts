import type { ScreenRegistry } from '@/lib/navigation';

import { AuditLogScreen } from './screens/AuditLogScreen';
import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { OperatorHomeScreen } from './screens/OperatorHomeScreen';
import { ReportQueueScreen } from './screens/ReportQueueScreen';
import { SuspensionsScreen } from './screens/SuspensionsScreen';

export type ModerationRoutes = {
  BlockedUsers: undefined;
  OperatorHome: undefined;
  ReportQueue: undefined;
  Suspensions: undefined;
  AuditLog: undefined;
};

export const moderationScreens: ScreenRegistry<ModerationRoutes> = {
  BlockedUsers: () => BlockedUsersScreen,
  OperatorHome: () => OperatorHomeScreen,
  ReportQueue: () => ReportQueueScreen,
  Suspensions: () => SuspensionsScreen,
  AuditLog: () => AuditLogScreen,
};
