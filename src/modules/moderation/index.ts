export { ContentActionsSheet } from './components/ContentActionsSheet';
export { type ModerationRoutes, moderationScreens } from './routes';
export type { ContentTarget } from './types';
