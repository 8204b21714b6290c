import { memo, type ReactNode } from 'react';

import { AppText, Button, Divider, SpreadRow, useConfirm, useToast } from '@/components/ui';
import { api, type PublishedIncentive } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';

import { IncentiveCard } from './IncentiveCard';

interface PublishedIncentiveCardProps {
  notice: PublishedIncentive;
  regionName: string;
}

export const PublishedIncentiveCard = memo(function PublishedIncentiveCard({
  notice,
  regionName,
}: PublishedIncentiveCardProps): ReactNode {
  const { t, describeError } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [withdrawIncentive, withdrawal] = api.endpoints.withdrawIncentive.useMutation();
  const { id: noticeId, site, status, recipientCount } = notice;

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notifications.manage.withdrawTitle'),
      message: t('notifications.manage.withdrawMessage', { site }),
      confirmLabel: t('notifications.manage.withdraw'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await withdrawIncentive({ noticeId });
    showToast({ message: error ? describeError(error) : t('notifications.manage.withdrawn') });
  }

  return (
    <IncentiveCard notice={notice} regionName={regionName}>
      <Divider />
      <SpreadRow>
        <AppText variant="bodySmall" color="textSecondary">
          {recipientCount === null
            ? t('notifications.manage.sending')
            : t('notifications.manage.sentTo', {
                count: recipientCount,
                number: formatInteger(recipientCount),
              })}
        </AppText>
        {status === 'valid' && (
          <Button
            size="small"
            variant="dangerText"
            label={t('notifications.manage.withdraw')}
            // The list recycles this component for other notices.
            loading={withdrawal.isLoading && withdrawal.originalArgs?.noticeId === noticeId}
            onPress={confirmWithdrawal}
          />
        )}
      </SpreadRow>
    </IncentiveCard>
  );
});
