import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TIME_STEP_MS } from '@/domain/limits';
import {
  clampValue,
  getEdgeMs,
  getLengthMs,
  moveEdge,
  type SelectionEdge,
} from '@/domain/selection';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { getAdjustableProps } from '@/utils/adjustable';
import { formatDuration } from '@/utils/format';

import { getTrackX, HANDLE_WIDTH, TRACK_INSET } from './trackGeometry';
import { useRangeDrag } from './useRangeDrag';
import type { TrimRanges } from './useTrimRanges';

/** How far the touch area reaches into the selection. The rest of it extends outward. */
const INNER_REACH = TOUCH_TARGET - TRACK_INSET;

type Props = { edge: SelectionEdge; ranges: TrimRanges; trackWidth: number };

/** The touch area and the grip of one end of the selection frame. */
export function TrimHandle({ edge, ranges, trackWidth }: Props): ReactNode {
  const palette = usePalette();
  const {
    totalMs,
    selection,
    visibleRange,
    sharedSelection,
    sharedVisibleRange,
    reportSelection,
    applySelection,
  } = ranges;
  const edgeMs = getEdgeMs(selection, edge);
  const isStart = edge === 'start';

  const drag = useRangeDrag({
    testId: `${edge}-handle-drag`,
    range: sharedSelection,
    getRange: (origin, deltaX) => {
      'worklet';
      const timeMs = getEdgeMs(origin, edge) + (deltaX / trackWidth) * getLengthMs(visibleRange);
      return moveEdge(
        origin,
        edge,
        clampValue(timeMs, visibleRange.startMs, visibleRange.endMs),
        totalMs,
      );
    },
    onChange: reportSelection,
    onRelease: applySelection,
  });

  const position = useAnimatedStyle(() => {
    const x = getTrackX(
      getEdgeMs(sharedSelection.get(), edge),
      sharedVisibleRange.get(),
      trackWidth,
    );
    return { left: isStart ? x : x + TRACK_INSET - INNER_REACH };
  });

  const adjustableProps = getAdjustableProps(
    isStart ? 'Start handle' : 'End handle',
    formatDuration(edgeMs),
    (direction) =>
      applySelection(moveEdge(selection, edge, edgeMs + direction * TIME_STEP_MS, totalMs)),
  );

  return (
    <GestureDetector gesture={drag}>
      <Animated.View {...adjustableProps} style={[styles.touchArea, position]}>
        <View
          style={[
            styles.grip,
            isStart ? styles.startGrip : styles.endGrip,
            { backgroundColor: palette.trimGrip },
          ]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const GRIP_WIDTH = 3;
const GRIP_MARGIN = INNER_REACH + (HANDLE_WIDTH - GRIP_WIDTH) / 2;

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH_TARGET,
    justifyContent: 'center',
  },
  grip: { width: GRIP_WIDTH, height: 28, borderRadius: radius.pill },
  startGrip: { alignSelf: 'flex-end', marginRight: GRIP_MARGIN },
  endGrip: { marginLeft: GRIP_MARGIN },
});
