import type { ScreenRegistry } from '@/lib/navigation';

export type SettingsRoutes = Record<never, undefined>;

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {};
