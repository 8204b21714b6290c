import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '../services';

type PickerMode = DateTimePickerProps['mode'];

/** The native pickers work in the device's zone. Noon and mid-January avoid its clock changes. */
function toPickerDate(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`);
}

function fromPickerDate(mode: PickerMode, date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      display: mode === 'time' ? 'spinner' : 'default',
      is24Hour: true,
      onValueChange: (_event, date) => onChange(fromPickerDate(mode, date)),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ mode, value, locale, onChange }: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode}
      value={toPickerDate(mode, value)}
      display="spinner"
      locale={locale}
      themeVariant="light"
      onValueChange={(_event, date) => onChange(fromPickerDate(mode, date))}
      style={styles.wheel}
    />
  );
}

export const dateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { isDialog: true, Picker: AndroidPicker }
    : { isDialog: false, Picker: IosPicker };

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
