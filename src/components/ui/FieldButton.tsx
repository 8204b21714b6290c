import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { colors, iconSizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Field, fieldBoxStyles } from './Field';
import { Touchable } from './Touchable';

interface FieldValueProps {
  value?: string | null;
  placeholder?: string;
  icon?: LucideIcon;
}

interface FieldButtonProps extends FieldValueProps {
  label: string;
  onPress: () => void;
  hint?: string;
  error?: string;
  disabled?: boolean;
  testID?: string;
}

/** The content of a field box whose value is selected instead of typed. */
export function FieldValue({
  value,
  placeholder,
  icon: Icon = ChevronDown,
}: FieldValueProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <AppText color={value ? 'text' : 'textSecondary'} style={styles.value}>
        {value || placeholder || t('common.select')}
      </AppText>
      <Icon size={iconSizes.md} color={colors.textSecondary} />
    </>
  );
}

/** A button with the appearance of a field, for a value that is selected in a sheet or dialog. */
export function FieldButton({
  label,
  onPress,
  hint,
  error,
  disabled,
  testID,
  ...valueProps
}: FieldButtonProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueProps.value ?? valueProps.placeholder}
        disabled={disabled}
        onPress={() => onPress()}
        style={[fieldBoxStyles.box, Boolean(error) && fieldBoxStyles.invalid]}
        testID={testID}
      >
        <FieldValue {...valueProps} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
