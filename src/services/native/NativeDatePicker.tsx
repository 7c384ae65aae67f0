import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

export function NativeDatePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
  renderButton,
}: DatePickerProps): ReactNode {
  const pickerProps = {
    mode,
    value,
    maximumDate,
    onValueChange(_event: unknown, picked: Date) {
      const result = new Date(value);
      if (mode === 'date') {
        result.setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate());
      } else {
        // With the old seconds, the current minute could be in the future.
        result.setHours(picked.getHours(), picked.getMinutes(), 0, 0);
      }
      onChange(result);
    },
  };

  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={accessibilityLabel} />
  );
}
