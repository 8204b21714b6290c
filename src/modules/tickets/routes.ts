import type { ScreenRegistry } from '@/lib/navigation';

export type TicketsRoutes = Record<never, undefined>;

export const ticketsScreens: ScreenRegistry<TicketsRoutes> = {};
