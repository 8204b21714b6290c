import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatWon } from '@/lib/money';
import { colors, iconSizes, sizes, spacing } from '@/theme';

import { formatMonth, joinDetails } from '../services/formatting';
import { computeTotals } from '../services/totals';
import type { WorkEntry } from '../services/workEntry';

interface UnpaidMonthSectionProps {
  month: string;
  entries: readonly WorkEntry[];
  /** The site's own button then covers this month. */
  isOnlyMonth: boolean;
  onMarkPaid: (entries: readonly WorkEntry[]) => void;
}

/** One site's unpaid month. Sites pay by the month or by the day, so both can be marked as paid. */
export function UnpaidMonthSection({
  month,
  entries,
  isOnlyMonth,
  onMarkPaid,
}: UnpaidMonthSectionProps): ReactNode {
  const { t, language } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { dayCount, grossWon } = computeTotals(entries);
  const monthLabel = formatMonth(month, language);
  const Chevron = isExpanded ? ChevronDown : ChevronRight;

  function renderPaidButton(period: string, periodEntries: readonly WorkEntry[]): ReactNode {
    return (
      <Chip
        label={t('workLog.unpaid.gotPaid')}
        accessibilityLabel={t('workLog.unpaid.gotPaidFor', { period })}
        onPress={() => onMarkPaid(periodEntries)}
      />
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.row, styles.fill]}
        >
          <Chevron size={iconSizes.sm} color={colors.textSecondary} />
          <View style={styles.fill}>
            <AppText variant="label">{monthLabel}</AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {joinDetails([
                t('workLog.format.days', { count: dayCount }),
                formatWon(grossWon, language),
              ])}
            </AppText>
          </View>
        </Touchable>
        {!isOnlyMonth && renderPaidButton(monthLabel, entries)}
      </View>
      {isExpanded &&
        entries.map((entry) => {
          const dateLabel = formatKoreaTime(entry.date, 'monthDayWeekday', language);
          return (
            <View key={entry.id} style={[styles.row, styles.entryRow]}>
              <AppText variant="bodySmall" style={styles.fill}>
                {joinDetails([dateLabel, formatWon(entry.payWon, language)])}
              </AppText>
              {renderPaidButton(dateLabel, [entry])}
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  entryRow: { paddingLeft: iconSizes.sm + spacing.sm },
  fill: { flex: 1 },
});
