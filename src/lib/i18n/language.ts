import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { createStoredValue } from '@/lib/storage';

export type Language = 'ko' | 'en';
export type LanguagePreference = Language | 'device';

export const storedLanguagePreference = createStoredValue<LanguagePreference>({
  key: 'language',
  version: 1,
  schema: z.enum(['ko', 'en', 'device']),
});

export async function readLanguagePreference(): Promise<LanguagePreference> {
  return (await storedLanguagePreference.read().catch(() => null)) ?? 'device';
}

export function resolveLanguage(preference: LanguagePreference): Language {
  if (preference !== 'device') return preference;
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}
