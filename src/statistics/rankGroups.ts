import { compareStrings } from '@/domain/entryOrder';
import type { Entry } from '@/domain/types';

export type DatedEntry = Pick<Entry, 'occurredAt' | 'createdAt'>;

type Group = DatedEntry & { key: string; entryCount: number };

/**
 * Groups `entries` by key. Orders the groups by count, then by their latest `occurredAt`, then by
 * their latest `createdAt`, all descending, and last by key.
 */
export function rankGroups<T extends DatedEntry>(
  entries: readonly T[],
  getKey: (entry: T) => string,
): Group[] {
  const groups = new Map<string, Group>();
  for (const entry of entries) {
    const key = getKey(entry);
    const { occurredAt, createdAt } = entry;
    const group = groups.get(key);
    if (group) {
      group.entryCount += 1;
      if (occurredAt > group.occurredAt) group.occurredAt = occurredAt;
      if (createdAt > group.createdAt) group.createdAt = createdAt;
    } else {
      groups.set(key, { key, entryCount: 1, occurredAt, createdAt });
    }
  }
  return Array.from(groups.values()).sort(
    (left, right) =>
      right.entryCount - left.entryCount ||
      compareStrings(right.occurredAt, left.occurredAt) ||
      compareStrings(right.createdAt, left.createdAt) ||
      compareStrings(left.key, right.key),
  );
}
