import type { Entry, Timestamp } from '@/domain/types';

import {
  countByHour,
  countByWeek,
  findMajorityDayPart,
  getMedianDurationMs,
  type DayPart,
  type WeekCount,
} from './distributions';
import { filterByPeriod, type Period } from './periods';
import { getUsualScenes, type SceneCount } from './scenes';

export type MeaningReport = {
  /** The entries of the meaning within the period, newest first. */
  entries: Entry[];
  /** The cat's entries of any meaning within the period. */
  totalCount: number;
  medianDurationMs: number;
  hourCounts: number[];
  majorityDayPart: DayPart | undefined;
  usualScenes: SceneCount[];
  /** These two ignore the period. */
  weekCounts: WeekCount[];
  firstOccurredAt: Timestamp;
};

/** The figures of the meaning page, or null without entries. `catEntries` is newest first. */
export function getMeaningReport(
  catEntries: readonly Entry[],
  meaningId: string,
  period: Period,
  today: Date,
): MeaningReport | null {
  const hasMeaning = (entry: Entry) => entry.meaningId === meaningId;
  const periodEntries = filterByPeriod(catEntries, period, today);
  const entries = periodEntries.filter(hasMeaning);
  if (entries.length === 0) return null;

  const allTimeEntries = period === 'all' ? entries : catEntries.filter(hasMeaning);
  const hourCounts = countByHour(entries);
  return {
    entries,
    totalCount: periodEntries.length,
    medianDurationMs: getMedianDurationMs(entries),
    hourCounts,
    majorityDayPart: findMajorityDayPart(hourCounts),
    usualScenes: getUsualScenes(entries),
    weekCounts: countByWeek(allTimeEntries, today),
    firstOccurredAt: allTimeEntries[allTimeEntries.length - 1].occurredAt,
  };
}
