import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamily, sizes, spacing, textVariants } from '@/theme';

import { useMaxFontScale } from './PinnedBar';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The borderless input inside `TextField` and `SearchField`. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const maxFontScale = useMaxFontScale('body');

  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The enclosing box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
