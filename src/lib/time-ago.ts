import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Translator } from './i18n';
import { formatKoreaTime, type Instant, toKoreaTime } from './korea-time';

/** Formats `instant` as minutes or hours before `now` within a day, and as a date after that. */
export function formatTimeAgo(instant: Instant, now: Instant, { t, language }: Translator): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return t('common.timeAgo.now');
  if (minuteCount < 60) return t('common.timeAgo.minutes', { count: minuteCount });

  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) return t('common.timeAgo.hours', { count: hourCount });

  const isCurrentYear = toKoreaTime(instant).getFullYear() === toKoreaTime(now).getFullYear();
  return formatKoreaTime(instant, isCurrentYear ? 'monthDay' : 'date', language);
}
