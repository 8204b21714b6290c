import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ProgressBar } from '@/components/ui';
import type { DailyProgress, TicketWeek } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

interface TodayCardProps {
  week: TicketWeek;
}

export function TodayCard({ week }: TodayCardProps): ReactNode {
  const { t } = useTranslation();
  const checkinTickets = {
    earnedCount: Number(week.hasCheckedInToday),
    dailyCap: 1,
    ticketsPerAction: 1,
  };
  const sources = [
    { label: t('tickets.today.checkin'), ...checkinTickets },
    { label: t('tickets.today.posts'), ...week.postTickets },
    { label: t('tickets.today.comments'), ...week.commentTickets },
  ];
  const remainingCount = sources.reduce(
    (sum, source) => sum + source.dailyCap - source.earnedCount,
    0,
  );

  return (
    <Card>
      <AppText role="heading" variant="label">
        {remainingCount > 0
          ? t('tickets.today.remaining', { count: remainingCount })
          : t('tickets.today.complete')}
      </AppText>
      <View style={styles.sources}>
        {sources.map((source) => (
          <SourceProgress key={source.label} {...source} />
        ))}
      </View>
    </Card>
  );
}

interface SourceProgressProps extends DailyProgress {
  label: string;
}

function SourceProgress({
  label,
  earnedCount,
  dailyCap,
  ticketsPerAction,
}: SourceProgressProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={t('tickets.today.progressLabel', {
        source: label,
        perAction: ticketsPerAction,
        earned: earnedCount,
        cap: dailyCap,
      })}
      style={styles.source}
    >
      <AppText variant="caption" color="textSecondary">
        {label} +{ticketsPerAction}
      </AppText>
      <AppText variant="bodyStrong">
        {earnedCount} / {dailyCap}
      </AppText>
      <ProgressBar fraction={earnedCount / dailyCap} />
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  source: { flexGrow: 1, minWidth: 70, gap: spacing.xs },
});
