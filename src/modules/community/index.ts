export { type CommunityRoutes, communityScreens } from './routes';
export const CommunityScreen = (): null => null;
export const communityReducers = {};
export const startCommunityListeners = (): void => undefined;
