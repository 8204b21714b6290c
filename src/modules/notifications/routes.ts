import type { ScreenRegistry } from '@/lib/navigation';

export type NotificationsRoutes = Record<never, undefined>;

export const notificationsScreens: ScreenRegistry<NotificationsRoutes> = {};
