import { clampValue } from '@/domain/selection';

const MAX_LEVEL_COUNT = 160;
/** The level that draws the smallest bar; about that of a quiet room. */
const FLOOR_DB = -55;

/** Adds a meter reading to the recent bar heights, which are from 0 to 1. */
export function appendLevel(levels: readonly number[], levelDb: number): number[] {
  const height = clampValue(1 - levelDb / FLOOR_DB, 0, 1) ** 2;
  return [...levels.slice(1 - MAX_LEVEL_COUNT), height];
}
