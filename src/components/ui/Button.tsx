import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'primary',
  danger: 'onPrimary',
  text: 'primary',
  dangerText: 'error',
} as const;

const LABEL_VARIANTS = { small: 'label', medium: 'bodyStrong', large: 'heading' } as const;

/** A labeled handler that a component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactNode {
  // Transparent content keeps the button's width while the spinner covers it.
  const contentColor = loading ? 'transparent' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
      testID={testID}
    >
      {Icon && (
        <Icon size={size === 'small' ? iconSizes.sm : iconSizes.md} color={colors[contentColor]} />
      )}
      <AppText
        variant={LABEL_VARIANTS[size]}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {loading && (
        <ActivityIndicator color={colors[LABEL_COLORS[variant]]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.field, paddingHorizontal: spacing.lg },
  large: { minHeight: 52, paddingHorizontal: spacing.xl, borderRadius: radii.card },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  outline: { borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.error },
  text: { paddingHorizontal: spacing.sm },
  dangerText: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
