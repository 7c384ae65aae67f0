import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { CaptureButton } from '@/components/CaptureButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** The record button, above a fade that separates it from the list. */
export function FloatingCaptureButton(): ReactNode {
  const palette = usePalette();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.page} stopOpacity={0} />
              <Stop offset="0.8" stopColor={palette.page} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#fade)" />
        </Svg>
      </View>
      <CaptureButton
        label="New meow"
        hint="Hold to start recording at once"
        onPress={() => router.navigate('/capture')}
        onLongPress={() => router.navigate('/capture?start=now')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xl,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
