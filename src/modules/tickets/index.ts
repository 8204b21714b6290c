export { useHasUnclaimedPrize } from './hooks/useHasUnclaimedPrize';
export { type TicketsRoutes, ticketsScreens } from './routes';
export { TicketsScreen } from './screens/TicketsScreen';
