import { getKoreaDate } from '@/lib/korea-time';

import { isOvernightShift, MINUTES_PER_DAY, type ShiftTimes } from './shift';

/**
 * Returns the date of work that is logged at `now`. A night shift is logged after it ends, so it
 * began yesterday, unless today's has started or `loggedDates` already includes yesterday.
 */
export function inferWorkDate(
  now: number,
  shift: ShiftTimes | null,
  loggedDates: readonly string[],
): string {
  const today = getKoreaDate(now);
  if (shift === null || !isOvernightShift(shift)) {
    return today;
  }
  const yesterday = getKoreaDate(now - MINUTES_PER_DAY * 60_000);
  const hasStartedToday = now >= Date.parse(`${today}T${shift.startTime}:00+09:00`);
  return hasStartedToday || loggedDates.includes(yesterday) ? today : yesterday;
}
