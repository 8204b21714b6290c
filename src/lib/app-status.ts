import { createAction } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { baseApi } from './api/baseApi';
import { type AppThunk, type RootState, useAppSelector } from './redux';

/** Dispatched once, after the stored session, queue and cache are in the store. */
export const appStarted = createAction('app/started');
export const { onFocus: appResumed, onOnline: connectionRestored } = baseApi.internalActions;

export const selectIsOnline = (state: RootState): boolean => state.api.config.online;

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** Reports connectivity and foreground changes to the store until the result is called. */
export function watchAppStatus(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    const { onFocusLost, onOffline } = baseApi.internalActions;
    const unsubscribeConnectivity = services.connectivity.subscribe((isOnline) => {
      dispatch(isOnline ? connectionRestored() : onOffline());
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? appResumed() : onFocusLost());
    });
    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  };
}
