import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import { Touchable } from './Touchable';

const PADDINGS = { none: 0, small: spacing.sm, medium: spacing.lg, large: spacing.xl } as const;

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  padding?: keyof typeof PADDINGS;
  variant?: 'shadow' | 'outline';
  /** Makes the card one accessibility element with this label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  padding = 'medium',
  variant = 'shadow',
  accessibilityLabel,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const cardStyle = [styles.card, styles[variant], { padding: PADDINGS[padding] }, style];

  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={cardStyle}
        {...viewProps}
      />
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  shadow: shadows.card,
  outline: { borderWidth: 1, borderColor: colors.border },
});
