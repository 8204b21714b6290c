import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, Sheet, SpreadRow, Stat, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { colors, iconSizes, sizes, spacing } from '@/theme';

import { formatDuration } from '../services/formatting';
import { computeTotals, estimateTotalNetPay } from '../services/totals';
import type { WorkEntry } from '../services/workEntry';
import { NetPayBreakdown } from './NetPayBreakdown';
import { OutdatedRatesNote } from './OutdatedRatesNote';

export function TotalsBar({ entries }: { entries: readonly WorkEntry[] }): ReactNode {
  const { t, language } = useTranslation();
  const [isBreakdownVisible, setIsBreakdownVisible] = useState(false);
  const totals = computeTotals(entries);
  const estimate = estimateTotalNetPay(entries);

  return (
    <Card style={styles.card} testID="work-log-totals">
      <SpreadRow>
        <Stat
          label={t('workLog.totals.gross')}
          value={formatWon(totals.grossWon, language)}
          color="primary"
          testID="work-log-total-gross"
        />
        <Touchable
          onPress={() => setIsBreakdownVisible(true)}
          style={styles.netPay}
          testID="work-log-total-net"
        >
          <Stat
            label={t('workLog.totals.net')}
            value={estimate ? formatWon(estimate.netWon, language) : '–'}
          />
          <Info size={iconSizes.sm} color={colors.textSecondary} />
        </Touchable>
      </SpreadRow>
      <Divider />
      <View style={styles.workTotals}>
        <AppText variant="bodyStrong" testID="work-log-total-days">
          {t('workLog.format.days', { count: totals.dayCount })}
        </AppText>
        <AppText variant="bodyStrong" testID="work-log-total-hours">
          {formatDuration(totals.workedMinutes, t)}
        </AppText>
        {totals.manDays > 0 && (
          <AppText variant="bodyStrong" testID="work-log-total-man-days">
            {t('workLog.format.manDays', { count: totals.manDays })}
          </AppText>
        )}
      </View>
      <OutdatedRatesNote entries={entries} />
      <Sheet
        visible={isBreakdownVisible}
        title={t('workLog.netPay.title')}
        onClose={() => setIsBreakdownVisible(false)}
      >
        <NetPayBreakdown entries={entries} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  netPay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  workTotals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
