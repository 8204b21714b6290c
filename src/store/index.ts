export { createStore, type AppStore } from './createStore';
export type { AppDispatch, AppThunk, RootState, StartListening } from './types';
export { startStore } from './lifecycle';
