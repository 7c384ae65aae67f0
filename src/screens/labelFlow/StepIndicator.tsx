import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function StepIndicator({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? palette.accent : palette.cardFill },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
});
