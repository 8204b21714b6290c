import type { ScreenRegistry } from '@/lib/navigation';

export type EssentialsRoutes = Record<never, undefined>;

export const essentialsScreens: ScreenRegistry<EssentialsRoutes> = {};
