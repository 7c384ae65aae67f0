import type { Entry } from '@/domain/types';

import { rankGroups } from './rankGroups';

export type RankableEntry = Pick<Entry, 'meaningId' | 'occurredAt' | 'createdAt'>;

export type RankedMeaning = { meaningId: string; entryCount: number; percentage: number };

/** With fewer entries, the app shows counts but draws no conclusion from them. */
export const MIN_ENTRY_COUNT = 3;

/** Every meaning that occurs in `entries`, in display order. */
export function rankMeanings(entries: readonly RankableEntry[]): RankedMeaning[] {
  return rankGroups(entries, (entry) => entry.meaningId).map(({ key, entryCount }) => ({
    meaningId: key,
    entryCount,
    // Multiplying first keeps an exact half exact: 23 / 40 * 100 is 57.49999999999999.
    percentage: Math.round((entryCount * 100) / entries.length),
  }));
}
