import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { api, createHttpClient } from '@/lib/api';
import { startServerDataListeners } from '@/lib/server-data';
import { startSessionListeners } from '@/lib/session';
import { createSerialExecutor } from '@/lib/storage';
import { startWriteQueueListeners } from '@/lib/write-queue';
import { startCommunityListeners } from '@/modules/community';
import { startFortuneListeners } from '@/modules/fortune';
import { startJobsListeners } from '@/modules/jobs';
import { startNotificationsListeners } from '@/modules/notifications';
import type { PlatformServices } from '@/platform';

import type { StoreDependencies } from './dependencies';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

const LISTENER_GROUPS = [
  startSessionListeners,
  startServerDataListeners,
  startWriteQueueListeners,
  startCommunityListeners,
  startFortuneListeners,
  startJobsListeners,
  startNotificationsListeners,
];

export function createStore(services: PlatformServices): AppStore {
  const extra: StoreDependencies = {
    services,
    httpClient: createHttpClient(services),
    runQueueUpdate: createSerialExecutor(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({ extra });
  LISTENER_GROUPS.forEach((startListeners) => startListeners(listeners.startListening));

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk every cached response on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
