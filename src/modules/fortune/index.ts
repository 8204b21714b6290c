export { type FortuneRoutes, fortuneScreens } from './routes';
export const startFortuneListeners = (): void => undefined;
