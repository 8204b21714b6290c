import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, SpreadRow, Touchable } from '@/components/ui';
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
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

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
      <SpreadRow>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <View style={styles.title}>
            <AppText variant="label" style={styles.monthLabel}>
              {monthLabel}
            </AppText>
            <Chevron size={iconSizes.sm} color={colors.textSecondary} />
          </View>
          <AppText variant="bodySmall" color="textSecondary">
            {joinDetails([
              t('workLog.format.days', { count: dayCount }),
              formatWon(grossWon, language),
            ])}
          </AppText>
        </Touchable>
        {!isOnlyMonth && renderPaidButton(monthLabel, entries)}
      </SpreadRow>
      {isExpanded &&
        entries.map((entry) => {
          const dateLabel = formatKoreaTime(entry.date, 'monthDayWeekday', language);
          return (
            <SpreadRow key={entry.id}>
              <View accessible style={[styles.summary, styles.entrySummary]}>
                <AppText variant="bodySmall" color="textSecondary">
                  {dateLabel}
                </AppText>
                <AppText variant="bodySmall">{formatWon(entry.payWon, language)}</AppText>
              </View>
              {renderPaidButton(dateLabel, [entry])}
            </SpreadRow>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  entrySummary: { paddingLeft: spacing.lg },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  monthLabel: { flexShrink: 1 },
});
