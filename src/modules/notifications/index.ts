export { NotificationListener } from './components/NotificationListener';
export { useUnreadCount } from './hooks/useUnreadCount';
export { type NotificationsRoutes, notificationsScreens } from './routes';
export {
  createServerPushGateway,
  type ServerPushGateway,
  type ServerPushServices,
} from './services/createServerPushGateway';
export { displayMessage } from './services/displayMessage';
export { startNotificationsListeners } from './services/listeners';
