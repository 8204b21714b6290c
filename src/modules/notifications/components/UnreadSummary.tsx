import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';

import { AppText, Button, SpreadRow, useToast } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

interface UnreadSummaryProps {
  unreadCount: number;
}

export function UnreadSummary({ unreadCount }: UnreadSummaryProps): ReactNode {
  const { t, describeError } = useTranslation();
  const showToast = useToast();
  const [markAllNotificationsRead, { isLoading }] =
    api.endpoints.markAllNotificationsRead.useMutation();

  async function markAllRead(): Promise<void> {
    const { error } = await markAllNotificationsRead();
    if (error) showToast({ message: describeError(error) });
  }

  return (
    <SpreadRow>
      <AppText variant="label" color="textSecondary">
        {t('notifications.inbox.unreadCount', { count: unreadCount })}
      </AppText>
      <Button
        size="small"
        variant="text"
        icon={CheckCheck}
        label={t('notifications.inbox.markAllRead')}
        loading={isLoading}
        onPress={markAllRead}
      />
    </SpreadRow>
  );
}
