export { type SettingsRoutes, settingsScreens } from './routes';
export const MoreScreen = (): null => null;
