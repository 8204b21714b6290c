import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './i18n';

/** A `Date`, epoch milliseconds, an ISO 8601 timestamp with an offset, or a `YYYY-MM-DD` date. */
export type Instant = Date | number | string;

// A fixed offset, because a zone name depends on the Intl support of Hermes.
const KOREA_OFFSET = '+09:00';
const KOREA_OFFSET_MS = 9 * 60 * 60 * 1000;

const DATE_LOCALES = { ko, en: enUS };

const DATE_PATTERNS = {
  time: { ko: 'HH:mm', en: 'HH:mm' },
  weekday: { ko: 'EEE', en: 'EEE' },
  month: { ko: 'M월', en: 'MMM' },
  yearMonth: { ko: 'yyyy년 M월', en: 'MMMM yyyy' },
  monthDay: { ko: 'M월 d일', en: 'MMM d' },
  monthDayWeekday: { ko: 'M월 d일 (EEE)', en: 'EEE, MMM d' },
  monthDayTime: { ko: 'M월 d일 HH:mm', en: 'MMM d, HH:mm' },
  date: { ko: 'yyyy년 M월 d일', en: 'MMM d, yyyy' },
  dateWeekday: { ko: 'yyyy년 M월 d일 (EEE)', en: 'EEE, MMM d, yyyy' },
  dateTime: { ko: 'yyyy년 M월 d일 HH:mm', en: 'MMM d, yyyy, HH:mm' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns a date on which date-fns calculates in Korea time, whatever the device's zone. */
export function toKoreaTime(instant: Instant): TZDate {
  return new TZDate(new Date(instant), KOREA_OFFSET);
}

/**
 * Returns the Korean wall-clock time of `instant` as `YYYY-MM-DDTHH:mm`. Formatting avoids `TZDate`,
 * which consults Intl several times per date and is too slow for a list or a calendar.
 */
function getWallClockTime(instant: Instant): string {
  return new Date(new Date(instant).getTime() + KOREA_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns the Korean calendar date of `instant` as `YYYY-MM-DD`. */
export function getKoreaDate(instant: Instant): string {
  return getWallClockTime(instant).slice(0, 10);
}

export function formatKoreaTime(instant: Instant, style: DateStyle, language: Language): string {
  const [date, time] = getWallClockTime(instant).split('T');
  // The time is a literal, because it may not exist in the device's zone on a clock-change day.
  const pattern = DATE_PATTERNS[style][language].replace('HH:mm', `'${time}'`);
  return format(parseISO(`${date}T12:00`), pattern, { locale: DATE_LOCALES[language] });
}
