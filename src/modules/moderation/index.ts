export { type ModerationRoutes, moderationScreens } from './routes';
