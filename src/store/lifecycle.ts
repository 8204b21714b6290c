import { clearAllListeners } from '@reduxjs/toolkit';

import { api } from '@/lib/api';
import { appStarted, watchAppStatus } from '@/lib/app-status';
import { loadReadCache } from '@/lib/server-data';
import { loadSession } from '@/lib/session';
import { loadWriteQueue } from '@/lib/write-queue';

import type { AppThunk } from './types';

/**
 * Loads the stored state, without any network request, and starts the queue and the socket.
 * Resolves to a function that stops them.
 */
export function startStore(): AppThunk<Promise<() => void>> {
  return async (dispatch, _getState, { services }) => {
    const stopWatchingAppStatus = dispatch(watchAppStatus());
    await Promise.all([
      dispatch(loadSession()),
      dispatch(loadWriteQueue()),
      dispatch(loadReadCache()),
    ]);
    dispatch(appStarted());

    return () => {
      stopWatchingAppStatus();
      services.realtime.disconnect();
      dispatch(clearAllListeners());
      dispatch(api.util.resetApiState());
    };
  };
}
