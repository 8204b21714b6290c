export { CompanySiteRatings } from './components/CompanySiteRatings';
export { type SitesRoutes, sitesScreens } from './routes';
