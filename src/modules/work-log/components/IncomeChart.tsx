import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { colors, hues, spacing } from '@/theme';

import { formatMonth } from '../services/formatting';

const PLOT_HEIGHT = 120;

interface IncomeChartProps {
  /** Oldest first. The last month is emphasized. */
  incomes: readonly { month: string; grossWon: number }[];
}

export function IncomeChart({ incomes }: IncomeChartProps): ReactNode {
  const { language } = useTranslation();
  const maximumWon = Math.max(...incomes.map(({ grossWon }) => grossWon));
  const description = incomes
    .map(
      ({ month, grossWon }) => `${formatMonth(month, language)} ${formatWon(grossWon, language)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} testID="work-log-income-chart">
      <AppText variant="caption" color="textSecondary">
        {formatWon(maximumWon, language)}
      </AppText>
      <View style={styles.columns}>
        {incomes.map(({ month, grossWon }, index) => {
          const isLast = index === incomes.length - 1;
          const height = grossWon > 0 ? Math.ceil((grossWon / maximumWon) * PLOT_HEIGHT) : 0;
          return (
            <View key={month} style={styles.column}>
              <View style={styles.plot}>
                <View style={[styles.bar, isLast && styles.lastBar, { height }]} />
              </View>
              <AppText
                variant="caption"
                align="center"
                color={isLast ? 'primary' : 'textSecondary'}
                weight={isLast ? 'bold' : 'regular'}
                maxFontSizeMultiplier={1.2}
              >
                {Number(month.slice(5))}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
  column: { flex: 1, gap: spacing.xs },
  plot: {
    justifyContent: 'flex-end',
    height: PLOT_HEIGHT + 1,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: hues.green.dot },
  lastBar: { backgroundColor: colors.primaryDark },
});
