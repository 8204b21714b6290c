import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, iconSizes, radii, sizes, type ColorName } from '@/theme';

import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'filled';
  /** The size of the icon. The touch target is the same for both. */
  size?: 'small' | 'medium';
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  disabled,
  testID,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
      testID={testID}
    >
      <Icon size={size === 'small' ? iconSizes.sm : iconSizes.lg} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { width: sizes.field, height: sizes.field, backgroundColor: colors.primary },
});
