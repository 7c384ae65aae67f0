import { compareEntries } from '@/domain/entryOrder';
import type { Entry } from '@/domain/types';

/** Merges `addedEntries` into `sortedEntries`, in timeline order, without sorting the latter again. */
export function mergeEntries(
  sortedEntries: readonly Entry[],
  addedEntries: readonly Entry[],
): Entry[] {
  const merged: Entry[] = [];
  let index = 0;
  for (const entry of [...addedEntries].sort(compareEntries)) {
    while (index < sortedEntries.length && compareEntries(sortedEntries[index], entry) < 0) {
      merged.push(sortedEntries[index++]);
    }
    merged.push(entry);
  }
  return merged.concat(sortedEntries.slice(index));
}
