import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';

import { spacing } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

export const HIGHLIGHT_DURATION_MS = 3500;
const FADE_DURATION_MS = 500;

/** Tints the row that was just saved, then fades. */
export function RowHighlight(): ReactNode {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(0, { duration: FADE_DURATION_MS });
    // Reduced motion would skip the delay, and with it the highlight.
    opacity.set(withDelay(HIGHLIGHT_DURATION_MS - FADE_DURATION_MS, fade, ReduceMotion.Never));
  }, [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      testID="row-highlight"
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: getTint(palette.accent),
          borderLeftColor: palette.accent,
          borderLeftWidth: spacing.xs,
        },
        opacityStyle,
      ]}
    />
  );
}
