export { type WorkLogRoutes, workLogScreens } from './routes';
export { WorkLogScreen } from './screens/WorkLogScreen';
export { countWorkEntries } from './services/monthStorage';
export { getPayRates, LATEST_PAY_RATES } from './services/payRates';
export { eraseWorkLog, workLogReducers } from './services/workLogSlice';
