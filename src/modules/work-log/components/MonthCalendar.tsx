import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { sizes } from '@/theme';

import { groupBy } from '../services/collections';
import { buildCalendarWeeks } from '../services/months';
import type { WorkEntry } from '../services/workEntry';
import { CALENDAR_FONT_SCALE, CalendarDay, getDateColor } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_COMPLETION_DISTANCE = 60;

interface MonthCalendarProps {
  month: string;
  today: string;
  entries: readonly WorkEntry[];
  onSelectDate: (date: string) => void;
  onStep: (monthCount: number) => void;
}

export function MonthCalendar({
  month,
  today,
  entries,
  onSelectDate,
  onStep,
}: MonthCalendarProps): ReactNode {
  const { language } = useTranslation();
  const entriesByDate = useMemo(() => groupBy(entries, (entry) => entry.date), [entries]);
  const weeks = buildCalendarWeeks(month);
  const fullWeek = weeks.find((week) => week.every((date) => date !== null));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_COMPLETION_DISTANCE) {
        onStep(-Math.sign(translationX));
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={styles.calendar} testID="work-log-calendar">
        <View aria-hidden style={styles.week}>
          {fullWeek?.map((date) => (
            <AppText
              key={date}
              variant="caption"
              align="center"
              maxFontSizeMultiplier={CALENDAR_FONT_SCALE}
              style={[styles.column, { color: getDateColor(date) }]}
            >
              {formatKoreaTime(date, 'weekday', language)}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, weekdayIndex) => (
              <View key={date ?? weekdayIndex} style={styles.column}>
                {date !== null && (
                  <CalendarDay
                    date={date}
                    isToday={date === today}
                    entries={entriesByDate.get(date)}
                    onPress={onSelectDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
        {entries.length > 0 && <CalendarLegend entries={entries} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen, it extends into the gutter to keep each day a full touch target.
  calendar: { alignSelf: 'center', width: '100%', minWidth: 7 * sizes.touchTarget },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
