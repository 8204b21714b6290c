import { isAnyOf } from '@reduxjs/toolkit';

import { api, type User } from '@/lib/api';
import { appStarted } from '@/lib/app-status';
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
    matcher: isAnyOf(appStarted, isAccountChange),
    effect: (_action, { extra, getState }) =>
      extra.services.realtime.connect(selectAccessToken(getState())),
  });

  startListening({
    matcher: isAnyOf(api.endpoints.getMe.matchFulfilled, api.endpoints.updateMe.matchFulfilled),
    effect(action, { dispatch }) {
      dispatch(memberUpdated(toSessionMember(action.payload as User)));
    },
  });

  startListening({
    actionCreator: accountSuspended,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['accounts']));
    },
  });
}
