import type { Cat } from './types';

/** The `sortOrder` of the next cat that is added. */
export function getNextSortOrder(cats: readonly Cat[]): number {
  return Math.max(-1, ...cats.map((cat) => cat.sortOrder)) + 1;
}
