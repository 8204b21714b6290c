import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { usePlatform } from '@/platform';

import { Button, FieldButton, Sheet } from './ui';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange(value: string): void;
  hint?: string;
  error?: string;
  testID?: string;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t, language } = useTranslation();
  const { isDialog, Picker } = usePlatform().dateTimePicker;
  // Null while the picker is closed.
  const [selection, setSelection] = useState<string | null>(null);
  const closePicker = (): void => setSelection(null);

  function confirmSelection(selectedValue: string): void {
    closePicker();
    onChange(selectedValue);
  }

  const picker = selection !== null && (
    <Picker
      mode={mode}
      value={selection}
      locale={language}
      onChange={isDialog ? confirmSelection : setSelection}
      onDismiss={closePicker}
    />
  );

  return (
    <View>
      <FieldButton
        {...fieldProps}
        value={mode === 'date' ? formatKoreaTime(value, 'dateWeekday', language) : value}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setSelection(value)}
      />
      {isDialog ? (
        picker
      ) : (
        <Sheet
          visible={selection !== null}
          title={fieldProps.label}
          onClose={closePicker}
          footer={
            <Button
              label={t('common.confirm')}
              onPress={() => confirmSelection(selection ?? value)}
              testID="date-time-confirm"
            />
          }
        >
          {picker}
        </Sheet>
      )}
    </View>
  );
}
