import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TimeRange } from '@/domain/types';

const REPORT_INTERVAL_MS = 100;
const ACTIVATION_DISTANCE = 2;

type Options = {
  testId: string;
  range: SharedValue<TimeRange>;
  /** A worklet. `origin` is `range` at the start of the drag, and `deltaX` is in points. */
  getRange: (origin: TimeRange, deltaX: number) => TimeRange;
  onChange: (range: TimeRange) => void;
  onRelease: (range: TimeRange) => void;
};

/** Returns true, and restarts the interval, when the previous report is old enough. */
function claimReport(reportTime: SharedValue<number>): boolean {
  'worklet';
  if (Date.now() - reportTime.get() < REPORT_INTERVAL_MS) return false;
  reportTime.set(Date.now());
  return true;
}

/** A horizontal drag that changes `range` on the UI thread, and throttles its calls to React. */
export function useRangeDrag({
  testId,
  range,
  getRange,
  onChange,
  onRelease,
}: Options): PanGesture {
  const origin = useSharedValue({ range: { startMs: 0, endMs: 0 }, x: 0 });
  const reportTime = useSharedValue(0);

  return Gesture.Pan()
    .withTestId(testId)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin((event) => {
      // `translationX` leaves out the distance before activation, so the handle would lag by it.
      origin.set({ range: range.get(), x: event.absoluteX });
    })
    .onUpdate((event) => {
      const nextRange = getRange(origin.get().range, event.absoluteX - origin.get().x);
      if (nextRange.startMs === range.get().startMs && nextRange.endMs === range.get().endMs)
        return;
      range.set(nextRange);
      if (claimReport(reportTime)) scheduleOnRN(onChange, nextRange);
    })
    .onEnd(() => {
      scheduleOnRN(onRelease, range.get());
    });
}
