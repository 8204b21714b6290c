import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, radii, spacing } from '@/theme';

import type { BirthChart, LuckPeriod } from '../services/computeBirthChart';
import { findCurrentLuckPeriod, getEndAge } from '../services/luckPeriods';
import { describePillar, formatPillarName } from '../services/sexagenaryCycle';
import { CharacterTile, MAX_GRID_FONT_SCALE } from './CharacterTile';

const PERIOD_WIDTH = 76;

interface LuckTimelineCardProps {
  chart: BirthChart;
  today: string;
}

export function LuckTimelineCard({ chart, today }: LuckTimelineCardProps): ReactNode {
  const { t, language } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const currentPeriod = findCurrentLuckPeriod(chart, today);

  function describePeriod(period: LuckPeriod): string {
    return t('fortune.luck.period', {
      pillar: formatPillarName(describePillar(period.pillar, chart.pillars.day), language),
      startAge: period.startAge,
      endAge: getEndAge(period),
    });
  }

  function scrollToCurrentPeriod(): void {
    const previousIndex = chart.luckPeriods.findIndex((period) => period === currentPeriod) - 1;
    scrollRef.current?.scrollTo({ x: Math.max(0, previousIndex) * PERIOD_WIDTH, animated: false });
  }

  return (
    <Card testID="fortune-luck">
      {currentPeriod && (
        <AppText variant="bodyStrong">
          {t('fortune.luck.current', { period: describePeriod(currentPeriod) })}
        </AppText>
      )}
      <ScrollView ref={scrollRef} horizontal onContentSizeChange={scrollToCurrentPeriod}>
        {chart.luckPeriods.map((period) => {
          const { stem, branch } = describePillar(period.pillar, chart.pillars.day);
          const isCurrent = period === currentPeriod;
          return (
            <View
              key={period.startAge}
              accessible
              aria-label={describePeriod(period)}
              aria-selected={isCurrent}
              style={[styles.period, isCurrent && styles.currentPeriod]}
            >
              <AppText
                variant="label"
                align="center"
                color={isCurrent ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {t('fortune.luck.age', { age: period.startAge })}
              </AppText>
              <CharacterTile character={stem} compact />
              <CharacterTile character={branch} compact />
              {isCurrent && (
                <AppText
                  variant="label"
                  align="center"
                  color="primary"
                  maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                >
                  {t('fortune.luck.now')}
                </AppText>
              )}
            </View>
          );
        })}
      </ScrollView>
      <AppText variant="bodySmall" color="textSecondary">
        {t(`fortune.luck.${chart.luckDirection}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  period: {
    width: PERIOD_WIDTH,
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  currentPeriod: { borderColor: colors.primary },
});
