import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint` and is announced to screen readers. */
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** Lays out a form control with its label above and its hint or error below. */
export function Field({ label, hint, error, counter, children }: FieldProps): ReactNode {
  useAnnouncement(error);
  const message = error || hint;

  return (
    <View style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          <AppText
            variant="bodySmall"
            color={error ? 'error' : 'textSecondary'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter ? (
            <AppText variant="caption" color="textSecondary">
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

/** The outlined box that text fields, pickers and field buttons share. */
export const fieldBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  disabled: { backgroundColor: colors.surfaceMuted },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
