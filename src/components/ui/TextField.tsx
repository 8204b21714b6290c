import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, fieldBoxStyles } from './Field';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** A unit after the value, such as a currency. */
  suffix?: string;
  counter?: string;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  suffix,
  counter,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} counter={counter}>
      <View
        style={[
          fieldBoxStyles.box,
          isFocused ? styles.focused : styles.blurred,
          Boolean(error) && fieldBoxStyles.invalid,
          inputProps.editable === false && fieldBoxStyles.disabled,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error || hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Padding offsets the 1 pt change in border width, so that focus does not move the text.
  blurred: { paddingVertical: 1 },
  focused: { borderWidth: 2, borderColor: colors.primary, paddingHorizontal: spacing.md - 1 },
  multiline: { minHeight: 96, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
});
