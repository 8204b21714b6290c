import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/lib/api';
import { appStarted, selectIsOnline } from '@/lib/app-status';
import type { StartListening } from '@/lib/redux';

import {
  accountDeleted,
  accountSuspended,
  memberUpdated,
  selectAccessToken,
  selectHasFinishedOnboarding,
  selectSession,
  sessionLoaded,
  sessionRefused,
  sessionRevoked,
  signedIn,
} from './sessionSlice';
import { storedOnboardingFlag, toSessionMember, writeSession } from './sessionStorage';

/** Matches the actions after which requests are made as someone else. */
export const isAccountChange = isAnyOf(signedIn, sessionRefused, sessionRevoked, accountDeleted);

export function startSessionListeners(startListening: StartListening): void {
  // A refused session stays stored: a misconfigured server must not erase the recovery code.
  startListening({
    predicate: (action, state, previousState) =>
      !isAnyOf(sessionLoaded, sessionRefused)(action) &&
      selectSession(state) !== selectSession(previousState),
    effect: (_action, { extra, getState }) =>
      writeSession(extra.services.secureStorage, selectSession(getState())),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectHasFinishedOnboarding(state) && !selectHasFinishedOnboarding(previousState),
    effect: () => storedOnboardingFlag.write(true),
  });

  startListening({
    matcher: isAccountChange,
    effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
    },
  });

  // A restored connection ends the socket's reconnection backoff.
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(appStarted, isAccountChange)(action) ||
      (selectIsOnline(state) && !selectIsOnline(previousState)),
    effect: (_action, { extra, getState }) =>
      extra.services.realtime.connect(selectAccessToken(getState())),
  });

  startListening({
    matcher: api.endpoints.getMe.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(memberUpdated(toSessionMember(payload))),
  });

  startListening({
    matcher: api.endpoints.updateMe.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(memberUpdated(toSessionMember(payload))),
  });

  startListening({
    actionCreator: accountSuspended,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['accounts']));
    },
  });
}
