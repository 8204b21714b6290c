export { type NotificationsRoutes, notificationsScreens } from './routes';
export const startNotificationsListeners = (): void => undefined;
export const NotificationListener = (): null => null;
export const useUnreadCount = (): number => 0;
