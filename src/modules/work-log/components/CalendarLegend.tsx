import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { spacing } from '@/theme';

import { computeTotals } from '../services/totals';
import type { WorkEntry } from '../services/workEntry';
import { paymentStyles } from './CalendarDay';

/** Explains the two kinds of cell, with the month's amount for each. */
export function CalendarLegend({ entries }: { entries: readonly WorkEntry[] }): ReactNode {
  const { t, language } = useTranslation();
  const { grossWon, unpaidWon } = computeTotals(entries);

  function renderItem(status: 'paid' | 'unpaid', won: number): ReactNode {
    return (
      <View style={styles.item}>
        <View style={[styles.swatch, paymentStyles[status]]} />
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {t(`workLog.totals.${status}`)} {formatWon(won, language)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.legend}>
      {renderItem('paid', grossWon - unpaidWon)}
      {renderItem('unpaid', unpaidWon)}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
  label: { flexShrink: 1 },
});
