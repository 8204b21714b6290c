import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  colors,
  fontFamily,
  fontWeights,
  textVariants,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '@/theme';

import { useMaxFontScale } from './PinnedBar';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const maxFontScale = useMaxFontScale(variant);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily },
});
