import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/lib/api';

export type SessionMember = Pick<User, 'nickname' | 'role' | 'status' | 'suspendedUntil'>;

export interface Session {
  accessToken: string;
  recoveryCode: string;
  /** Identifies the account in device data: a hash of `recoveryCode`, as the API has no user id. */
  accountKey: string;
  member: SessionMember;
}

interface SessionState {
  current: Session | null;
  /** A session whose token the server did not recognize. Its recovery code may still be valid. */
  refused: Session | null;
  /** True once the age gate is passed and the person has signed in or chosen to browse. */
  hasFinishedOnboarding: boolean;
}

export interface StateWithSession {
  session: SessionState;
}

const initialState: SessionState = { current: null, refused: null, hasFinishedOnboarding: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoaded: (state, action: PayloadAction<Omit<SessionState, 'refused'>>) => ({
      ...state,
      ...action.payload,
    }),
    signedIn(state, action: PayloadAction<Session>) {
      state.current = action.payload;
      state.refused = null;
      state.hasFinishedOnboarding = true;
    },
    onboardingFinished(state) {
      state.hasFinishedOnboarding = true;
    },
    memberUpdated(state, action: PayloadAction<SessionMember>) {
      if (state.current) Object.assign(state.current.member, action.payload);
    },
    accountSuspended(state) {
      if (state.current) state.current.member.status = 'suspended';
    },
    sessionRefused(state) {
      state.refused = state.current;
      state.current = null;
    },
    sessionRevoked(state) {
      state.current = null;
    },
    accountDeleted(state) {
      state.current = null;
    },
  },
  selectors: {
    selectSession: (state) => state.current,
    selectRefusedSession: (state) => state.refused,
    selectMember: (state) => state.current?.member ?? null,
    selectAccessToken: (state) => state.current?.accessToken ?? null,
    selectAccountKey: (state) => state.current?.accountKey ?? null,
    selectHasFinishedOnboarding: (state) => state.hasFinishedOnboarding,
  },
});

export const {
  accountDeleted,
  accountSuspended,
  memberUpdated,
  onboardingFinished,
  sessionLoaded,
  sessionRefused,
  sessionRevoked,
  signedIn,
} = sessionSlice.actions;

export const {
  selectAccessToken,
  selectAccountKey,
  selectHasFinishedOnboarding,
  selectMember,
  selectRefusedSession,
  selectSession,
} = sessionSlice.selectors;
