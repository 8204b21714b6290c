import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { hues, radii, spacing } from '@/theme';

import type { ChartCharacter } from '../services/sexagenaryCycle';
import { ELEMENT_HUES } from './elementHues';

/** The largest font scale at which the chart's fixed columns fit a 320 pt screen. */
export const MAX_GRID_FONT_SCALE = 1.2;

interface CharacterTileProps {
  character: ChartCharacter;
  compact?: boolean;
}

export function CharacterTile({ character, compact }: CharacterTileProps): ReactNode {
  const { t, language } = useTranslation();
  const hue = hues[ELEMENT_HUES[character.element]];
  const textProps = { style: { color: hue.text }, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

  return (
    <View style={[styles.tile, { backgroundColor: hue.fill, borderColor: hue.border }]}>
      <AppText variant={compact ? 'title' : 'display'} {...textProps}>
        {character.hanja}
      </AppText>
      <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit {...textProps}>
        {character.pronunciation[language]}
      </AppText>
      <AppText variant="caption" {...textProps}>
        {t(`fortune.elements.names.${character.element}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
