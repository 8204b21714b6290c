import { randomUUID } from 'expo-crypto';

import { api, type RegistrationInput } from '@/lib/api';
import type { AppThunk } from '@/lib/redux';
import { startSession } from '@/lib/session';

// In secure storage, because for an hour the server answers this key with the account's credentials.
const IDEMPOTENCY_KEY_STORAGE_KEY = 'registrationKey';

/** Returns the stored `Idempotency-Key` of the next registration, and creates it if necessary. */
export function getRegistrationKey(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services: { secureStorage } }) => {
    const storedKey = await secureStorage.getItem(IDEMPOTENCY_KEY_STORAGE_KEY).catch(() => null);
    if (storedKey !== null) return storedKey;
    const newKey = randomUUID();
    await secureStorage.setItem(IDEMPOTENCY_KEY_STORAGE_KEY, newKey);
    return newKey;
  };
}

/**
 * Creates an account and starts its session. The `Idempotency-Key` is stored until then, so a retry
 * after a dropped response or a restart gets the same account and not `nickname_in_use`.
 */
export function registerMember(registrationInput: RegistrationInput): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { secureStorage } }) => {
    const idempotencyKey = await dispatch(getRegistrationKey());
    const credentials = await dispatch(
      api.endpoints.registerMember.initiate(
        { 'Idempotency-Key': idempotencyKey, registrationInput },
        { track: false },
      ),
    ).unwrap();
    await dispatch(startSession(credentials));
    await secureStorage.removeItem(IDEMPOTENCY_KEY_STORAGE_KEY);
  };
}
