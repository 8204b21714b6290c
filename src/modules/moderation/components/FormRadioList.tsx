import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Field, type Option, Touchable } from '@/components/ui';
import { colors, iconSizes, radii, sizes, spacing } from '@/theme';

interface FormRadioListProps<Values extends FieldValues> extends UseControllerProps<Values> {
  label: string;
  options: Option<string>[];
}

export function FormRadioList<Values extends FieldValues>({
  label,
  options,
  ...controllerProps
}: FormRadioListProps<Values>): ReactNode {
  const { field, fieldState } = useController(controllerProps);

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isChecked = option.value === field.value;
          const Icon = isChecked ? CircleCheck : Circle;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              onPress={() => field.onChange(option.value)}
              style={[styles.option, isChecked && styles.checkedOption]}
            >
              <Icon size={iconSizes.lg} color={isChecked ? colors.primary : colors.borderStrong} />
              <AppText weight={isChecked ? 'semibold' : 'regular'} style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  checkedOption: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
});
