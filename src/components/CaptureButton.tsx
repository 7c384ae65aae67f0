import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  interpolate,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MAX_RECORDING_MS } from '@/domain/limits';
import { radius, RECORD_BUTTON_SIZE as SIZE, shadows } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Touchable } from './Touchable';

const RING_SIZE = 56;
const STOP_SIZE = 28;
const STROKE_WIDTH = 4;
const ARC_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const ARC_LENGTH = 2 * Math.PI * ARC_RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  label: string;
  hint?: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** While set, the button is a stop square inside an arc that shows this time. */
  elapsedMs?: SharedValue<number>;
};

/** The red record button. */
export function CaptureButton({ label, hint, onPress, onLongPress, elapsedMs }: Props): ReactNode {
  const palette = usePalette();
  const isRecording = elapsedMs !== undefined;
  const scale = useSharedValue(0.8);
  const morph = useSharedValue(0);
  useEffect(() => scale.set(withSpring(1)), [scale]);
  useEffect(
    () => morph.set(withTiming(isRecording ? 1 : 0, { duration: 180 })),
    [isRecording, morph],
  );

  const shapeStyle = useAnimatedStyle(() => {
    const size = interpolate(morph.get(), [0, 1], [SIZE, STOP_SIZE]);
    const borderRadius = interpolate(morph.get(), [0, 1], [SIZE / 2, STOP_SIZE / 4]);
    return { width: size, height: size, borderRadius, transform: [{ scale: scale.get() }] };
  });

  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      onLongPress={onLongPress}

      style={styles.button}
    >
      {elapsedMs && <ElapsedArc elapsedMs={elapsedMs} />}
      <Animated.View
        style={[
          styles.shape,
          { backgroundColor: palette.record },
          !isRecording && styles.shadow,
          shapeStyle,
        ]}
      >
        {!isRecording && (
          <Animated.View style={[styles.ring, { borderColor: palette.recordRing }]} />
        )}
      </Animated.View>
    </Touchable>
  );
}

function ElapsedArc({ elapsedMs }: { elapsedMs: SharedValue<number> }) {
  const palette = usePalette();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - elapsedMs.get() / MAX_RECORDING_MS),
  }));
  const circle = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: ARC_RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <Svg width={SIZE} height={SIZE} style={styles.arc}>
      <Circle {...circle} stroke={palette.cardFill} />
      <AnimatedCircle
        {...circle}
        stroke={palette.record}
        strokeDasharray={ARC_LENGTH}
        animatedProps={arcProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { alignItems: 'center', justifyContent: 'center' },
  shadow: { boxShadow: shadows.floating },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: STROKE_WIDTH,
    borderRadius: radius.pill,
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
