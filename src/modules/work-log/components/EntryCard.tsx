import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { AppText, Badge, Card, SpreadRow, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatWon } from '@/lib/money';
import { spacing } from '@/theme';

import { describeEntryWork } from '../services/formatting';
import { findMinimumWageShortfall } from '../services/notices';
import type { WorkEntry } from '../services/workEntry';

interface EntryCardProps extends AccessibilityProps {
  entry: WorkEntry;
  onPress: (entry: WorkEntry) => void;
}

export function EntryCard({ entry, onPress, ...accessibilityProps }: EntryCardProps): ReactNode {
  const { t, language } = useTranslation();

  return (
    <Touchable
      onPress={() => onPress(entry)}
      testID={`work-log-entry-${entry.date}`}
      {...accessibilityProps}
    >
      <Card variant="outline" style={styles.card}>
        <SpreadRow>
          <AppText variant="label" color="textSecondary">
            {formatKoreaTime(entry.date, 'monthDayWeekday', language)}
          </AppText>
          {entry.isPaid ? (
            <Badge tone="success" icon={Check} label={t('workLog.entry.paid')} />
          ) : (
            <Badge tone="warning" label={t('workLog.entry.unpaid')} />
          )}
        </SpreadRow>
        <SpreadRow>
          <AppText variant="bodyStrong">{entry.site}</AppText>
          <AppText variant="bodyStrong" weight="bold">
            {formatWon(entry.payWon, language)}
          </AppText>
        </SpreadRow>
        <SpreadRow>
          <AppText variant="bodySmall" color="textSecondary">
            {describeEntryWork(entry, t)}
          </AppText>
          {findMinimumWageShortfall(entry) && (
            <Badge tone="error" label={t('workLog.entry.belowMinimumWage')} />
          )}
        </SpreadRow>
        {entry.memo !== '' && (
          <AppText variant="bodySmall" numberOfLines={2}>
            {entry.memo}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
});
