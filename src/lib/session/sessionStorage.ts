import { z } from 'zod';

import type { User } from '@/lib/api';
import { createStorageFormat, createStoredValue } from '@/lib/storage';
import type { SecureStorage } from '@/platform';

import type { Session, SessionMember } from './sessionSlice';

const SESSION_KEY = 'session';

const sessionFormat = createStorageFormat<Session>(
  1,
  z.object({
    accessToken: z.string(),
    recoveryCode: z.string(),
    accountKey: z.string(),
    member: z.object({
      nickname: z.string(),
      role: z.enum(['member', 'moderator']),
      status: z.enum(['active', 'suspended', 'deleted']),
      suspendedUntil: z.string().nullable(),
    }),
  }),
);

export const storedOnboardingFlag = createStoredValue({
  key: 'hasFinishedOnboarding',
  version: 1,
  schema: z.boolean(),
});

export function toSessionMember({ nickname, role, status, suspendedUntil }: User): SessionMember {
  return { nickname, role, status, suspendedUntil };
}

/** Resolves to null if there is no session or it cannot be read; the app then offers sign-in. */
export async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  try {
    const text = await secureStorage.getItem(SESSION_KEY);
    return text === null ? null : sessionFormat.parse(text);
  } catch {
    return null;
  }
}

export function writeSession(secureStorage: SecureStorage, session: Session | null): Promise<void> {
  return session
    ? secureStorage.setItem(SESSION_KEY, sessionFormat.serialize(session))
    : secureStorage.removeItem(SESSION_KEY);
}
