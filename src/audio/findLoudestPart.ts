import { MAX_CLIP_MS, MIN_CLIP_MS, TIME_STEP_MS } from '@/domain/limits';
import type { TimeRange } from '@/domain/types';

import { type Envelope, ENVELOPE_FRAME_MS, getPeaks } from './envelope';

// A click or a knock decays within this time, and the shortest calls last longer.
const SUSTAIN_FRAME_COUNT = 180 / ENVELOPE_FRAME_MS;
const PADDING_MS = 200;
const NOISE_FLOOR_QUANTILE = 0.2;
// A call lasts while it is 4 dB above the noise floor, and no more than 34 dB below its own level.
const MIN_RATIO_TO_NOISE_FLOOR = 1.6;
const MIN_RATIO_TO_CALL_LEVEL = 0.02;

/** `stepIndex` counts steps of `TIME_STEP_MS`. */
type Call = { stepIndex: number; level: number };

/** Finds the highest level that the envelope holds throughout `SUSTAIN_FRAME_COUNT` frames. */
function findSustainedCall(envelope: Envelope): Call {
  let level = 0;
  let middleIndex = 0;
  for (let startIndex = 0; startIndex + SUSTAIN_FRAME_COUNT <= envelope.length; startIndex++) {
    const endIndex = startIndex + SUSTAIN_FRAME_COUNT;
    let minimum = Infinity;
    for (let index = startIndex; index < endIndex && minimum > level; index++) {
      minimum = Math.min(minimum, envelope[index]);
    }
    if (minimum > level) {
      level = minimum;
      middleIndex = (startIndex + endIndex) / 2;
    }
  }
  return { stepIndex: Math.floor((middleIndex * ENVELOPE_FRAME_MS) / TIME_STEP_MS), level };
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

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Pads `range`, and fits it to the draft and to the limits of a clip while it keeps `anchorMs`. */
function toValidSelection(range: TimeRange, anchorMs: number, totalMs: number): TimeRange {
  const paddedStartMs = Math.max(0, range.startMs - PADDING_MS);
  const paddedEndMs = Math.min(totalMs, range.endMs + PADDING_MS);
  const durationMs = clamp(paddedEndMs - paddedStartMs, MIN_CLIP_MS, MAX_CLIP_MS);
  const startMs = clamp(anchorMs - MAX_CLIP_MS / 2, paddedStartMs, paddedEndMs - durationMs);
  const boundedStartMs = clamp(startMs, 0, totalMs - durationMs);
  return { startMs: boundedStartMs, endMs: boundedStartMs + durationMs };
}

/**
 * Selects the loudest sustained sound with a margin on each side, or the loudest moment when no
 * sound is sustained. `totalMs` is a multiple of `TIME_STEP_MS`, and at least `MIN_CLIP_MS`.
 */
export function findLoudestPart(envelope: Envelope, totalMs: number): TimeRange {
  const stepPeaks = getPeaks(envelope, { startMs: 0, endMs: totalMs }, totalMs / TIME_STEP_MS);
  const noiseFloor = estimateNoiseFloor(stepPeaks);
  const sustainedCall = findSustainedCall(envelope);
  const call = sustainedCall.level > noiseFloor ? sustainedCall : findHighestStep(stepPeaks);
  const callRange = findCallRange(stepPeaks, call, noiseFloor);
  return toValidSelection(callRange, call.stepIndex * TIME_STEP_MS, totalMs);
}
