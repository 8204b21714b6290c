import type { ScreenRegistry } from '@/lib/navigation';

export type ModerationRoutes = Record<never, undefined>;

export const moderationScreens: ScreenRegistry<ModerationRoutes> = {};
