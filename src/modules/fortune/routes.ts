import type { ScreenRegistry } from '@/lib/navigation';

export type FortuneRoutes = Record<never, undefined>;

export const fortuneScreens: ScreenRegistry<FortuneRoutes> = {};
