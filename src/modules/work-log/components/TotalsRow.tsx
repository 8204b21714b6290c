import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar, SpreadRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { spacing } from '@/theme';

import { describeTotalWork } from '../services/formatting';
import type { Totals } from '../services/totals';

interface TotalsRowProps {
  title: string;
  totals: Totals;
  /** Adds a bar for this row's share of the amount. */
  periodGrossWon?: number;
}

export function TotalsRow({ title, totals, periodGrossWon = 0 }: TotalsRowProps): ReactNode {
  const { t, language } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <SpreadRow>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="bodyStrong" weight="bold">
          {formatWon(totals.grossWon, language)}
        </AppText>
      </SpreadRow>
      <AppText variant="bodySmall" color="textSecondary">
        {describeTotalWork(totals, t)}
      </AppText>
      {periodGrossWon > 0 && <ProgressBar fraction={totals.grossWon / periodGrossWon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
});
