import type { Entry } from './types';

type OrderedEntry = Pick<Entry, 'id' | 'occurredAt' | 'createdAt'>;

/** Code unit order. Unlike `localeCompare`, it is fast on Hermes and the same in every locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Timeline order: `occurredAt`, then `createdAt`, newest first; then `id`. */
export function compareEntries(left: OrderedEntry, right: OrderedEntry): number {
  return (
    compareStrings(right.occurredAt, left.occurredAt) ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(left.id, right.id)
  );
}
