import {
  MIN_ENTRY_COUNT,
  rankMeanings,
  type RankableEntry,
  type RankedMeaning,
} from './rankMeanings';

export const TOP_ROW_COUNT = 3;

export function isTied(row: RankedMeaning, ranking: readonly RankedMeaning[]): boolean {
  return ranking.some(
    (other) => other.meaningId !== row.meaningId && other.entryCount === row.entryCount,
  );
}

/** The rows below the top rows that have the same count as the last top row. */
export function getHiddenTies(ranking: readonly RankedMeaning[]): RankedMeaning[] {
  return ranking
    .slice(TOP_ROW_COUNT)
    .filter((row) => row.entryCount === ranking[TOP_ROW_COUNT - 1].entryCount);
}

/** The meanings that share the highest count. Empty below `MIN_ENTRY_COUNT` entries. */
export function getTopMeaningIds(entries: readonly RankableEntry[]): string[] {
  if (entries.length < MIN_ENTRY_COUNT) return [];
  const ranking = rankMeanings(entries);
  return ranking
    .filter((row) => row.entryCount === ranking[0].entryCount)
    .map((row) => row.meaningId);
}
