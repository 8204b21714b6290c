export { type WorkLogRoutes, workLogScreens } from './routes';
export const WorkLogScreen = (): null => null;
export const workLogReducers = {};
