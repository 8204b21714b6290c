export { type EssentialsRoutes, essentialsScreens } from './routes';
