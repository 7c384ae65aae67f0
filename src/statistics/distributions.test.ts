import * as fc from 'fast-check';

import {
  countByHour,
  countByWeek,
  findMajorityDayPart,
  getMedianDurationMs,
} from './distributions';
import { setTimeZone } from '../../tests/support/timeZone';

const createEntries = (...times: string[]) =>
  times.map((time) => ({ occurredAt: new Date(time).toISOString() }));

const createHourCounts = (countsByHour: Record<number, number>) =>
  Array.from({ length: 24 }, (_, hour) => countsByHour[hour] ?? 0);

describe('countByHour', () => {
  test('counts by local hour', () => {
    setTimeZone('Asia/Kolkata');
    const entries = createEntries(
      '2025-06-01T00:00+05:30',
      '2025-06-01T07:00+05:30',
      '2025-06-02T07:59:59.999+05:30',
      '2025-06-03T23:59+05:30',
    );

    expect(countByHour(entries)).toEqual(createHourCounts({ 0: 1, 7: 2, 23: 1 }));
  });

  test('counts 7:30 in winter and in summer in the same hour', () => {
    setTimeZone('Europe/Berlin');
    const entries = createEntries('2025-01-15T07:30+01:00', '2025-07-15T07:30+02:00');

    expect(countByHour(entries)).toEqual(createHourCounts({ 7: 2 }));
  });

  test('counts both occurrences of the hour that repeats at the end of DST', () => {
    setTimeZone('America/New_York');
    const entries = createEntries('2025-11-02T01:30-04:00', '2025-11-02T01:30-05:00');

    expect(countByHour(entries)).toEqual(createHourCounts({ 1: 2 }));
  });
});

describe('findMajorityDayPart', () => {
  test.each([
    ['night', 0, 5],
    ['morning', 6, 11],
    ['afternoon', 12, 17],
    ['evening', 18, 23],
  ])('the %s spans hours %i to %i', (dayPart, firstHour, lastHour) => {
    const oppositeHour = (firstHour + 12) % 24;
    const hourCounts = createHourCounts({ [firstHour]: 1, [lastHour]: 1, [oppositeHour]: 1 });

    expect(findMajorityDayPart(hourCounts)).toBe(dayPart);
  });

  test('finds none with exactly 2 entries', () => {
    expect(findMajorityDayPart(createHourCounts({ 7: 2 }))).toBeUndefined();
  });

  test('finds one with exactly 3 entries', () => {
    expect(findMajorityDayPart(createHourCounts({ 7: 3 }))).toBe('morning');
  });

  test('finds none when the largest part has exactly half of the entries', () => {
    expect(findMajorityDayPart(createHourCounts({ 7: 2, 13: 1, 19: 1 }))).toBeUndefined();
  });
});

describe('countByWeek', () => {
  const today = new Date('2025-06-18T00:00+09:00');
  const getCounts = (...times: string[]) =>
    countByWeek(createEntries(...times), today).map((week) => week.entryCount);

  beforeEach(() => setTimeZone('Asia/Tokyo'));

  test('counts the 7 local days that end today as the last week', () => {
    expect(
      getCounts('2025-06-18T23:59+09:00', '2025-06-12T00:00+09:00', '2025-06-11T23:59+09:00'),
    ).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2]);
  });

  test('covers 84 local days', () => {
    expect(getCounts('2025-03-27T00:00+09:00', '2025-03-26T23:59+09:00')).toEqual([
      1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0,
    ]);
  });

  test('starts each week at local midnight, across a DST change', () => {
    setTimeZone('America/New_York');

    const weeks = countByWeek([], new Date('2025-03-18T00:00-04:00'));

    expect(weeks.slice(-2).map((week) => week.start)).toEqual([
      new Date('2025-03-05T00:00-05:00'),
      new Date('2025-03-12T00:00-04:00'),
    ]);
  });

  test.each(['America/Santiago', 'America/Los_Angeles', 'Europe/Berlin', 'Australia/Lord_Howe'])(
    'equals a count by calendar date in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const dayMs = 86_400_000;
      const formatter = new Intl.DateTimeFormat('en-US', { timeZone });
      const getDayNumber = (timeMs: number) =>
        Date.parse(`${formatter.format(timeMs)} UTC`) / dayMs;
      const anyNowMs = fc.nat(366 * 48).map((index) => Date.UTC(2024, 0) + index * 1_800_000);
      // A step of one week plus a few hours keeps each entry near a week boundary.
      const anyAgeMs = fc
        .tuple(fc.nat(13), fc.integer({ min: -48, max: 4 }))
        .map(([weekCount, halfHourCount]) => weekCount * 7 * dayMs + halfHourCount * 1_800_000);

      fc.assert(
        fc.property(anyNowMs, fc.array(anyAgeMs, { minLength: 30 }), (nowMs, agesMs) => {
          const expectedCounts = new Array(12).fill(0);
          for (const ageMs of agesMs) {
            const ageDays = getDayNumber(nowMs) - getDayNumber(nowMs - ageMs);
            if (ageDays >= 0 && ageDays < 84) expectedCounts[11 - Math.floor(ageDays / 7)] += 1;
          }
          const entries = agesMs.map((age) => ({
            occurredAt: new Date(nowMs - age).toISOString(),
          }));

          const weeks = countByWeek(entries, new Date(nowMs));

          expect(weeks.map((week) => week.entryCount)).toEqual(expectedCounts);
        }),
        { seed: 3, numRuns: 50 },
      );
    },
  );
});

describe('getMedianDurationMs', () => {
  test.each([
    ['is the duration of a single entry', [700], 700],
    ['is the middle duration of an odd count', [60_000, 500, 900], 900],
    ['is the mean of the middle two of an even count', [9000, 1000, 500, 2000], 1500],
    ['rounds half up to 100 ms', [600, 700], 700],
    ['orders durations numerically', [10_000, 900, 2000], 2000],
  ])('%s', (_title, durationsMs, expectedMs) => {
    expect(getMedianDurationMs(durationsMs.map((durationMs) => ({ durationMs })))).toBe(expectedMs);
  });
});
