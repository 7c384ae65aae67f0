import type { TimeRange } from '@/domain/types';

export const ENVELOPE_FRAME_MS = 10;

/** The peak amplitude, over all channels, of each `ENVELOPE_FRAME_MS` of audio. */
export type Envelope = Float32Array;

/**
 * Divides `range` into `peakCount` buckets and returns the maximum of each. A bucket narrower than
 * a frame takes the frame in which it starts. Time outside the envelope is silent.
 */
export function getPeaks(envelope: Envelope, range: TimeRange, peakCount: number): number[] {
  const getFrameIndex = (bucketIndex: number) => {
    const timeMs = range.startMs + ((range.endMs - range.startMs) * bucketIndex) / peakCount;
    return Math.floor(timeMs / ENVELOPE_FRAME_MS);
  };
  return Array.from({ length: peakCount }, (_, bucketIndex) => {
    const startIndex = getFrameIndex(bucketIndex);
    const endIndex = Math.max(startIndex + 1, getFrameIndex(bucketIndex + 1));
    let peak = 0;
    for (let index = startIndex; index < endIndex; index++) {
      if (envelope[index] > peak) peak = envelope[index];
    }
    return peak;
  });
}

/** Scales `peaks` so that the largest is 1, and rounds them to two decimals. Silence stays 0. */
export function normalizePeaks(peaks: readonly number[]): number[] {
  const maxPeak = peaks.reduce((max, peak) => Math.max(max, peak), 0);
  return peaks.map((peak) => (maxPeak === 0 ? 0 : Math.round((peak / maxPeak) * 100) / 100));
}
