import type { ScreenRegistry } from '@/lib/navigation';

export type CommunityRoutes = Record<never, undefined>;

export const communityScreens: ScreenRegistry<CommunityRoutes> = {};
