import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const renderPicker = (onSelect = jest.fn()) => (
  <DeviceDatePicker
    value={new Date(2027, 1, 3)}
    colorScheme="dark"
    accentColor="green"
    onSelect={onSelect}
    onDismiss={jest.fn()}
  />
);

beforeEach(() => jest.clearAllMocks());

it('passes on the day that the user selects', () => {
  const onSelect = jest.fn();
  render(renderPicker(onSelect));
  const { onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props;

  onValueChange({ nativeEvent: {} }, new Date(2027, 1, 5));

  expect(onSelect).toHaveBeenCalledWith(new Date(2027, 1, 5));
});

it('opens a dialog on Android only, and not again on a second render', () => {
  render(renderPicker());

  screen.rerender(renderPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
