import { MAX_CLIP_MS, MIN_CLIP_MS, TIME_STEP_MS } from '@/domain/limits';
import type { TimeRange } from '@/domain/types';

import { type Envelope, ENVELOPE_FRAME_MS, getPeaks } from './envelope';

// Longer than a click, and shorter than a meow.
const SUSTAIN_FRAME_COUNT = 150 / ENVELOPE_FRAME_MS;
const PADDING_MS = 200;
const NOISE_FLOOR_QUANTILE = 0.2;
// A call lasts while it is 4 dB above the noise floor, and no more than 34 dB below its own level.
const MIN_RATIO_TO_NOISE_FLOOR = 1.6;
const MIN_RATIO_TO_CALL_LEVEL = 0.02;

/** `stepIndex` counts steps of `TIME_STEP_MS`. */
type Call = { stepIndex: number; level: number };

/** Finds the best window of `SUSTAIN_FRAME_COUNT` frames that stays above `noiseFloor`. */
function findSustainedCall(envelope: Envelope, noiseFloor: number): Call | null {
  let call: Call | null = null;
  let bestScore = 0;
  for (let startIndex = 0; startIndex + SUSTAIN_FRAME_COUNT <= envelope.length; startIndex++) {
    const endIndex = startIndex + SUSTAIN_FRAME_COUNT;
    // A score never exceeds `min`, so most windows are rejected at their first frame.
    const lowerBound = Math.max(noiseFloor, bestScore);
    let min = Infinity;
    let max = 0;
    for (let index = startIndex; index < endIndex && min > lowerBound; index++) {
      min = Math.min(min, envelope[index]);
      max = Math.max(max, envelope[index]);
    }
    // The reverberation of a knock can be louder than a call, but its `min / max` is small.
    const score = min * (min / max);
    if (min > lowerBound && score > bestScore) {
      const middleMs = ((startIndex + endIndex) / 2) * ENVELOPE_FRAME_MS;
      call = { stepIndex: Math.floor(middleMs / TIME_STEP_MS), level: min };
      bestScore = score;
    }
  }
  return call;
}

function findHighestStep(stepPeaks: readonly number[]): Call {
  const level = stepPeaks.reduce((max, peak) => Math.max(max, peak), 0);
  return { stepIndex: stepPeaks.indexOf(level), level };
}

function estimateNoiseFloor(stepPeaks: readonly number[]): number {
  const sortedPeaks = Float32Array.from(stepPeaks).sort();
  return sortedPeaks[Math.floor(sortedPeaks.length * NOISE_FLOOR_QUANTILE)];
}

function findCallRange(stepPeaks: readonly number[], call: Call, noiseFloor: number): TimeRange {
  const threshold = Math.max(
    // The geometric mean keeps the threshold below a call that is barely above the noise.
    Math.min(noiseFloor * MIN_RATIO_TO_NOISE_FLOOR, Math.sqrt(noiseFloor * call.level)),
    call.level * MIN_RATIO_TO_CALL_LEVEL,
  );
  let startIndex = call.stepIndex;
  let endIndex = call.stepIndex + 1;
  while (startIndex > 0 && stepPeaks[startIndex - 1] > threshold) startIndex--;
  while (endIndex < stepPeaks.length && stepPeaks[endIndex] > threshold) endIndex++;
  return { startMs: startIndex * TIME_STEP_MS, endMs: endIndex * TIME_STEP_MS };
}

/** Unlike `clampValue`, it returns `min` when `min` exceeds `max`. */
function clampPreferringMin(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Pads `range`, and fits it to the draft and to the limits of a clip while it keeps `anchorMs`. */
function toValidSelection(range: TimeRange, anchorMs: number, totalMs: number): TimeRange {
  const paddedStartMs = Math.max(0, range.startMs - PADDING_MS);
  const paddedEndMs = Math.min(totalMs, range.endMs + PADDING_MS);
  const durationMs = clampPreferringMin(paddedEndMs - paddedStartMs, MIN_CLIP_MS, MAX_CLIP_MS);
  const startMs = clampPreferringMin(
    anchorMs - MAX_CLIP_MS / 2,
    paddedStartMs,
    paddedEndMs - durationMs,
  );
  const boundedStartMs = clampPreferringMin(startMs, 0, totalMs - durationMs);
  return { startMs: boundedStartMs, endMs: boundedStartMs + durationMs };
}

/**
 * Selects the loudest sustained sound with a margin on each side, or the loudest moment when no
 * sound is sustained. `totalMs` is a multiple of `TIME_STEP_MS`, and at least `MIN_CLIP_MS`.
 */
export function findLoudestPart(envelope: Envelope, totalMs: number): TimeRange {
  const stepPeaks = getPeaks(envelope, { startMs: 0, endMs: totalMs }, totalMs / TIME_STEP_MS);
  const noiseFloor = estimateNoiseFloor(stepPeaks);
  const call = findSustainedCall(envelope, noiseFloor) ?? findHighestStep(stepPeaks);
  const callRange = findCallRange(stepPeaks, call, noiseFloor);
  return toValidSelection(callRange, call.stepIndex * TIME_STEP_MS, totalMs);
}
