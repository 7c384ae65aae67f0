import { AppError } from '@/domain/AppError';

import type { TaskOptions } from './types';

const TIME_SLICE_MS = 16;
// Each report renders a screen, on the thread that also does the work.
const MIN_PROGRESS_STEP = 0.02;

export function throwIfCancelled({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new AppError('cancelled', 'signal was aborted');
}

/** Options for a step whose progress covers `startFraction` to `endFraction` of the task. */
export function getStepOptions(
  { signal, onProgress }: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}

/**
 * Returns a function for a loop to await in each iteration. File reads are synchronous, so without
 * its timer the loop would run as one chain of microtasks, and block rendering and "Cancel".
 */
export function createCheckpoint(options: TaskOptions): (fraction: number) => Promise<void> {
  let sliceStartTime = Date.now();
  let reportedFraction = -Infinity;
  return async (fraction) => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      if (fraction - reportedFraction >= MIN_PROGRESS_STEP) {
        reportedFraction = fraction;
        options.onProgress?.(fraction);
      }
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    throwIfCancelled(options);
  };
}
