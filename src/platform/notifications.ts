import type { Notification } from '@/lib/api';

/** A notification of the signed-in member. It holds no post or comment text. */
export type PushMessage = Notification;

/** The gateway treats `message` as delivered once the returned promise resolves. */
export type PushListener = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Starts delivery to the installation that `token` identifies. Rejects on failure. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that removes `listener`. */
  onReceive(listener: PushListener): () => void;
}

/** Has the operating system run the background task periodically. Both calls are idempotent. */
export interface BackgroundScheduler {
  scheduleTask(): Promise<void>;
  cancelTask(): Promise<void>;
}

/** String pairs that the operating system stores with a notification and returns on a press. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Displaying the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** When the event happened, in epoch milliseconds. Android shows it, since delivery can be late. */
  timestamp: number;
  /** The Android channel. `name` is shown in the system settings. */
  channel: { id: string; name: string };
  data: NotificationData;
}

/** `data` is unvalidated: an earlier version of the app may have stored it. */
export type NotificationPressListener = (data: unknown) => void;

export interface NotificationPresenter {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt when the system no longer asks. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /**
   * Returns a function that removes `listener`. A press that had no listener, such as the one that
   * launched the app, is delivered to the next listener.
   */
  onPress(listener: NotificationPressListener): () => void;
}

export interface NotificationServices {
  pushGateway: PushGateway;
  notificationPresenter: NotificationPresenter;
}
