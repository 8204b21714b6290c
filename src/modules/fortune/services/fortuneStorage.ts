// The module's index exports this file, so it must not import manseryeok or the readings.
import { z } from 'zod';

import { createStoredValue } from '@/lib/storage';

import type { BirthInput } from './computeBirthChart';

export const storedConsent = createStoredValue({
  key: 'fortune-consent',
  version: 1,
  schema: z.object({ consentAt: z.iso.datetime() }),
});

export const storedProfile = createStoredValue<BirthInput>({
  key: 'fortune-profile',
  version: 1,
  schema: z.object({
    birthDate: z.string().regex(/^\d{4}-\d{2}-\d{2}$/),
    birthTime: z.iso.time({ precision: -1 }).nullable(),
    calendar: z.enum(['solar', 'lunar']),
    isLeapMonth: z.boolean(),
    gender: z.enum(['male', 'female']),
  }),
});

/** Rejects if a profile is stored but unreadable. */
export async function hasFortuneProfile(): Promise<boolean> {
  return (await storedProfile.read()) !== null;
}

/** Removes the profile first, so that a failure never leaves birth data without its consent. */
export async function eraseFortuneData(): Promise<void> {
  await storedProfile.remove();
  await storedConsent.remove();
}
