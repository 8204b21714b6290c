import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { AppText, Badge, DetailScreen, Divider, EmptyState, Notice } from '@/components/ui';
import { api, type DrawEntry } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { usePagedQuery } from '@/lib/server-data';
import { spacing } from '@/theme';

const PAGE_SIZE = 50;

export function DrawEntriesScreen({ route }: ScreenProps<'DrawEntries'>): ReactNode {
  const { t } = useTranslation();
  const { weekId, winningIndices } = route.params;
  const query = usePagedQuery(
    api.endpoints.listDrawEntries,
    { weekId, limit: PAGE_SIZE },
    { tag: 'draws' },
  );

  return (
    <DetailScreen title={t('tickets.entries.title')}>
      <PagedList
        query={query}
        keyExtractor={(entry) => entry.ticketId}
        renderItem={({ item }) => (
          <EntryRow entry={item} isWinner={winningIndices.includes(item.ticketIndex)} />
        )}
        ItemSeparatorComponent={Divider}
        header={<Notice message={t('tickets.entries.hint')} />}
        empty={<EmptyState icon={Ticket} title={t('tickets.entries.empty')} />}
      />
    </DetailScreen>
  );
}

interface EntryRowProps {
  entry: DrawEntry;
  isWinner: boolean;
}

const EntryRow = memo(function EntryRow({ entry, isWinner }: EntryRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row} testID={`draw-entry-${entry.ticketIndex}`}>
      <View style={styles.title}>
        <AppText variant="bodyStrong">
          {t('tickets.detail.ticketIndex', { index: entry.ticketIndex })}
        </AppText>
        {isWinner && <Badge hue="amber" icon={Gift} label={t('tickets.entries.won')} />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {entry.ticketId}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
