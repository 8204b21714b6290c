import type { ScreenRegistry } from '@/lib/navigation';

import { InboxScreen } from './screens/InboxScreen';
import { IncentiveNoticesScreen } from './screens/IncentiveNoticesScreen';
import { ManageIncentivesScreen } from './screens/ManageIncentivesScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { PublishIncentiveScreen } from './screens/PublishIncentiveScreen';

export type NotificationsRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
  /** The notice `noticeId` is shown first, even if it has ended. */
  IncentiveNotices: { noticeId: string } | undefined;
  ManageIncentives: undefined;
  PublishIncentive: undefined;
};

export const notificationsScreens: ScreenRegistry<NotificationsRoutes> = {
  Inbox: () => InboxScreen,
  NotificationSettings: () => NotificationSettingsScreen,
  IncentiveNotices: () => IncentiveNoticesScreen,
  ManageIncentives: () => ManageIncentivesScreen,
  PublishIncentive: () => PublishIncentiveScreen,
};
