import { MAX_CLIP_MS, MIN_CLIP_MS, TIME_STEP_MS } from './limits';
import type { TimeRange } from './types';

// The functions marked 'worklet' also run on the UI thread, during a drag.

export type SelectionEdge = 'start' | 'end';

const MIN_VISIBLE_MS = 2000;
const VISIBLE_TO_SELECTED_RATIO = 1.7;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getLengthMs(range: TimeRange): number {
  'worklet';
  return range.endMs - range.startMs;
}

export function getEdgeMs(range: TimeRange, edge: SelectionEdge): number {
  'worklet';
  return edge === 'start' ? range.startMs : range.endMs;
}

function snapToGrid(timeMs: number): number {
  'worklet';
  return Math.round(timeMs / TIME_STEP_MS) * TIME_STEP_MS;
}

/** Moves one edge to the grid point nearest `timeMs`. The edges stay one step apart. */
export function moveEdge(
  selection: TimeRange,
  edge: SelectionEdge,
  timeMs: number,
  totalMs: number,
): TimeRange {
  'worklet';
  const { startMs, endMs } = selection;
  return edge === 'start'
    ? { startMs: clampValue(snapToGrid(timeMs), 0, endMs - TIME_STEP_MS), endMs }
    : { startMs, endMs: clampValue(snapToGrid(timeMs), startMs + TIME_STEP_MS, totalMs) };
}

/** Moves `range` to start at the grid point nearest `startMs`, within the draft. */
export function moveRange(range: TimeRange, startMs: number, totalMs: number): TimeRange {
  'worklet';
  const lengthMs = getLengthMs(range);
  const clampedStartMs = clampValue(snapToGrid(startMs), 0, totalMs - lengthMs);
  return { startMs: clampedStartMs, endMs: clampedStartMs + lengthMs };
}

export function centerRange(range: TimeRange, centerMs: number, totalMs: number): TimeRange {
  'worklet';
  return moveRange(range, centerMs - getLengthMs(range) / 2, totalMs);
}

export function getInitialSelection(totalMs: number): TimeRange {
  return { startMs: 0, endMs: Math.min(totalMs, MAX_CLIP_MS) };
}

/** The part of the draft that the waveform shows: `selection` with a margin on each side. */
export function getZoomedRange(selection: TimeRange, totalMs: number): TimeRange {
  const paddedMs = snapToGrid(getLengthMs(selection) * VISIBLE_TO_SELECTED_RATIO);
  const lengthMs = Math.min(Math.max(paddedMs, MIN_VISIBLE_MS), totalMs);
  const centerMs = (selection.startMs + selection.endMs) / 2;
  return centerRange({ startMs: 0, endMs: lengthMs }, centerMs, totalMs);
}

/** The message to show for a selection that cannot be saved, or null. */
export function validateSelection(selection: TimeRange): string | null {
  const lengthMs = getLengthMs(selection);
  if (lengthMs < MIN_CLIP_MS) return `Select at least ${MIN_CLIP_MS / 1000} s.`;
  if (lengthMs > MAX_CLIP_MS) return `Select ${MAX_CLIP_MS / 1000} s or less.`;
  return null;
}
