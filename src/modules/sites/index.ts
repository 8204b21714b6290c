export { type SitesRoutes, sitesScreens } from './routes';
