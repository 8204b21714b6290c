export type * from './notifications';
export { PlatformContext, usePlatform } from './PlatformContext';
export type * from './realtime';
export type * from './services';
