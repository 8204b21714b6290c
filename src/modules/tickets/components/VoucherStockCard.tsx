import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { AppText, Button, Card, KeyValueRow, Notice, useConfirm } from '@/components/ui';
import { useClearVouchersMutation, type VoucherStock } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';

import { useErrorToast } from '../hooks/useErrorToast';

interface VoucherStockCardProps {
  stock: VoucherStock;
}

export function VoucherStockCard({ stock }: VoucherStockCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [clearVouchers, { isLoading }] = useClearVouchersMutation();
  const { prize, availableCount, waitingWinnerCount, upcomingWinnerCount, shortageCount } = stock;

  async function clearStock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tickets.stock.clearTitle', { count: availableCount }),
      message: t('tickets.stock.clearMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await clearVouchers({ prize }).unwrap();
  }

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {prize}
      </AppText>
      <KeyValueRow label={t('tickets.stock.available')} value={formatInteger(availableCount)} />
      <KeyValueRow label={t('tickets.stock.waiting')} value={formatInteger(waitingWinnerCount)} />
      <KeyValueRow label={t('tickets.stock.upcoming')} value={formatInteger(upcomingWinnerCount)} />
      {shortageCount > 0 && (
        <Notice
          tone={waitingWinnerCount > 0 ? 'error' : 'warning'}
          message={t('tickets.stock.shortage', { count: shortageCount })}
        />
      )}
      <Button
        variant="outline"
        icon={Plus}
        label={t('tickets.stock.add')}
        onPress={() => navigation.navigate('AddVouchers', { prize })}
        testID="manage-add-vouchers"
      />
      {availableCount > 0 && (
        <Button
          variant="dangerText"
          label={t('tickets.stock.clear')}
          loading={isLoading}
          onPress={() => clearStock().catch(showError)}
        />
      )}
    </Card>
  );
}
