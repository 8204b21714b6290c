import { isMatch } from 'date-fns/isMatch';
import type { ReactNode } from 'react';

import { TextField } from '@/components/ui';
import type { DateTimePickerProps, DateTimePickerService } from '@/platform';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function FakePicker({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  const pattern = PATTERNS[mode];
  return (
    <TextField
      label={pattern}
      defaultValue={value}
      onChangeText={(text) => {
        if (text.length === pattern.length && isMatch(text, pattern)) onChange(text);
      }}
      testID="date-time-input"
    />
  );
}

/** A text field in place of the native wheel. */
export const fakeDateTimePicker: DateTimePickerService = { isDialog: false, Picker: FakePicker };
