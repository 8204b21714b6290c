import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useState, type ReactNode } from 'react';

import { FloatingButton, TabScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { useKoreaDate } from '@/lib/useKoreaDate';

import { useMonths } from '../hooks/useMonths';
import { useSelectedMonth } from '../hooks/useSelectedMonth';
import { addMonths, getMonthOfDate } from '../services/months';
import type { WorkEntry } from '../services/workEntry';
import { showMonth } from '../services/workLogSlice';
import { DaySheet } from './DaySheet';
import { EntryList } from './EntryList';
import { MonthCalendar } from './MonthCalendar';
import { MonthSwitcher } from './MonthSwitcher';
import { ToolLinks } from './ToolLinks';
import { UnreadableMonthState } from './UnreadableMonthState';

export function MonthOverview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useKoreaDate();
  const month = useSelectedMonth();
  const { entries, isLoading, unreadableMonths, reload } = useMonths(month);
  const [isCalendarVisible, setIsCalendarVisible] = useState(true);
  const [sheetDate, setSheetDate] = useState<string | null>(null);
  const isReadable = unreadableMonths.length === 0;

  const openEditForm = useCallback(
    (entry: WorkEntry) => {
      setSheetDate(null);
      navigation.navigate('WorkEntryForm', { entry });
    },
    [navigation],
  );

  function openAddForm(date?: string): void {
    setSheetDate(null);
    navigation.navigate('WorkEntryForm', { date });
  }

  function selectDate(date: string): void {
    if (entries.some((entry) => entry.date === date)) {
      setSheetDate(date);
    } else {
      openAddForm(date);
    }
  }

  function stepMonth(monthCount: number): void {
    void selectionAsync();
    dispatch(showMonth(addMonths(month, monthCount)));
  }

  const calendar = isCalendarVisible && (
    <MonthCalendar
      month={month}
      today={today}
      entries={entries}
      onSelectDate={selectDate}
      onStep={stepMonth}
    />
  );

  return (
    <TabScreen
      title={t('workLog.title')}
      actions={<ToolLinks />}
      toolbar={
        <MonthSwitcher
          month={month}
          isCalendarVisible={isCalendarVisible}
          onStep={stepMonth}
          onShowCurrentMonth={() => dispatch(showMonth(getMonthOfDate(today)))}
          onToggleCalendar={() => setIsCalendarVisible(!isCalendarVisible)}
        />
      }
      floatingButton={
        isReadable && <FloatingButton label={t('workLog.addEntry')} onPress={() => openAddForm()} />
      }
    >
      {isReadable ? (
        <EntryList
          entries={entries}
          isLoading={isLoading}
          calendar={calendar}
          onEdit={openEditForm}
        />
      ) : (
        <UnreadableMonthState onRetry={reload} />
      )}
      {sheetDate !== null && (
        <DaySheet
          date={sheetDate}
          monthEntries={entries}
          onAdd={openAddForm}
          onEdit={openEditForm}
          onClose={() => setSheetDate(null)}
        />
      )}
    </TabScreen>
  );
}
