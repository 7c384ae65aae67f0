import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { clampValue, getLengthMs, moveRange } from '@/domain/selection';
import { radius } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { getTrackX, HANDLE_WIDTH, TRACK_INSET } from './trackGeometry';
import { useRangeDrag } from './useRangeDrag';
import type { TrimRanges } from './useTrimRanges';

type Props = { ranges: TrimRanges; trackWidth: number };

/** The yellow frame, which a drag moves, and the dimming on each side of it. */
export function SelectionFrame({ ranges, trackWidth }: Props): ReactNode {
  const palette = usePalette();
  const {
    totalMs,
    visibleRange,
    sharedSelection,
    sharedVisibleRange,
    reportSelection,
    applySelection,
  } = ranges;

  const drag = useRangeDrag({
    testId: 'selection-drag',
    range: sharedSelection,
    getRange: (origin, deltaX) => {
      'worklet';
      return moveRange(
        origin,
        origin.startMs + (deltaX / trackWidth) * getLengthMs(visibleRange),
        totalMs,
      );
    },
    onChange: reportSelection,
    onRelease: applySelection,
  });

  // The bounds keep the views small when the selection is far outside the visible range.
  const edges = useDerivedValue(() => {
    const { startMs, endMs } = sharedSelection.get();
    const [left, right] = [startMs, endMs].map((timeMs) => {
      const x = getTrackX(timeMs, sharedVisibleRange.get(), trackWidth);
      return TRACK_INSET + clampValue(x, -trackWidth, 2 * trackWidth);
    });
    return { left, right };
  });
  const leadingStyle = useAnimatedStyle(() => ({ width: Math.max(edges.get().left, 0) }));
  const trailingStyle = useAnimatedStyle(() => ({ left: edges.get().right }));
  const frameStyle = useAnimatedStyle(() => ({
    left: edges.get().left - HANDLE_WIDTH,
    width: edges.get().right - edges.get().left + 2 * HANDLE_WIDTH,
  }));

  const dimColor = { backgroundColor: palette.cardInset };
  return (
    <>
      <Animated.View style={[styles.dim, styles.leadingDim, dimColor, leadingStyle]} />
      <Animated.View style={[styles.dim, styles.trailingDim, dimColor, trailingStyle]} />
      <GestureDetector gesture={drag}>
        <Animated.View style={[styles.outline, { borderColor: palette.trimOutline }, frameStyle]}>
          <View
            style={[
              styles.frame,
              { borderColor: palette.trimFrame, backgroundColor: getTint(palette.trimFrame) },
            ]}
          />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  dim: { position: 'absolute', top: 0, bottom: 0, opacity: 0.55 },
  leadingDim: { left: 0 },
  trailingDim: { right: 0 },
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: radius.inset,
    overflow: 'hidden',
  },
  frame: {
    flex: 1,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderLeftWidth: HANDLE_WIDTH - 1,
    borderRightWidth: HANDLE_WIDTH - 1,
  },
});
