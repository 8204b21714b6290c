import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatWon } from '@/lib/money';
import { colors, hues, radii, tones } from '@/theme';

import { formatCompactWon, joinDetails } from '../services/formatting';
import { getDayOfMonth, getWeekdayIndex } from '../services/months';
import { computeTotals } from '../services/totals';
import type { WorkEntry } from '../services/workEntry';

/** Seven columns leave no room for more. The entry list shows the same figures at full scale. */
export const CALENDAR_FONT_SCALE = 1.2;

const FIGURE_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: CALENDAR_FONT_SCALE,
} as const;

/** Korean calendars print Sunday in red and Saturday in blue. */
const WEEKEND_COLORS: Record<number, string> = { 0: colors.error, 6: tones.info.text };

export function getDateColor(date: string): string {
  return WEEKEND_COLORS[getWeekdayIndex(date)] ?? colors.text;
}

interface CalendarDayProps {
  date: string;
  isToday: boolean;
  entries?: readonly WorkEntry[];
  onPress: (date: string) => void;
}

export function CalendarDay({ date, isToday, entries = [], onPress }: CalendarDayProps): ReactNode {
  const { t, language } = useTranslation();
  const { grossWon, manDays } = computeTotals(entries);
  const hasWork = entries.length > 0;
  const isUnpaid = entries.some((entry) => !entry.isPaid);
  const figureStyle = { color: isUnpaid ? hues.amber.text : hues.green.text };
  const label = joinDetails([
    isToday && t('workLog.month.today'),
    formatKoreaTime(date, 'monthDayWeekday', language),
    hasWork ? formatWon(grossWon, language) : t('workLog.month.noWork'),
    isUnpaid && t('workLog.entry.unpaid'),
  ]);

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(date)}
      style={styles.target}
      testID={`work-log-day-${date}`}
    >
      <View style={[styles.cell, hasWork && paymentStyles.paid, isUnpaid && paymentStyles.unpaid]}>
        <View style={[styles.dayNumber, isToday && styles.todayNumber]}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={CALENDAR_FONT_SCALE}
            style={{ color: isToday ? colors.onPrimary : getDateColor(date) }}
          >
            {getDayOfMonth(date)}
          </AppText>
        </View>
        {hasWork && (
          <AppText {...FIGURE_PROPS} weight="bold" style={figureStyle}>
            {formatCompactWon(grossWon, language)}
          </AppText>
        )}
        {manDays > 0 && (
          <AppText {...FIGURE_PROPS} style={[figureStyle, styles.manDays]}>
            {Number.isInteger(manDays) ? manDays.toFixed(1) : manDays}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export const paymentStyles = StyleSheet.create({
  paid: { borderColor: hues.green.border, backgroundColor: hues.green.fill },
  // The dashed outline distinguishes an unpaid day without color.
  unpaid: { borderStyle: 'dashed', borderColor: hues.amber.dot, backgroundColor: hues.amber.fill },
});

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: 48, padding: 1 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 2,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.control,
  },
  dayNumber: { alignItems: 'center', minWidth: 26, borderRadius: radii.pill },
  todayNumber: { backgroundColor: colors.primary },
  manDays: { marginTop: -4 },
});
