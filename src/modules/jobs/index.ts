export { type JobsRoutes, jobsScreens } from './routes';
export { JobsScreen } from './screens/JobsScreen';
export { jobsReducers, startJobsListeners } from './services/jobFiltersSlice';
