import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, Field, FormTextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatInteger, parseWon } from '@/lib/money';
import { spacing } from '@/theme';

import type { EntryForm } from '../../hooks/useEntryForm';

/** At a font scale of 1. With larger text the key wraps below, so that no digit is hidden. */
const MIN_INPUT_WIDTH = 140;

interface WonFieldProps {
  form: EntryForm;
  name: 'pay' | 'dayRate';
  onAmountChange?: () => void;
}

/** An amount on the numeric keypad, with a key for the unit that the keypad lacks (만 or ,000). */
export function WonField({ form, name, onAmountChange }: WonFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t(`workLog.form.${name}`);
  const shortcut = t('workLog.form.wonShortcut');

  function setFormattedAmount(text: string): void {
    const won = parseWon(text);
    if (won !== null) {
      form.setValue(name, formatInteger(won), { shouldDirty: true, shouldValidate: true });
    }
  }

  function appendShortcut(): void {
    const text = form.getValues(name) + shortcut;
    if (parseWon(text) !== null) {
      setFormattedAmount(text);
      onAmountChange?.();
    }
  }

  return (
    <Field label={label}>
      <View style={styles.row}>
        <View style={[styles.input, { flexBasis: MIN_INPUT_WIDTH * fontScale }]}>
          <FormTextField
            control={form.control}
            name={name}
            label={label}
            hideLabel
            suffix={t('workLog.form.wonSuffix')}
            inputMode="decimal"
            onChangeText={onAmountChange}
            onBlur={() => setFormattedAmount(form.getValues(name))}
          />
        </View>
        <View style={styles.shortcut}>
          <Chip
            label={shortcut}
            accessibilityLabel={t('workLog.form.wonShortcutLabel', { field: label })}
            onPress={appendShortcut}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: { flexGrow: 1, flexShrink: 1 },
  shortcut: { paddingTop: 2 },
});
