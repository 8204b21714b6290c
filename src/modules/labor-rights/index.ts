export { type LaborRightsRoutes, laborRightsScreens } from './routes';
