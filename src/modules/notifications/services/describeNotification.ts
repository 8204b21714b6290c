import type { ModerationDetails, Notification } from '@/lib/api';
import type { Translator } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatWon } from '@/lib/money';

type MessageName =
  ModerationDetails['outcome'] | 'reply' | 'voucherReady' | 'drawWon' | 'drawSettled' | 'unknown';

interface NotificationText {
  title: string;
  body: string;
}

export function describeValidDate(validDate: string, { t, language }: Translator): string {
  const date = formatKoreaTime(validDate, 'monthDayWeekday', language);
  return t('notifications.incentives.validUntil', { date });
}

/** Returns text that is safe on a lock screen: it names no member and quotes no content. */
export function describeNotification(
  notification: Notification,
  translator: Translator,
): NotificationText {
  const { t, language } = translator;
  const { incentive } = notification;
  if (incentive) {
    const amount = formatWon(incentive.amountWon, language);
    return {
      title: t('notifications.messages.incentive.title', { amount }),
      body: `${incentive.site}\n${describeValidDate(incentive.validDate, translator)}`,
    };
  }

  const messageName = getMessageName(notification);
  // The default covers a moderation outcome that the server added after this release.
  const translatePart = (part: keyof NotificationText): string =>
    t(`notifications.messages.${messageName}.${part}`, {
      defaultValue: t(`notifications.messages.unknown.${part}`),
    });
  return { title: translatePart('title'), body: translatePart('body') };
}

function getMessageName({ reply, moderation, drawResult }: Notification): MessageName {
  if (reply) return 'reply';
  if (moderation) return moderation.outcome;
  if (drawResult?.isLateVoucher) return 'voucherReady';
  if (drawResult) return drawResult.isWinner ? 'drawWon' : 'drawSettled';
  // A type that the server added after this release.
  return 'unknown';
}
