import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Envelope } from '@/audio/envelope';
import { centerRange, getLengthMs, moveRange } from '@/domain/selection';
import type { TimeRange } from '@/domain/types';
import { radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { getAdjustableProps } from '@/utils/adjustable';
import { formatDuration } from '@/utils/format';

import { EnvelopeBars } from './EnvelopeBars';
import { useRangeDrag } from './useRangeDrag';
import type { TrimRanges } from './useTrimRanges';

const PADDING = spacing.md;
const FRAME_MARGIN = 5;

type Props = { envelope: Envelope; ranges: TrimRanges; width: number };

/** The whole draft, with a frame that shows and moves the visible range. */
export function Overview({ envelope, ranges, width }: Props): ReactNode {
  const palette = usePalette();
  const {
    totalMs,
    selection,
    sharedSelection,
    sharedVisibleRange,
    reportVisibleRange,
    applySelection,
  } = ranges;
  const barsWidth = width - 2 * PADDING;
  const msPerPoint = totalMs / barsWidth;

  const drag = useRangeDrag({
    testId: 'overview-drag',
    range: sharedVisibleRange,
    getRange: (origin, deltaX) => {
      'worklet';
      return moveRange(origin, origin.startMs + deltaX * msPerPoint, totalMs);
    },
    onChange: reportVisibleRange,
    onRelease: reportVisibleRange,
  });

  const tap = Gesture.Tap()
    .withTestId('overview-tap')
    .onEnd((event) => {
      const range = centerRange(
        sharedVisibleRange.get(),
        (event.x - PADDING) * msPerPoint,
        totalMs,
      );
      sharedVisibleRange.set(range);
      scheduleOnRN(reportVisibleRange, range);
    });

  // A screen reader user has no use for the visible range, so adjusting moves the selection.
  const adjustableProps = getAdjustableProps(
    'Position of the selection',
    formatDuration(selection.startMs),
    (direction) =>
      applySelection(
        moveRange(selection, selection.startMs + direction * getLengthMs(selection), totalMs),
      ),
  );

  const selectionStyle = useRangeStyle(sharedSelection, msPerPoint, 1);
  const frameStyle = useRangeStyle(sharedVisibleRange, msPerPoint, FRAME_MARGIN);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View {...adjustableProps} style={[styles.strip, { backgroundColor: palette.cardInset }]}>
        <Animated.View
          style={[styles.selection, { backgroundColor: palette.trimFrame }, selectionStyle]}
        />
        <View>
          <EnvelopeBars
            envelope={envelope}
            startMs={0}
            endMs={totalMs}
            width={barsWidth}
            height={26}
            color={palette.secondaryText}
          />
        </View>
        <Animated.View style={[styles.frame, { borderColor: palette.text }, frameStyle]} />
      </View>
    </GestureDetector>
  );
}

function useRangeStyle(range: SharedValue<TimeRange>, msPerPoint: number, margin: number) {
  return useAnimatedStyle(() => ({
    left: PADDING + range.get().startMs / msPerPoint - margin,
    width: getLengthMs(range.get()) / msPerPoint + 2 * margin,
  }));
}

const styles = StyleSheet.create({
  strip: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: PADDING,
    borderRadius: radius.inset,
  },
  selection: { position: 'absolute', top: 6, bottom: 6, opacity: 0.2, borderRadius: radius.bar },
  frame: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    borderWidth: 2,
    borderRadius: radius.inset - 2,
  },
});
