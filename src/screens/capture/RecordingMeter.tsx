import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { BAR_WIDTH, createBarsPath, getBarCount } from '@/components/waveform/barGeometry';
import { MAX_RECORDING_MS } from '@/domain/limits';
import { useSteppedTime } from '@/hooks/useSteppedTime';
import { GUTTER, radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatSeconds } from '@/utils/format';

const METER_HEIGHT = 150;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = { elapsedMs: SharedValue<number>; levels: SharedValue<number[]> };

/** The elapsed time and the live level. The screen stays awake while this is mounted. */
export function RecordingMeter({ elapsedMs, levels }: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * (GUTTER + spacing.md);

  const pathProps = useAnimatedProps(() => {
    const barCount = getBarCount(width);
    const recentLevels = levels.get().slice(-barCount);
    const padding = new Array<number>(barCount - recentLevels.length).fill(0);
    return { d: createBarsPath(padding.concat(recentLevels), METER_HEIGHT) };
  });

  return (
    <View style={styles.container}>
      <View style={styles.readout}>
        <View style={styles.status}>
          <View style={[styles.dot, { backgroundColor: palette.record }]} />
          <AppText variant="control" isMuted>
            Recording
          </AppText>
        </View>
        <ElapsedTime elapsedMs={elapsedMs} />
      </View>
      <View aria-hidden style={[styles.meter, { backgroundColor: palette.cardInset }]}>
        <Svg width={width} height={METER_HEIGHT}>
          <AnimatedPath
            animatedProps={pathProps}
            stroke={palette.record}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

function ElapsedTime({ elapsedMs }: Pick<Props, 'elapsedMs'>) {
  return (
    <View accessible role="timer" style={styles.time}>
      <AppText variant="timer" isNumeric>
        {formatSeconds(useSteppedTime(elapsedMs))}
      </AppText>
      <AppText isMuted isNumeric>
        / {MAX_RECORDING_MS / 1000} s
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  readout: { alignItems: 'center', gap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  meter: { padding: spacing.md, borderRadius: radius.inset },
});
