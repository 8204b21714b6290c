import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { spacing } from '@/theme';

interface MyTicketsCardProps {
  ticketIndices: number[];
  winningIndices: number[];
}

export function MyTicketsCard({ ticketIndices, winningIndices }: MyTicketsCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card testID="draw-my-tickets">
      <AppText role="heading" variant="label">
        {t('tickets.detail.myTickets')}
      </AppText>
      {ticketIndices.length === 0 ? (
        <AppText color="textSecondary">{t('tickets.detail.noTickets')}</AppText>
      ) : (
        <View style={styles.indices}>
          {ticketIndices.map((index) =>
            winningIndices.includes(index) ? (
              <Badge
                key={index}
                hue="amber"
                icon={Gift}
                label={t('tickets.detail.wonIndex', { index })}
              />
            ) : (
              <Badge key={index} label={t('tickets.detail.ticketIndex', { index })} />
            ),
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  indices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
