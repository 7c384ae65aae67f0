import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIME_STEP_MS } from '@/domain/limits';

/** `timeMs` as React state, floored to 100 ms, so that text follows it without a render per frame. */
export function useSteppedTime(timeMs: SharedValue<number>): number {
  const [steppedMs, setSteppedMs] = useState(0);
  useAnimatedReaction(
    () => Math.floor(timeMs.get() / TIME_STEP_MS) * TIME_STEP_MS,
    (currentMs, previousMs) => {
      if (currentMs !== previousMs) scheduleOnRN(setSteppedMs, currentMs);
    },
  );
  return steppedMs;
}
