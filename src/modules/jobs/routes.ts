import type { ScreenRegistry } from '@/lib/navigation';

export type JobsRoutes = Record<never, undefined>;

export const jobsScreens: ScreenRegistry<JobsRoutes> = {};
