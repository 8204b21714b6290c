import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card } from '@/components/ui';
import type { DrawDetail } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

import { formatWinnerName } from '../services/drawLabels';

interface WinnersCardProps {
  draw: DrawDetail;
}

export function WinnersCard({ draw }: WinnersCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('tickets.detail.winners')}
      </AppText>
      {draw.winners.length === 0 && (
        <AppText color="textSecondary">{t('tickets.draw.noWinner')}</AppText>
      )}
      {draw.winners.map((winner) => (
        <View key={winner.ticketIndex} accessible style={styles.row} testID="draw-winner">
          <AppText variant="bodyStrong" color="primary">
            {t('tickets.detail.ticketIndex', { index: winner.ticketIndex })}
          </AppText>
          <AppText color={winner.nickname ? 'text' : 'textSecondary'} style={styles.name}>
            {formatWinnerName(winner, t)}
          </AppText>
          {draw.myTicketIndices.includes(winner.ticketIndex) && (
            <Badge hue="amber" label={t('tickets.detail.mine')} />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
});
