/**
 * Calendar arithmetic on YYYY-MM and YYYY-MM-DD strings. Only UTC methods of Date are used, so the
 * device time zone cannot move an entry to another date.
 */

const DAYS_PER_WEEK = 7;

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthOfDate(firstDay.toISOString());
}

/** Returns `monthCount` consecutive months in ascending order, ending with `lastMonth`. */
export function listMonthsThrough(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(lastMonth, index + 1 - monthCount),
  );
}

/** Returns the Sunday-first weeks of `month`. A cell outside the month is null. */
export function buildCalendarWeeks(month: string): (string | null)[][] {
  const leadingCellCount = getWeekdayIndex(`${month}-01`);
  const dayCount = countDaysInMonth(month);
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, weekdayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}

function countDaysInMonth(month: string): number {
  const lastDay = new Date(`${addMonths(month, 1)}-01T00:00:00Z`);
  lastDay.setUTCDate(0);
  return lastDay.getUTCDate();
}
