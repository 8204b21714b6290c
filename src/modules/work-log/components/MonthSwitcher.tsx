import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { sizes, spacing } from '@/theme';

import { formatMonth } from '../services/formatting';

interface MonthSwitcherProps {
  month: string;
  isCalendarVisible: boolean;
  onStep: (monthCount: number) => void;
  onShowCurrentMonth: () => void;
  onToggleCalendar: () => void;
}

export function MonthSwitcher({
  month,
  isCalendarVisible,
  onStep,
  onShowCurrentMonth,
  onToggleCalendar,
}: MonthSwitcherProps): ReactNode {
  const { t, language } = useTranslation();

  return (
    <View style={styles.row}>
      <IconButton
        variant="outline"
        icon={ChevronLeft}
        label={t('workLog.month.previous')}
        onPress={() => onStep(-1)}
      />
      <Touchable
        accessibilityHint={t('workLog.month.goToCurrent')}
        onPress={onShowCurrentMonth}
        style={styles.title}
        testID="work-log-month"
      >
        <AppText variant="heading" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {formatMonth(month, language)}
        </AppText>
      </Touchable>
      <IconButton
        variant="outline"
        icon={ChevronRight}
        label={t('workLog.month.next')}
        onPress={() => onStep(1)}
      />
      <IconButton
        variant="outline"
        icon={isCalendarVisible ? List : CalendarDays}
        label={t(isCalendarVisible ? 'workLog.month.showList' : 'workLog.month.showCalendar')}
        onPress={onToggleCalendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
