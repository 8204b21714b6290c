import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({
  label,
  checked,
  onChange,
  error,
  disabled,
  testID,
}: CheckboxProps): ReactNode {
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
        testID={testID}
      >
        <View style={[styles.box, checked && styles.checkedBox]}>
          {checked && <Check size={iconSizes.sm} color={colors.onPrimary} strokeWidth={3} />}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.tag,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
