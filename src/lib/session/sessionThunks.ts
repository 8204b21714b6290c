import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { Credentials } from '@/lib/api';
import type { AppThunk } from '@/lib/redux';

import { type Session, sessionLoaded, signedIn } from './sessionSlice';
import { readSession, storedOnboardingFlag, toSessionMember } from './sessionStorage';

export async function createSession(credentials: Credentials): Promise<Session> {
  const { accessToken, recoveryCode, user } = credentials;
  const accountKey = await digestStringAsync(CryptoDigestAlgorithm.SHA256, recoveryCode);
  return { accessToken, recoveryCode, accountKey, member: toSessionMember(user) };
}

export function startSession(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(signedIn(await createSession(credentials)));
  };
}

export function loadSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const [current, hasOnboardingFlag] = await Promise.all([
      readSession(services.secureStorage),
      storedOnboardingFlag.read().catch(() => false),
    ]);
    const hasFinishedOnboarding = current !== null || hasOnboardingFlag === true;
    dispatch(sessionLoaded({ current, hasFinishedOnboarding }));
  };
}
