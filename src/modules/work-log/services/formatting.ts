import type { Language, Translate } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatInteger } from '@/lib/money';

import { isOvernightShift, MINUTES_PER_HOUR, type ShiftTimes } from './shift';
import type { Totals } from './totals';
import type { WorkEntryDraft } from './workEntry';

export function joinDetails(details: readonly (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatMonth(month: string, language: Language): string {
  return formatKoreaTime(`${month}-01`, 'yearMonth', language);
}

export function formatMonths(months: readonly string[], language: Language): string {
  return months.map((month) => formatMonth(month, language)).join(', ');
}

export function formatDuration(totalMinutes: number, t: Translate): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hoursText = t('workLog.format.hours', { hours: formatInteger(hours) });
  const minutesText = t('workLog.format.minutes', { minutes });
  if (minutes === 0) {
    return hoursText;
  }
  return hours === 0 ? minutesText : `${hoursText} ${minutesText}`;
}

/** Abbreviates `won` for a calendar cell (`13.5만`, `135k`), truncating to 1,000 won. */
export function formatCompactWon(won: number, language: Language): string {
  const thousands = Math.floor(won / 1_000);
  if (thousands === 0) {
    return String(won);
  }
  return language === 'ko' ? `${thousands / 10}만` : `${formatInteger(thousands)}k`;
}

/** Describes the times, duration and man-days of `entry` on one line. */
export function describeEntryWork(entry: WorkEntryDraft, t: Translate): string {
  return joinDetails([
    entry.shift && formatShiftTimes(entry.shift, t),
    formatDuration(entry.workedMinutes, t),
    entry.manDays !== null && t('workLog.format.manDays', { count: entry.manDays }),
  ]);
}

/** Describes the days, duration and man-days of `totals` on one line. */
export function describeTotalWork(totals: Totals, t: Translate): string {
  return joinDetails([
    t('workLog.format.days', { count: totals.dayCount }),
    formatDuration(totals.workedMinutes, t),
    totals.manDays > 0 && t('workLog.format.manDays', { count: totals.manDays }),
  ]);
}

function formatShiftTimes({ startTime, endTime }: ShiftTimes, t: Translate): string {
  const times = { startTime, endTime };
  return t(
    isOvernightShift(times) ? 'workLog.format.overnightShift' : 'workLog.format.shift',
    times,
  );
}
