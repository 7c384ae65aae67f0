import type { Entry } from '@/domain/types';

import { filterByInterval, getDayStart } from './periods';
import { MIN_ENTRY_COUNT } from './rankMeanings';

type TimedEntry = Pick<Entry, 'occurredAt'>;

const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const HOURS_PER_DAY_PART = 6;
export const WEEK_COUNT = 12;

export type WeekCount = { start: Date; entryCount: number };

const sumValues = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** 24 counts, indexed by local hour. */
export function countByHour(entries: readonly TimedEntry[]): number[] {
  const hourCounts = new Array<number>(24).fill(0);
  for (const entry of entries) hourCounts[new Date(entry.occurredAt).getHours()] += 1;
  return hourCounts;
}

/** The part of the day with more than half of the entries, from `MIN_ENTRY_COUNT` entries. */
export function findMajorityDayPart(hourCounts: readonly number[]): DayPart | undefined {
  const totalCount = sumValues(hourCounts);
  if (totalCount < MIN_ENTRY_COUNT) return undefined;
  return DAY_PARTS.find((_, index) => {
    const firstHour = index * HOURS_PER_DAY_PART;
    return sumValues(hourCounts.slice(firstHour, firstHour + HOURS_PER_DAY_PART)) > totalCount / 2;
  });
}

/** Counts per 7 local days, oldest first. The last week ends with `today`. */
export function countByWeek(entries: readonly TimedEntry[], today: Date): WeekCount[] {
  const getWeekStart = (index: number) => getDayStart(today, 1 - 7 * (WEEK_COUNT - index));
  const recentEntries = filterByInterval(entries, getWeekStart(0), getWeekStart(WEEK_COUNT));
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const start = getWeekStart(index);
    const weekEntries = filterByInterval(recentEntries, start, getWeekStart(index + 1));
    return { start, entryCount: weekEntries.length };
  });
}

/** The median, rounded half up to 100 ms. `entries` must not be empty. */
export function getMedianDurationMs(entries: readonly Pick<Entry, 'durationMs'>[]): number {
  const durations = entries.map((entry) => entry.durationMs).sort((left, right) => left - right);
  const middleIndex = (durations.length - 1) / 2;
  const medianMs = (durations[Math.floor(middleIndex)] + durations[Math.ceil(middleIndex)]) / 2;
  return Math.round(medianMs / 100) * 100;
}
