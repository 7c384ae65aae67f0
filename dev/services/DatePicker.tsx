import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/services/types';

export function DatePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
  renderButton,
}: DatePickerProps): ReactNode {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  const fields = { date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') };

  function replaceField(text: string): void {
    // The browser's "Clear" button gives an empty string. A phone's picker has no such button.
    if (text === '') return;
    const [date, time] = mode === 'date' ? [text, fields.time] : [fields.date, text];
    onChange(parseISO(`${date}T${time}:${lightFormat(value, 'ss.SSS')}`));
  }

  return (
    <View>
      {renderButton(() => input?.showPicker())}
      <input
        ref={setInput}
        className="date-input"
        type={mode}
        aria-label={accessibilityLabel}
        tabIndex={-1}
        value={fields[mode]}
        // Like Android's time dialog, the time input has no maximum.
        max={mode === 'date' ? lightFormat(maximumDate, 'yyyy-MM-dd') : undefined}
        onChange={({ target }) => replaceField(target.value)}
      />
    </View>
  );
}
