import type { Draw, DrawWinner } from '@/lib/api';
import type { Translate, Translator } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatInteger } from '@/lib/money';

export function formatTicketCount(count: number, t: Translate): string {
  return t('tickets.ticketCount', { count, number: formatInteger(count) });
}

export function formatDrawTitle(closesAt: string, { t, language }: Translator): string {
  return t('tickets.draw.title', { date: formatKoreaTime(closesAt, 'monthDay', language) });
}

export function formatPrize({ prize, prizeCount }: Draw, t: Translate): string {
  return prizeCount > 1 ? t('tickets.prizeWithCount', { prize, count: prizeCount }) : prize;
}

export function formatWinnerName({ isAwarded, nickname }: DrawWinner, t: Translate): string {
  if (!isAwarded) return t('tickets.draw.notAwarded');
  return nickname ?? t('tickets.draw.deletedWinner');
}
