import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ScreenRegistry } from '@/lib/navigation';
import { type AuthRoutes, authScreens } from '@/modules/auth';
import { type CommunityRoutes, communityScreens } from '@/modules/community';
import { type EssentialsRoutes, essentialsScreens } from '@/modules/essentials';
import { type FortuneRoutes, fortuneScreens } from '@/modules/fortune';
import { type JobsRoutes, jobsScreens } from '@/modules/jobs';
import { type LaborRightsRoutes, laborRightsScreens } from '@/modules/labor-rights';
import { type ModerationRoutes, moderationScreens } from '@/modules/moderation';
import { type NotificationsRoutes, notificationsScreens } from '@/modules/notifications';
import { type SettingsRoutes, settingsScreens } from '@/modules/settings';
import { type SitesRoutes, sitesScreens } from '@/modules/sites';
import { type TicketsRoutes, ticketsScreens } from '@/modules/tickets';
import { type WorkLogRoutes, workLogScreens } from '@/modules/work-log';

import { TabNavigator, type TabRoutes } from './TabNavigator';

export type RootStackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  CommunityRoutes &
  EssentialsRoutes &
  FortuneRoutes &
  JobsRoutes &
  LaborRightsRoutes &
  ModerationRoutes &
  NotificationsRoutes &
  SettingsRoutes &
  SitesRoutes &
  TicketsRoutes &
  WorkLogRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackRoutes {}
  }
}

export const rootScreens: ScreenRegistry<RootStackRoutes> = {
  Tabs: () => TabNavigator,
  ...authScreens,
  ...communityScreens,
  ...essentialsScreens,
  ...fortuneScreens,
  ...jobsScreens,
  ...laborRightsScreens,
  ...moderationScreens,
  ...notificationsScreens,
  ...settingsScreens,
  ...sitesScreens,
  ...ticketsScreens,
  ...workLogScreens,
};
