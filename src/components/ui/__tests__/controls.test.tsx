import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, ScrollView } from 'react-native';

import {
  Button,
  ChipGroup,
  Notice,
  PickerField,
  SearchField,
  StarRating,
  SwitchRow,
  TextField,
} from '@/components/ui';

import { selectPickerOption } from '../../../../tests/support/picker';
import { renderInProviders } from './renderInProviders';

const options = [
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];

afterEach(() => jest.restoreAllMocks());

test('a loading Button ignores presses', () => {
  const onPress = jest.fn();
  renderInProviders(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a TextField error replaces its hint as an alert', () => {
  renderInProviders(<TextField label="Pay" hint="Before tax" error="Too large" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too large');
  expect(screen.queryByText('Before tax')).toBeNull();
});

test('the clear button empties a SearchField', () => {
  const onChangeText = jest.fn();
  renderInProviders(<SearchField placeholder="Search" value="물류" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a SwitchRow is a single switch that toggles on press', () => {
  const onValueChange = jest.fn();
  renderInProviders(<SwitchRow title="Replies" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a ChipGroup checks its value and reports the pressed one', () => {
  const onChange = jest.fn();
  renderInProviders(<ChipGroup options={options} value="day" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { checked: false }));

  expect(onChange).toHaveBeenCalledWith('night');
});

test('a scrollable ChipGroup centers its selected chip', () => {
  renderInProviders(<ChipGroup scrollable options={options} value="night" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.scrollTo = jest.fn();

  fireEvent(screen.getByText('Night'), 'layout', {
    nativeEvent: { layout: { x: 950, width: 100 } },
  });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({
    x: 1000 - Dimensions.get('window').width / 2,
  });
});

test('an error Notice is announced', () => {
  renderInProviders(<Notice tone="error" message="Not saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

test('a StarRating is labeled with its rounded value', () => {
  renderInProviders(<StarRating rating={3.666} />);

  expect(screen.getByLabelText('Rated 3.7 out of 5')).toBeOnTheScreen();
});

test.each(['android', 'ios'])('a PickerField reports the selected value on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  renderInProviders(
    <PickerField label="Shift" options={options} value={null} onChange={onChange} />,
  );

  await selectPickerOption('Shift', 'Night');

  expect(onChange.mock.calls).toEqual([['night']]);
});
