import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { colors, fontFamily } from '@/theme';

import { Button } from './Button';
import { Field, fieldBoxStyles } from './Field';
import { FieldButton, FieldValue } from './FieldButton';
import type { Option } from './option';
import { Sheet } from './Sheet';

const PLACEHOLDER_VALUE = '__placeholder__';

interface PickerFieldProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  testID?: string;
}

/** A field that opens the system picker: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerField<Value extends string>(props: PickerFieldProps<Value>): ReactNode {
  return Platform.OS === 'ios' ? <WheelPickerField {...props} /> : <DialogPickerField {...props} />;
}

function WheelPickerField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState<Value>();
  const selectedOption = options.find((option) => option.value === value);

  function openWheel() {
    setWheelValue((selectedOption ?? options[0])?.value);
    setIsOpen(true);
  }

  function confirmWheelValue() {
    setIsOpen(false);
    if (wheelValue !== undefined && wheelValue !== value) onChange(wheelValue);
  }

  return (
    <View>
      <FieldButton {...fieldProps} value={selectedOption?.label} onPress={openWheel} />
      <Sheet
        visible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('common.confirm')}
            size="large"
            onPress={confirmWheelValue}
            testID="picker-confirm"
          />
        }
      >
        <Picker
          selectedValue={wheelValue}
          onValueChange={(itemValue) => setWheelValue(itemValue)}
          itemStyle={styles.wheelItem}
        >
          {options.map(renderPickerItem)}
        </Picker>
      </Sheet>
    </View>
  );
}

/** The native control accepts neither the app's font nor a border, so it covers the box invisibly. */
function DialogPickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  hint,
  error,
  disabled = false,
  testID,
}: PickerFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        {/* Stays accessible: the native control's label replaces its value in TalkBack. */}
        <View
          style={[
            fieldBoxStyles.box,
            Boolean(error) && fieldBoxStyles.invalid,
            disabled && fieldBoxStyles.disabled,
          ]}
        >
          <FieldValue value={selectedOption?.label} placeholder={placeholder} />
        </View>
        <Picker<Value | typeof PLACEHOLDER_VALUE>
          accessibilityLabel={label}
          prompt={label}
          enabled={!disabled}
          selectedValue={selectedOption?.value ?? PLACEHOLDER_VALUE}
          onValueChange={(itemValue) => {
            if (itemValue !== PLACEHOLDER_VALUE) onChange(itemValue);
          }}
          style={styles.nativeControl}
          testID={testID}
        >
          {!selectedOption && (
            <Picker.Item
              value={PLACEHOLDER_VALUE}
              label={placeholder ?? t('common.select')}
              color={colors.textSecondary}
              enabled={false}
            />
          )}
          {options.map(renderPickerItem)}
        </Picker>
      </View>
    </Field>
  );
}

function renderPickerItem({ value, label }: Option<string>): ReactNode {
  return <Picker.Item key={value} value={value} label={label} />;
}

const styles = StyleSheet.create({
  wheelItem: { fontFamily, color: colors.text },
  // TalkBack skips a view whose opacity is exactly 0.
  nativeControl: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
