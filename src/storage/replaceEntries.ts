import { compareEntries } from '@/domain/entryOrder';
import type { Entry } from '@/domain/types';

/** Binary search for the index of the first entry that is not before `entry`. */
function findSortedIndex(sortedEntries: readonly Entry[], entry: Entry): number {
  let low = 0;
  let high = sortedEntries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareEntries(sortedEntries[middle], entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns `sortedEntries` without `removedEntries` and with `addedEntries`, in timeline order. It
 * copies the unchanged entries in slices, because visiting each one is slow on Hermes.
 */
export function replaceEntries(
  sortedEntries: readonly Entry[],
  removedEntries: readonly Entry[],
  addedEntries: readonly Entry[],
): Entry[] {
  const changes = [
    ...addedEntries.map((entry) => ({ entry, isAdded: true })),
    ...removedEntries.map((entry) => ({ entry, isAdded: false })),
  ].sort((left, right) => compareEntries(left.entry, right.entry));

  const slices: Entry[][] = [];
  let startIndex = 0;
  for (const { entry, isAdded } of changes) {
    const index = findSortedIndex(sortedEntries, entry);
    slices.push(sortedEntries.slice(startIndex, index));
    if (isAdded) slices.push([entry]);
    // An edited entry and its old record can have the same index, and come in either order.
    startIndex = Math.max(startIndex, isAdded ? index : index + 1);
  }
  return [...slices, sortedEntries.slice(startIndex)].flat();
}
