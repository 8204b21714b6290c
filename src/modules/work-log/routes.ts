import type { ScreenRegistry } from '@/lib/navigation';

export type WorkLogRoutes = Record<never, undefined>;

export const workLogScreens: ScreenRegistry<WorkLogRoutes> = {};
