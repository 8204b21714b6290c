import Gift from 'lucide-react-native/icons/gift';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopyButton } from '@/components/CopyButton';
import { AppText, Badge, Button, Card, Notice, SpreadRow } from '@/components/ui';
import { type Prize, useClaimPrizeMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { colors, radii, spacing } from '@/theme';

import { useErrorToast } from '../hooks/useErrorToast';
import { formatDrawTitle } from '../services/drawLabels';

interface PrizePanelProps {
  prize: Prize;
}

export const PrizePanel = memo(function PrizePanel({ prize }: PrizePanelProps): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;
  const showError = useErrorToast();
  const [claimPrize, claim] = useClaimPrizeMutation();
  // The claim's response arrives before the refetched list. A recycled row can hold another's.
  const { status, voucherCode, claimedAt } = claim.data?.id === prize.id ? claim.data : prize;

  return (
    <Card testID="prize-panel">
      <SpreadRow>
        <Badge hue="amber" icon={Gift} label={t('tickets.prize.won')} />
        <AppText variant="bodySmall" color="textSecondary">
          {formatDrawTitle(prize.closesAt, translator)}
        </AppText>
      </SpreadRow>
      <AppText variant="heading">{prize.prize}</AppText>
      {status === 'awaitingVoucher' && <Notice message={t('tickets.prize.awaitingVoucher')} />}
      {status === 'ready' && (
        <Button
          variant="outline"
          label={t('tickets.prize.claim')}
          loading={claim.isLoading}
          onPress={() => claimPrize({ prizeId: prize.id }).unwrap().catch(showError)}
          testID="prize-claim"
        />
      )}
      {voucherCode !== null && claimedAt !== null && (
        <>
          <View style={styles.code}>
            <AppText variant="caption" color="primaryDark" align="center">
              {t('tickets.prize.code')}
            </AppText>
            <AppText selectable variant="heading" weight="bold" align="center" testID="prize-code">
              {voucherCode}
            </AppText>
          </View>
          <CopyButton text={voucherCode} label={t('tickets.prize.copy')} testID="prize-copy" />
          <AppText variant="caption" color="textSecondary">
            {t('tickets.prize.claimedAt', {
              time: formatKoreaTime(claimedAt, 'monthDayTime', language),
            })}
          </AppText>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  code: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.primaryTint },
});
