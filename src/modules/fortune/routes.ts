import type { ScreenRegistry } from '@/lib/navigation';

export type FortuneRoutes = { Fortune: undefined };

export const fortuneScreens: ScreenRegistry<FortuneRoutes> = {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- defers manseryeok and the readings
  Fortune: () => require('./screens/FortuneScreen').FortuneScreen,
};
