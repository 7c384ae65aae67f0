import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const DOT_SIZE = 6;

/** A vertical line at `x`, as tall as its parent. */
export function Playhead({ x }: { x: DerivedValue<number> }): ReactNode {
  const backgroundColor = usePalette().accent;
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  return (
    <Animated.View style={[styles.playhead, position]}>
      <View style={[styles.dot, { backgroundColor }]} />
      <View style={[styles.line, { backgroundColor }]} />
      <View style={[styles.dot, { backgroundColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    bottom: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  line: { flex: 1, width: 2, marginVertical: -1 },
});
