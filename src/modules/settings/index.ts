export { type SettingsRoutes, settingsScreens } from './routes';
export { MoreScreen } from './screens/MoreScreen';
