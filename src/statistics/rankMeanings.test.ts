import * as fc from 'fast-check';

import { rankMeanings, type RankableEntry } from './rankMeanings';
import { createEntry } from '../../tests/support/records';

const getTimestamp = (day: number) => new Date(Date.UTC(2025, 5, day)).toISOString();

function createDatedEntry(meaningId: string, occurredDay: number, createdDay = occurredDay) {
  return { meaningId, occurredAt: getTimestamp(occurredDay), createdAt: getTimestamp(createdDay) };
}

function createEntries(entryCounts: number[]): RankableEntry[] {
  return entryCounts.flatMap((length, index) =>
    Array.from({ length }, () => createEntry({ meaningId: `meaning-${index}` })),
  );
}

const getOrder = (entries: RankableEntry[]) => rankMeanings(entries).map((row) => row.meaningId);

const getPercentages = (entryCounts: number[]) =>
  rankMeanings(createEntries(entryCounts)).map((row) => row.percentage);

test('ranks 3 Hungry and 1 Angry as 75% and 25%', () => {
  const entries = ['angry', 'hungry', 'hungry', 'hungry'].map((id) => createDatedEntry(id, 1));

  expect(rankMeanings(entries)).toEqual([
    { meaningId: 'hungry', entryCount: 3, percentage: 75 },
    { meaningId: 'angry', entryCount: 1, percentage: 25 },
  ]);
});

test('returns no rows without entries', () => {
  expect(rankMeanings([])).toEqual([]);
});

test('returns every meaning that occurs, not only the top three', () => {
  expect(rankMeanings(createEntries([3, 2, 2, 1, 1, 1]))).toHaveLength(6);
});

// In each case, every lower-priority key gives the opposite order.
describe('order', () => {
  test('orders by count first', () => {
    const entries = [createDatedEntry('a', 9), createDatedEntry('b', 1), createDatedEntry('b', 2)];

    expect(getOrder(entries)).toEqual(['b', 'a']);
  });

  test('orders equal counts by latest occurredAt', () => {
    const entries = [
      createDatedEntry('a', 4, 20),
      createDatedEntry('a', 5, 20),
      createDatedEntry('b', 1),
      createDatedEntry('b', 6),
    ];

    expect(getOrder(entries)).toEqual(['b', 'a']);
  });

  test('orders equal occurredAt by latest createdAt', () => {
    const entries = [createDatedEntry('a', 1, 2), createDatedEntry('b', 1, 3)];

    expect(getOrder(entries)).toEqual(['b', 'a']);
  });

  test('takes the latest createdAt from any entry of the meaning, also a back-dated one', () => {
    const entries = [
      createDatedEntry('a', 5, 7),
      createDatedEntry('a', 2),
      createDatedEntry('b', 5, 6),
      createDatedEntry('b', 1, 8),
    ];

    expect(getOrder(entries)).toEqual(['b', 'a']);
  });

  test('orders equal createdAt by ascending meaningId', () => {
    const entries = ['sleepy', 'angry', 'hungry'].map((id) => createDatedEntry(id, 1));

    expect(getOrder(entries)).toEqual(['angry', 'hungry', 'sleepy']);
  });
});

describe('percentage', () => {
  test('rounds an exact half up: 23 of 40 is 58', () => {
    expect(getPercentages([23, 17])).toEqual([58, 43]);
  });

  test('can sum to less than 100', () => {
    expect(getPercentages([1, 1, 1])).toEqual([33, 33, 33]);
  });

  test('can sum to more than 100', () => {
    expect(getPercentages([5, 3])).toEqual([63, 38]);
  });

  test('is 100 for the only meaning', () => {
    expect(getPercentages([4])).toEqual([100]);
  });

  test('rounds up every exact half of 200 entries', () => {
    for (let entryCount = 101; entryCount < 200; entryCount += 2) {
      expect(getPercentages([entryCount, 200 - entryCount])[0]).toBe((entryCount + 1) / 2);
    }
  });
});

/** Uses integer arithmetic, and finds each index by counting the meanings that precede it. */
function rankByBruteForce(entries: RankableEntry[]) {
  const meaningIds = [...new Set(entries.map((entry) => entry.meaningId))].sort();
  const getSortKeys = (meaningId: string) => {
    const matches = entries.filter((entry) => entry.meaningId === meaningId);
    return [
      matches.length,
      Math.max(...matches.map((entry) => Date.parse(entry.occurredAt))),
      Math.max(...matches.map((entry) => Date.parse(entry.createdAt))),
      -meaningIds.indexOf(meaningId),
    ];
  };
  const allSortKeys = meaningIds.map(getSortKeys);

  const rows = new Array(meaningIds.length);
  allSortKeys.forEach((sortKeys, meaningIndex) => {
    const precedingCount = allSortKeys.filter((otherKeys) => {
      const keyIndex = otherKeys.findIndex((key, index) => key !== sortKeys[index]);
      return keyIndex >= 0 && otherKeys[keyIndex] > sortKeys[keyIndex];
    }).length;
    const [entryCount] = sortKeys;
    const total = BigInt(entries.length);
    const percentage = Number((BigInt(entryCount) * 200n + total) / (2n * total));
    rows[precedingCount] = { meaningId: meaningIds[meaningIndex], entryCount, percentage };
  });
  return rows;
}

describe('for any entries', () => {
  const options = { seed: 3, numRuns: 300 };
  // Few distinct values, so that each ordering key decides some cases.
  const anyDay = fc.integer({ min: 1, max: 4 });
  const anyEntries = fc.array(
    fc
      .tuple(fc.constantFrom('hungry', 'angry', 'sleepy', 'scared', '7f3a', 'c01d'), anyDay, anyDay)
      .map((fields) => createDatedEntry(...fields)),
    { maxLength: 40, size: 'max' },
  );

  test('equals a brute-force ranking', () => {
    fc.assert(
      fc.property(anyEntries, (entries) => {
        expect(rankMeanings(entries)).toEqual(rankByBruteForce(entries));
      }),
      options,
    );
  });

  test('does not depend on the order of the input', () => {
    const anyPermutation = anyEntries.chain((entries) =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );
    fc.assert(
      fc.property(anyPermutation, ([entries, shuffledEntries]) => {
        expect(rankMeanings(shuffledEntries)).toEqual(rankMeanings(entries));
      }),
      options,
    );
  });

  test('has counts that sum to the total', () => {
    fc.assert(
      fc.property(anyEntries, (entries) => {
        const totalCount = rankMeanings(entries).reduce((sum, row) => sum + row.entryCount, 0);
        expect(totalCount).toBe(entries.length);
      }),
      options,
    );
  });
});
