import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCalendar } from '@/hooks/useCalendar';
import { useServices } from '@/hooks/useServices';
import { radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
};

/** A labelled row with the system's picker, which offers no future date. */
export function DateField({ label, mode, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  const { DatePicker } = useServices();
  const { formatDate, formatTime } = useCalendar();
  const text = mode === 'date' ? formatDate(value) : formatTime(value);

  return (
    <View style={styles.row}>
      <Icon name={mode === 'date' ? 'calendar' : 'clock'} color={palette.accent} size={22} />
      <AppText style={styles.label}>{label}</AppText>
      <DatePicker
        mode={mode}
        value={value}
        maximumDate={new Date()}
        accessibilityLabel={label}
        onChange={onChange}
        renderButton={(openPicker) => (
          <Touchable
            label={`${label}, ${text}`}
            onPress={openPicker}
            style={[styles.button, { backgroundColor: palette.cardInset }]}
          >
            <AppText>{text}</AppText>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flexGrow: 1 },
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.inset,
  },
});
