import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/ui';
import type { Draw } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { spacing, type Tone } from '@/theme';

import { formatDrawTitle } from '../services/drawLabels';
import { LotteryNumbers } from './LotteryNumbers';

const STATUS_TONES: Record<Draw['status'], Tone> = {
  open: 'success',
  closed: 'warning',
  settled: 'neutral',
};

interface DrawSummaryProps {
  draw: Draw;
  trailing?: ReactNode;
}

/** The top of a draw's card: its date, round, status and numbers. */
export function DrawSummary({ draw, trailing }: DrawSummaryProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{formatDrawTitle(draw.closesAt, translator)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('tickets.draw.round', { round: draw.lotteryRound })}
          </AppText>
        </View>
        <Badge tone={STATUS_TONES[draw.status]} label={t(`tickets.draw.status.${draw.status}`)} />
        {trailing}
      </View>
      {draw.winningNumbers !== null && draw.bonus !== null && (
        <LotteryNumbers winningNumbers={draw.winningNumbers} bonus={draw.bonus} />
      )}
      {draw.isEnteredByOperator && (
        <Badge tone="info" icon={PencilLine} label={t('tickets.draw.enteredByOperator')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
});
