import type {
  BackgroundScheduler,
  LocalNotification,
  NotificationPresenter,
  NotificationPressListener,
  NotificationServices,
  PushGateway,
  PushListener,
  PushMessage,
} from '@/platform/notifications';

export interface FakePushGateway extends PushGateway {
  /** The token of every successful `register` call, in order. */
  registeredTokens: string[];
  isRegistered: boolean;
  /** While true, `register` rejects. */
  shouldFailRegistration: boolean;
  /** Delivers `message` to the listeners, provided that a token is registered. */
  fireMessage(message: PushMessage): Promise<void>;
}

export interface FakeNotificationPresenter extends NotificationPresenter {
  /** Every displayed notification, in order, including the dismissed ones. */
  displayedNotifications: LocalNotification[];
  isPermissionGranted: boolean;
  /** The user's answer to the next permission prompt. */
  shouldGrantPermission: boolean;
  permissionRequestCount: number;
  settingsOpenCount: number;
  dismissCount: number;
  pressNotification(notification: LocalNotification): void;
}

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  isScheduled: boolean;
}

export interface FakeNotificationServices extends NotificationServices {
  pushGateway: FakePushGateway;
  notificationPresenter: FakeNotificationPresenter;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<PushListener>();
  const gateway: FakePushGateway = {
    registeredTokens: [],
    isRegistered: false,
    shouldFailRegistration: false,
    async register(token) {
      if (gateway.shouldFailRegistration) {
        throw new Error('Push registration failed: shouldFailRegistration is true');
      }
      gateway.registeredTokens.push(token);
      gateway.isRegistered = true;
    },
    async unregister() {
      gateway.isRegistered = false;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async fireMessage(message) {
      if (gateway.isRegistered) {
        await Promise.all([...listeners].map((listener) => listener(message)));
      }
    },
  };
  return gateway;
}

export function createFakeNotificationPresenter(): FakeNotificationPresenter {
  let pressListener: NotificationPressListener | null = null;
  let pendingPress: LocalNotification | null = null;
  const presenter: FakeNotificationPresenter = {
    displayedNotifications: [],
    isPermissionGranted: false,
    shouldGrantPermission: true,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    dismissCount: 0,
    hasPermission: async () => presenter.isPermissionGranted,
    async requestPermission() {
      presenter.permissionRequestCount += 1;
      presenter.isPermissionGranted = presenter.shouldGrantPermission;
      return presenter.isPermissionGranted;
    },
    async openSystemSettings() {
      presenter.settingsOpenCount += 1;
    },
    async displayNotification(notification) {
      presenter.displayedNotifications.push(notification);
    },
    async dismissAllNotifications() {
      presenter.dismissCount += 1;
    },
    onPress(listener) {
      pressListener = listener;
      if (pendingPress) listener(pendingPress.data);
      pendingPress = null;
      return () => {
        pressListener = null;
      };
    },
    pressNotification(notification) {
      if (pressListener) pressListener(notification.data);
      else pendingPress = notification;
    },
  };
  return presenter;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  const scheduler: FakeBackgroundScheduler = {
    isScheduled: false,
    async scheduleTask() {
      scheduler.isScheduled = true;
    },
    async cancelTask() {
      scheduler.isScheduled = false;
    },
  };
  return scheduler;
}

export function createFakeNotificationServices(): FakeNotificationServices {
  return {
    pushGateway: createFakePushGateway(),
    notificationPresenter: createFakeNotificationPresenter(),
  };
}
