import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, iconSizes, radii, shadows, sizes, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface FloatingButtonProps {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  testID?: string;
}

export function FloatingButton({
  label,
  onPress,
  icon: Icon = Plus,
  testID,
}: FloatingButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button} testID={testID}>
      <Icon size={iconSizes.lg} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
});
