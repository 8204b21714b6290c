export { type TicketsRoutes, ticketsScreens } from './routes';
export const TicketsScreen = (): null => null;
