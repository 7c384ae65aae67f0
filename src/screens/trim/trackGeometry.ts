import { clampValue, getLengthMs } from '@/domain/selection';
import type { TimeRange } from '@/domain/types';
import { spacing } from '@/theme/metrics';

export const HANDLE_WIDTH = 18;

/**
 * From the edge of the editor to the track that the visible range spans. With the gutter, it keeps
 * a handle out of the zone in which Android starts its back gesture.
 */
export const TRACK_INSET = HANDLE_WIDTH + spacing.lg;

/** The waveform takes the height that the screen's other controls leave. */
export function getWaveformHeight(windowHeight: number): number {
  return clampValue(Math.round((windowHeight - 400) / 2), 96, 260);
}

export function getTrackX(timeMs: number, visibleRange: TimeRange, trackWidth: number): number {
  'worklet';
  return ((timeMs - visibleRange.startMs) / getLengthMs(visibleRange)) * trackWidth;
}

export function getTrackTimeMs(x: number, visibleRange: TimeRange, trackWidth: number): number {
  'worklet';
  return visibleRange.startMs + (x / trackWidth) * getLengthMs(visibleRange);
}

const TICK_INTERVALS_MS = [
  1000, 2000, 5000, 10_000, 15_000, 30_000, 60_000, 120_000, 300_000, 600_000, 1_200_000,
];
const MAX_TICK_COUNT = 6;

/** Round times within `visibleRange`, for the ruler. */
export function getTickTimes(visibleRange: TimeRange): number[] {
  const lengthMs = getLengthMs(visibleRange);
  const intervalMs = TICK_INTERVALS_MS.find((interval) => lengthMs / interval < MAX_TICK_COUNT)!;
  const firstIndex = Math.ceil(visibleRange.startMs / intervalMs);
  const tickCount = Math.floor(visibleRange.endMs / intervalMs) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * intervalMs);
}
