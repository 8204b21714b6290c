import type { Translate } from '@/lib/i18n';

import { splitDate, type BirthDateInput } from './birthDate';
import { splitTime } from './birthTime';

export function formatBirthDate(input: BirthDateInput, t: Translate): string {
  const calendar = input.calendar === 'lunar' && input.isLeapMonth ? 'lunarLeap' : input.calendar;
  return t(`fortune.birthDate.${calendar}`, { ...splitDate(input.birthDate) });
}

/** Formats `HH:mm` on the 12-hour clock. */
export function formatBirthTime(birthTime: string, t: Translate): string {
  const { hour, minute } = splitTime(birthTime);
  return t(hour < 12 ? 'fortune.birthTime.am' : 'fortune.birthTime.pm', {
    hour: hour % 12 || 12,
    minute: String(minute).padStart(2, '0'),
  });
}
