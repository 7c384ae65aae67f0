import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { PERIOD_NAMES, PERIODS, type Period } from '@/statistics/periods';
import { radius, shadows, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { playHaptic } from '@/utils/haptics';

type Props = { period: Period; onChange: (period: Period) => void };

export function PeriodPicker({ period, onChange }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label="Period"
      style={[styles.track, { backgroundColor: palette.pageFill }]}
    >
      {PERIODS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === period}
          label={PERIOD_NAMES[option]}
          onPress={() => {
            playHaptic('select');
            onChange(option);
          }}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              option === period && {
                backgroundColor: palette.selectedSegment,
                boxShadow: shadows.control,
              },
            ]}
          >
            <AppText variant="control" isCentered>
              {PERIOD_NAMES[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: TOUCH_TARGET / 2 },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.card },
});
