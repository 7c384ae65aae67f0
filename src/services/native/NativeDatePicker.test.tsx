import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date(2026, 0, 31, 18, 45, 30);
const MAXIMUM_DATE = new Date(2026, 5, 1);

function openPicker(mode: 'date' | 'time') {
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      mode={mode}
      value={VALUE}
      maximumDate={MAXIMUM_DATE}
      accessibilityLabel="Date"
      onChange={onChange}
      renderButton={(open) => <Button title="Change" onPress={open} />}
    />,
  );
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return { onChange, pickerProps: (picker as jest.Mock).mock.lastCall[0] };
}

test('opens the system picker with the value and its limit', () => {
  const { pickerProps } = openPicker('date');

  expect(pickerProps).toMatchObject({ mode: 'date', value: VALUE, maximumDate: MAXIMUM_DATE });
});

test('replaces only the date', () => {
  const { pickerProps, onChange } = openPicker('date');

  pickerProps.onValueChange({}, new Date(2026, 1, 3));

  expect(onChange).toHaveBeenCalledWith(new Date(2026, 1, 3, 18, 45, 30));
});

test('replaces only the time, with zero seconds', () => {
  const { pickerProps, onChange } = openPicker('time');

  pickerProps.onValueChange({}, new Date(2026, 4, 9, 7, 5, 30));

  expect(onChange).toHaveBeenCalledWith(new Date(2026, 0, 31, 7, 5));
});
