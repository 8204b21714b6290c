export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Wall-clock times as HH:mm. Korea has no daylight saving time, so they need no date or zone. */
export interface ShiftTimes {
  startTime: string;
  endTime: string;
}

export interface Shift extends ShiftTimes {
  breakMinutes: number;
}

export function isOvernightShift({ startTime, endTime }: ShiftTimes): boolean {
  return endTime < startTime;
}

/** Returns the shift's length minus its break. The result is negative if the break is longer. */
export function computeWorkedMinutes(shift: Shift): number {
  const endMinute = getMinuteOfDay(shift.endTime) + (isOvernightShift(shift) ? MINUTES_PER_DAY : 0);
  return endMinute - getMinuteOfDay(shift.startTime) - shift.breakMinutes;
}

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}
