export { type JobsRoutes, jobsScreens } from './routes';
export const JobsScreen = (): null => null;
export const jobsReducers = {};
export const startJobsListeners = (): void => undefined;
