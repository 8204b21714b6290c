import {
  millisecondsInMinute,
  millisecondsInWeek,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';

import type { TicketWeek } from '@/lib/api';
import type { Translate } from '@/lib/i18n';
import { getKoreaDate } from '@/lib/korea-time';

/**
 * Applies the resets at Korean midnight and at close that happened between `savedAt` and `now`.
 * Returns `week` itself if there was none.
 */
export function applyElapsedResets(week: TicketWeek, savedAt: number, now: number): TicketWeek {
  let currentWeek = week;
  if (getKoreaDate(now) > getKoreaDate(savedAt)) {
    currentWeek = {
      ...currentWeek,
      hasCheckedInToday: false,
      postTickets: { ...week.postTickets, earnedCount: 0 },
      commentTickets: { ...week.commentTickets, earnedCount: 0 },
    };
  }
  const closesAt = Date.parse(week.closesAt);
  if (savedAt < closesAt && closesAt <= now) {
    const nextClosesAt = now + millisecondsInWeek - ((now - closesAt) % millisecondsInWeek);
    currentWeek = {
      ...currentWeek,
      ticketCount: 0,
      closesAt: new Date(nextClosesAt).toISOString(),
    };
  }
  return currentWeek;
}

export function formatTimeLeft(closesAt: string, now: number, t: Translate): string {
  const totalMinutes = Math.max(0, Math.ceil((Date.parse(closesAt) - now) / millisecondsInMinute));
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  const parts = [
    days > 0 && t('tickets.week.days', { days }),
    hours > 0 && t('tickets.week.hours', { hours }),
    days === 0 && (minutes > 0 || hours === 0) && t('tickets.week.minutes', { minutes }),
  ];
  return t('tickets.week.timeLeft', { duration: parts.filter(Boolean).join(' ') });
}
