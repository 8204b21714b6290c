import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, SpreadRow } from '@/components/ui';
import type { Notification } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { formatTimeAgo } from '@/lib/time-ago';
import { colors, iconSizes, radii, spacing, tones } from '@/theme';

import { describeNotification } from '../services/describeNotification';
import { getNotificationLink, openNotification } from '../services/notificationLink';

const ICONS_BY_TYPE: Partial<Record<Notification['type'], LucideIcon>> = {
  incentive: Coins,
  reply: MessageCircle,
  moderation: Shield,
  drawResult: Ticket,
};

interface NotificationRowProps {
  notification: Notification;
  /** Epoch milliseconds. */
  now: number;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  now,
}: NotificationRowProps): ReactNode {
  const translator = useTranslation();
  const dispatch = useAppDispatch();
  const { t } = translator;
  const { type, actorNickname, createdAt, isExpired, isRead } = notification;
  const { title, body } = describeNotification(notification, translator);
  const isNew = !isRead && !isExpired;
  const tone = isNew ? tones.success : tones.neutral;
  const Icon = ICONS_BY_TYPE[type] ?? Bell;

  return (
    <Card
      onPress={() => dispatch(openNotification(getNotificationLink(notification)))}
      style={styles.card}
    >
      <View style={[styles.iconCircle, { backgroundColor: tone.fill }]}>
        <Icon size={iconSizes.md} color={tone.accent} />
      </View>
      <View style={styles.texts}>
        <AppText variant={isNew ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {actorNickname ? t('notifications.inbox.commenter', { nickname: actorNickname }) : body}
        </AppText>
        <SpreadRow>
          <AppText variant="caption" color="textSecondary">
            {formatTimeAgo(createdAt, now, translator)}
          </AppText>
          {isExpired && <Badge label={t('notifications.incentives.statuses.expired')} />}
        </SpreadRow>
      </View>
      {isNew && (
        <View role="img" aria-label={t('notifications.inbox.unread')} style={styles.unreadDot} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  iconCircle: { padding: spacing.sm, borderRadius: radii.pill },
  texts: { flex: 1 },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
