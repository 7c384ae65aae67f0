import { createElement, type ReactElement } from 'react';

import type { DatePickerProps } from '@/services/types';

/**
 * Pick with `fireEvent(screen.getByTestId('date-picker'), 'pick', date)`, or with `time-picker`.
 * As on Android, a later day than `maximumDate` cannot be picked, while a later time can.
 */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, maximumDate, onChange, renderButton } = props;

  function pickDate(date: Date) {
    const result = new Date(value);
    if (mode === 'date') {
      const day = date > maximumDate ? maximumDate : date;
      result.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
    } else {
      result.setHours(date.getHours(), date.getMinutes(), 0, 0);
    }
    onChange(result);
  }

  // A host element keeps React Native out of the tests that run in plain Node.
  return createElement(
    'View',
    { testID: `${mode}-picker`, onPick: pickDate },
    renderButton(jest.fn()),
  );
}
