import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

type Props = { fraction: number; color: string; trackColor?: string };

/** A horizontal bar that grows to `fraction` of its track. */
export function ProgressBar({ fraction, color, trackColor }: Props): ReactNode {
  const palette = usePalette();
  const shownFraction = useSharedValue(0);
  useEffect(() => shownFraction.set(withTiming(fraction)), [fraction, shownFraction]);
  const barStyle = useAnimatedStyle(() => ({ width: `${shownFraction.get() * 100}%` }));

  return (
    <View style={[styles.bar, { backgroundColor: trackColor ?? palette.pageFill }]}>
      <Animated.View style={[styles.bar, { backgroundColor: color }, barStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.bar, overflow: 'hidden' },
});
