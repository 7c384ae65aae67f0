import { startOfDay } from 'date-fns/startOfDay';

import type { Entry } from '@/domain/types';

/**
 * For each entry, the index of its local day among the days that have entries. `entries` is newest
 * first, so one `Date` per day is enough.
 */
export function getDayIndexes(entries: readonly Pick<Entry, 'occurredAt'>[]): number[] {
  let dayIndex = -1;
  let dayStart: string | null = null;
  return entries.map(({ occurredAt }) => {
    if (dayStart === null || occurredAt < dayStart) {
      dayIndex += 1;
      dayStart = startOfDay(new Date(occurredAt)).toISOString();
    }
    return dayIndex;
  });
}
