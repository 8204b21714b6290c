import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { colors } from '@/theme';

import type { NotificationPresenter, NotificationPressListener } from '../notifications';

/** The drawable that plugins/withNotificationIcon.js adds. */
const ANDROID_SMALL_ICON = 'ic_notification';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

/** Call once, from the entry file: notifee requires its background handler outside React. */
export function createNotifeePresenter(): NotificationPresenter {
  let pressListener: NotificationPressListener | null = null;
  let pendingPress: Notification | null = null;
  let lastPressedId: string | undefined;

  function handlePress(notification: Notification): void {
    // A cold start reports one press twice: as an event and as the initial notification.
    if (notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    if (pressListener) pressListener(notification.data);
    else pendingPress = notification;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),

    requestPermission: async () => isAuthorized(await notifee.requestPermission()),

    // notifee.openNotificationSettings is a no-op on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async displayNotification({ id, title, body, timestamp, channel, data }) {
      // For an existing channel this only updates the name, which follows the app's language.
      const channelId = await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        ios: { sound: 'default' },
        android: {
          channelId,
          smallIcon: ANDROID_SMALL_ICON,
          color: colors.primary,
          style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
          onlyAlertOnce: true,
          timestamp,
          showTimestamp: true,
          // Without a press action, Android does not open the app.
          pressAction: { id: 'default' },
        },
      });
    },

    dismissAllNotifications: () => notifee.cancelAllNotifications(),

    onPress(listener) {
      pressListener = listener;
      if (pendingPress) listener(pendingPress.data);
      pendingPress = null;
      // Read here, not at creation: the background task can start the process with no activity.
      void notifee.getInitialNotification().then((initialNotification) => {
        if (initialNotification) handlePress(initialNotification.notification);
      });
      return () => {
        pressListener = null;
      };
    },
  };
}
