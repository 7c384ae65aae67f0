import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 6;
const EMPTY_BAR_HEIGHT = 3;
const COUNT_LABEL_WIDTH = 48;

type Props = {
  counts: readonly number[];
  color: string;
  /** Spread evenly below the bars. */
  axisLabels: readonly string[];
  /** What a screen reader says in place of the chart. */
  description: string;
};

/** Bars scaled to the highest count, which is written above its bar unless it is tied. */
export function BarChart({ counts, color, axisLabels, description }: Props): ReactNode {
  const palette = usePalette();
  const maxCount = Math.max(...counts, 1);

  const hasSinglePeak = counts.indexOf(maxCount) === counts.lastIndexOf(maxCount);

  const getBarStyle = (count: number) =>
    count === 0
      ? { height: EMPTY_BAR_HEIGHT, backgroundColor: palette.pageFill }
      : {
          height: Math.max((count / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
          backgroundColor: color,
        };

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.bars}>
        {counts.map((count, index) => (
          <View key={index} style={styles.column}>
            {count === maxCount && hasSinglePeak && (
              <AppText variant="axis" isMuted isNumeric isCentered style={styles.count}>
                {count}
              </AppText>
            )}
            <View style={[styles.bar, getBarStyle(count)]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {axisLabels.map((label, index) => (
          <AppText key={index} variant="axis" isMuted>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs + 2 },
  bars: { minHeight: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  column: { flex: 1, gap: 2 },
  count: { minWidth: COUNT_LABEL_WIDTH, alignSelf: 'center' },
  bar: { borderRadius: radius.bar - 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
