import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  AppText,
  DetailScreen,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import type { ScreenProps } from '@/lib/navigation';
import { spacing } from '@/theme';

import { UnpaidSiteCard } from '../components/UnpaidSiteCard';
import { UnreadableMonthsNotice } from '../components/UnreadableMonthsNotice';
import { useStoredMonths } from '../hooks/useStoredMonths';
import { useUndoableChanges } from '../hooks/useUndoableChanges';
import { groupBySite } from '../services/sites';
import { sumGrossPay } from '../services/totals';

export function UnpaidWagesScreen({ navigation }: ScreenProps<'UnpaidWages'>): ReactNode {
  const { t, language } = useTranslation();
  const { markPaidWithUndo } = useUndoableChanges();
  const months = useStoredMonths();
  const { entries } = months;
  const unpaidEntries = useMemo(() => entries.filter((entry) => !entry.isPaid), [entries]);
  const sites = useMemo(() => groupBySite(unpaidEntries), [unpaidEntries]);

  function renderContent(): ReactNode {
    if (months.isLoading) {
      return <LoadingState />;
    }
    if (months.hasFailed) {
      return <ErrorState onRetry={months.reload} />;
    }
    if (sites.length === 0 && months.unreadableMonths.length === 0) {
      return (
        <EmptyState
          icon={CircleCheck}
          title={t('workLog.unpaid.emptyTitle')}
          message={t('workLog.unpaid.emptyMessage')}
        />
      );
    }
    return (
      <FlatList
        data={sites}
        keyExtractor={({ siteKey }) => siteKey}
        renderItem={({ item }) => (
          <UnpaidSiteCard siteEntries={item} onMarkPaid={markPaidWithUndo} />
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <View accessible testID="work-log-unpaid-total">
              <AppText variant="label" color="textSecondary">
                {t('workLog.unpaid.total')}
              </AppText>
              <AppText variant="display">{formatWon(sumGrossPay(unpaidEntries), language)}</AppText>
            </View>
            <UnreadableMonthsNotice state={months} />
            <Notice
              icon={Scale}
              message={t('workLog.unpaid.rightsMessage')}
              action={{
                label: t('workLog.unpaid.rightsAction'),
                onPress: () => navigation.navigate('LaborRights'),
              }}
            />
          </View>
        }
      />
    );
  }

  return <DetailScreen title={t('workLog.unpaid.title')}>{renderContent()}</DetailScreen>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
  header: { gap: spacing.md },
});
