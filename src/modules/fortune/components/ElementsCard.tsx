import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { hues, radii, spacing } from '@/theme';

import type { BirthChart } from '../services/computeBirthChart';
import { FIVE_ELEMENTS } from '../services/sexagenaryCycle';
import { MAX_GRID_FONT_SCALE } from './CharacterTile';
import { ELEMENT_HUES } from './elementHues';

interface ElementsCardProps {
  counts: BirthChart['elementCounts'];
}

export function ElementsCard({ counts }: ElementsCardProps): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(...Object.values(counts));

  return (
    <Card style={styles.card} testID="fortune-elements">
      <View aria-hidden style={styles.bar}>
        {FIVE_ELEMENTS.filter((element) => counts[element] > 0).map((element) => (
          <View
            key={element}
            style={{ flex: counts[element], backgroundColor: hues[ELEMENT_HUES[element]].dot }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {FIVE_ELEMENTS.map((element) => (
          <View key={element} accessible style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: hues[ELEMENT_HUES[element]].dot }]} />
            <AppText
              variant="bodySmall"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            >
              {t(`fortune.elements.names.${element}`)}
            </AppText>
            <AppText variant="heading">{counts[element]}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="bodySmall" color="textSecondary">
        {FIVE_ELEMENTS.filter((element) => counts[element] === maxCount)
          .map((element) => t(`fortune.elements.dominant.${element}`))
          .join(' ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: spacing.lg,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  legend: { flexDirection: 'row' },
  legendItem: { flex: 1, alignItems: 'center' },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
});
