import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, type Hue, hues, iconSizes, radii, spacing } from '@/theme';

// The lottery's own ball colours for 1–10, 11–20, 21–30, 31–40 and 41–45.
const BALL_HUES: Hue[] = ['amber', 'blue', 'rose', 'slate', 'green'];
const BALL_SIZE = 30;
/** Keeps the seven balls on one line at 320 pt. */
const MAX_BALL_FONT_SCALE = 1.25;

interface LotteryNumbersProps {
  winningNumbers: number[];
  bonus: number;
}

export function LotteryNumbers({ winningNumbers, bonus }: LotteryNumbersProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={t('tickets.draw.numbersLabel', { numbers: winningNumbers.join(', '), bonus })}
      style={styles.row}
    >
      {winningNumbers.map((number) => (
        <LotteryBall key={number} number={number} />
      ))}
      <Plus size={iconSizes.xs} color={colors.textSecondary} />
      <LotteryBall number={bonus} />
    </View>
  );
}

function LotteryBall({ number }: { number: number }): ReactNode {
  const hue = hues[BALL_HUES[Math.floor((number - 1) / 10)] ?? 'slate'];

  return (
    <View style={[styles.ball, { backgroundColor: hue.fill, borderColor: hue.border }]}>
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_BALL_FONT_SCALE}
        style={{ color: hue.text }}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  ball: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BALL_SIZE,
    minHeight: BALL_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
