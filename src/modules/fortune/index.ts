export { type FortuneRoutes, fortuneScreens } from './routes';
export { startFortuneListeners } from './services/fortuneListeners';
export { hasFortuneProfile } from './services/fortuneStorage';
