export { ContentActionsSheet } from './components/ContentActionsSheet';
export { OperatorRow } from './components/OperatorRow';
export { type ModerationRoutes, moderationScreens } from './routes';
export type { ContentTarget } from './types';
