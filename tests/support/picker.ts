import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Children } from 'react';
import { Platform } from 'react-native';

async function selectItem(picker, optionLabel) {
  const item = Children.toArray(picker.props.children).find(
    (child) => child.props.label === optionLabel,
  );
  if (!item) throw new Error(`The picker has no option with label "${optionLabel}".`);
  await act(async () => picker.props.onValueChange(item.props.value));
}

/** Selects `optionLabel` in the `PickerField` labeled `label`, on either jest preset. */
export async function selectPickerOption(label, optionLabel) {
  if (Platform.OS === 'ios') {
    fireEvent.press(await screen.findByRole('button', { name: label }));
    await selectItem(screen.UNSAFE_getByType(Picker), optionLabel);
    await act(async () => fireEvent.press(screen.getByTestId('picker-confirm')));
    return;
  }
  await screen.findAllByLabelText(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === label);
  await selectItem(picker, optionLabel);
}
