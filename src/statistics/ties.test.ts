import { rankMeanings } from './rankMeanings';
import { getHiddenTies, getTopMeaningIds, isTied } from './ties';
import { createEntry } from '../../tests/support/records';

/** The entries share their timestamps, so equal counts are ordered by `meaningId`. */
function createEntries(entryCounts: Record<string, number>) {
  return Object.entries(entryCounts).flatMap(([meaningId, length]) =>
    Array.from({ length }, () => createEntry({ meaningId })),
  );
}

describe('isTied', () => {
  function getTiedIds(entryCounts: Record<string, number>) {
    const ranking = rankMeanings(createEntries(entryCounts));
    return ranking.filter((row) => isTied(row, ranking)).map((row) => row.meaningId);
  }

  test('tags no row when all counts differ', () => {
    expect(getTiedIds({ a: 3, b: 2, c: 1 })).toEqual([]);
  });

  test('tags each row whose count equals that of another meaning', () => {
    expect(getTiedIds({ a: 3, b: 2, c: 2 })).toEqual(['b', 'c']);
  });

  test('tags the third row when it ties only with a hidden row', () => {
    expect(getTiedIds({ a: 4, b: 3, c: 2, d: 2 })).toEqual(['c', 'd']);
  });

  test('compares counts, not rounded percentages', () => {
    expect(getTiedIds({ a: 101, b: 100 })).toEqual([]);
  });
});

describe('getHiddenTies', () => {
  const getHiddenIds = (entryCounts: Record<string, number>) =>
    getHiddenTies(rankMeanings(createEntries(entryCounts))).map((row) => row.meaningId);

  test('names the hidden meanings that tie with the third row', () => {
    expect(getHiddenIds({ a: 5, b: 3, c: 2, d: 2, e: 2, f: 1 })).toEqual(['d', 'e']);
  });

  test('ignores a tie that is only among hidden rows', () => {
    expect(getHiddenIds({ a: 4, b: 3, c: 2, d: 1, e: 1 })).toEqual([]);
  });

  test('ignores a tie that is only among the top three rows', () => {
    expect(getHiddenIds({ a: 2, b: 2, c: 2, d: 1 })).toEqual([]);
  });

  test('is empty with fewer than three rows', () => {
    expect(getHiddenIds({ a: 2, b: 2 })).toEqual([]);
  });
});

describe('getTopMeaningIds', () => {
  test('names no meaning with exactly 2 entries', () => {
    expect(getTopMeaningIds(createEntries({ hungry: 2 }))).toEqual([]);
  });

  test('names the top meaning with exactly 3 entries', () => {
    expect(getTopMeaningIds(createEntries({ angry: 1, hungry: 2 }))).toEqual(['hungry']);
  });

  test('names tied meanings most recent first', () => {
    const latestEntry = createEntry({
      meaningId: 'sleepy',
      occurredAt: '2026-01-01T00:00:00.000Z',
    });
    const entries = [...createEntries({ angry: 1, hungry: 2, sleepy: 1 }), latestEntry];

    expect(getTopMeaningIds(entries)).toEqual(['sleepy', 'hungry']);
  });

  test('names every meaning with the highest count, also beyond the third row', () => {
    expect(getTopMeaningIds(createEntries({ a: 1, b: 1, c: 1, d: 1 }))).toHaveLength(4);
  });
});
