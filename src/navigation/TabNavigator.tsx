import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Menu from 'lucide-react-native/icons/menu';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n';
import { CommunityScreen } from '@/modules/community';
import { JobsScreen } from '@/modules/jobs';
import { useUnreadCount } from '@/modules/notifications';
import { MoreScreen } from '@/modules/settings';
import { TicketsScreen } from '@/modules/tickets';
import { WorkLogScreen } from '@/modules/work-log';
import { colors, fontFamily, fontWeights, iconSizes, textVariants } from '@/theme';

export type TabRoutes = Record<'Community' | 'Jobs' | 'WorkLog' | 'Tickets' | 'More', undefined>;

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  Icon: LucideIcon,
  testID: string,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: testID,
    tabBarIcon: ({ color }) => <Icon color={color} size={iconSizes.lg} />,
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={createTabOptions(t('common.tabs.community'), MessagesSquare, 'tab-community')}
      />
      <Tab.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions(t('common.tabs.jobs'), HardHat, 'tab-jobs')}
      />
      <Tab.Screen
        name="WorkLog"
        component={WorkLogScreen}
        options={createTabOptions(t('common.tabs.workLog'), CalendarDays, 'tab-work-log')}
      />
      <Tab.Screen
        name="Tickets"
        component={TicketsScreen}
        options={createTabOptions(t('common.tabs.tickets'), Ticket, 'tab-tickets')}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{
          ...createTabOptions(t('common.tabs.more'), Menu, 'tab-more'),
          ...(unreadCount > 0 && {
            tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
            tabBarAccessibilityLabel: t('common.tabs.moreWithUnread', { count: unreadCount }),
          }),
        }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the button's padding, so that "Community" fits at 320 pt.
  label: {
    ...textVariants.caption,
    fontFamily,
    fontSize: 11,
    fontWeight: fontWeights.bold,
    marginHorizontal: -5,
    maxWidth: '130%',
  },
});
