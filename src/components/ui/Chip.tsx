import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
  onLayout?: ViewProps['onLayout'];
  testID?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon: Icon,
  role = 'button',
  accessibilityLabel = label,
  disabled,
  onLayout,
  testID,
}: ChipProps): ReactNode {
  const contentColor = selected ? 'onPrimary' : 'text';
  const selectionState =
    role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionState}
      disabled={disabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {Icon && <Icon size={iconSizes.sm} color={colors[contentColor]} />}
        <AppText variant="label" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding extends the 36 pt pill to a 44 pt touch target.
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.field,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
