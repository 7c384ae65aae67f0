import { getMeaningReport } from './meaningReport';
import { createEntry } from '../../tests/support/records';
import { setTimeZone } from '../../tests/support/timeZone';

const TODAY = new Date('2025-06-30T00:00Z');

const recentEntries = [
  createEntry({ occurredAt: '2025-06-30T07:00:00.000Z', durationMs: 600, scene: 'Bowl' }),
  createEntry({ occurredAt: '2025-06-29T07:30:00.000Z', durationMs: 900, scene: 'bowl' }),
  createEntry({ occurredAt: '2025-06-28T20:00:00.000Z', durationMs: 800 }),
];
const otherEntry = createEntry({
  meaningId: 'angry',
  occurredAt: '2025-06-27T07:00:00.000Z',
  scene: 'bowl',
});
const earlierEntries = [
  createEntry({ occurredAt: '2025-06-20T20:00:00.000Z', durationMs: 5000, scene: 'door' }),
  createEntry({ occurredAt: '2024-01-05T21:00:00.000Z', durationMs: 6000, scene: 'door' }),
];
const oldestEntry = createEntry({ meaningId: 'sleepy', occurredAt: '2023-01-01T12:00:00.000Z' });
const catEntries = [...recentEntries, otherEntry, ...earlierEntries, oldestEntry];

beforeEach(() => setTimeZone('UTC'));

describe('over 7 days', () => {
  const getReport = () => getMeaningReport(catEntries, 'hungry', '7d', TODAY)!;

  test('lists the entries of the meaning within the period, newest first', () => {
    expect(getReport().entries).toEqual(recentEntries);
  });

  test('totals the entries of every meaning within the period', () => {
    expect(getReport().totalCount).toBe(4);
  });

  test('takes the median duration from the listed entries', () => {
    expect(getReport().medianDurationMs).toBe(800);
  });

  test('takes the hour counts from the listed entries', () => {
    expect(getReport().hourCounts).toEqual(Object.assign(new Array(24).fill(0), { 7: 2, 20: 1 }));
  });

  test('takes the part of the day from the listed entries', () => {
    expect(getReport().majorityDayPart).toBe('morning');
  });

  test('takes the usual scenes from the listed entries', () => {
    expect(getReport().usualScenes).toEqual([{ scene: 'Bowl', entryCount: 2 }]);
  });

  test('ignores the period for the week counts', () => {
    const entryCounts = getReport().weekCounts.map((week) => week.entryCount);

    expect(entryCounts).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 3]);
  });

  test('ignores the period for the date first logged', () => {
    expect(getReport().firstOccurredAt).toBe('2024-01-05T21:00:00.000Z');
  });
});

test('covers every entry of the meaning over all time', () => {
  expect(getMeaningReport(catEntries, 'hungry', 'all', TODAY)).toMatchObject({
    entries: [...recentEntries, ...earlierEntries],
    totalCount: 7,
    medianDurationMs: 900,
    majorityDayPart: 'evening',
  });
});

test('is null when the meaning has no entry within the period', () => {
  expect(getMeaningReport(catEntries, 'sleepy', '30d', TODAY)).toBeNull();
});
