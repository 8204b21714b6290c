import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, LoadingState, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { sizes, spacing } from '@/theme';

import { useUndoableChanges } from '../hooks/useUndoableChanges';
import { sortNewestFirst, type WorkEntry } from '../services/workEntry';
import { MinimumWageNotice } from './MinimumWageNotice';
import { SocialInsuranceNotice } from './SocialInsuranceNotice';
import { SwipeableEntryRow } from './SwipeableEntryRow';
import { TotalsBar } from './TotalsBar';

interface EntryListProps {
  entries: readonly WorkEntry[];
  isLoading: boolean;
  calendar: ReactNode;
  onEdit: (entry: WorkEntry) => void;
}

/** One month's entries below its totals, calendar and notices. */
export function EntryList({ entries, isLoading, calendar, onEdit }: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteWithUndo } = useUndoableChanges();
  const sortedEntries = useMemo(() => sortNewestFirst(entries), [entries]);

  // FlashList would recycle a swiped row, with its offset, for another entry.
  return (
    <FlatList
      data={sortedEntries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <SwipeableEntryRow entry={item} onPress={onEdit} onDelete={deleteWithUndo} />
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <View aria-hidden={isLoading} style={isLoading && styles.invisible}>
            <TotalsBar entries={entries} />
          </View>
          {calendar}
          <MinimumWageNotice entries={sortedEntries} />
          <SocialInsuranceNotice monthEntries={sortedEntries} />
        </View>
      }
      ListEmptyComponent={
        isLoading ? (
          <LoadingState compact />
        ) : (
          <EmptyState
            compact
            icon={CalendarPlus}
            title={t('workLog.month.emptyTitle')}
            message={t('workLog.month.emptyMessage')}
          />
        )
      }
      ListFooterComponent={
        <Notice
          tone="neutral"
          icon={Smartphone}
          message={t('workLog.notices.reinstall')}
          action={{
            label: t('workLog.notices.openBackup'),
            onPress: () => navigation.navigate('WorkLogBackup'),
          }}
        />
      }
      testID="work-log-entries"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.floatingButtonClearance },
  header: { gap: spacing.md, paddingVertical: spacing.md },
  // Keeps the layout without showing 0 won for a month that is still loading.
  invisible: { opacity: 0 },
});
