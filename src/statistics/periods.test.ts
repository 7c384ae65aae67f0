import { filterByPeriod, type Period } from './periods';
import { setTimeZone } from '../../tests/support/timeZone';

function isInPeriod(timeMs: number, period: Period, today: string): boolean {
  const entry = { occurredAt: new Date(timeMs).toISOString() };
  return filterByPeriod([entry], period, new Date(today)).length === 1;
}

test('"All time" includes entries of any date', () => {
  const entries = [
    { occurredAt: '2025-06-16T00:00:00.000Z' },
    { occurredAt: '2001-01-01T00:00:00.000Z' },
  ];

  expect(filterByPeriod(entries, 'all', new Date('2025-06-15T12:00Z'))).toEqual(entries);
});

type BoundaryCase = [
  title: string,
  timeZone: string,
  period: Period,
  today: string,
  firstInstant: string,
  nextDayStart: string,
];

// prettier-ignore
const BOUNDARY_CASES: BoundaryCase[] = [
  ['in UTC', 'UTC', '7d',
    '2025-06-15T12:00Z', '2025-06-09T00:00Z', '2025-06-16T00:00Z'],
  ['across February of a leap year', 'UTC', '30d',
    '2024-03-10T12:00Z', '2024-02-10T00:00Z', '2024-03-11T00:00Z'],
  ['at the first instant of today, east of UTC', 'Asia/Kathmandu', '7d',
    '2025-01-03T00:00+05:45', '2024-12-28T00:00+05:45', '2025-01-04T00:00+05:45'],
  ['at the last instant of today, west of UTC', 'Pacific/Honolulu', '30d',
    '2025-06-30T23:59:59.999-10:00', '2025-06-01T00:00-10:00', '2025-07-01T00:00-10:00'],
  ['across the start of DST, west of UTC', 'America/New_York', '7d',
    '2025-03-12T00:30-04:00', '2025-03-06T00:00-05:00', '2025-03-13T00:00-04:00'],
  ['on the 25-hour day, west of UTC', 'America/New_York', '7d',
    '2025-11-02T00:00-04:00', '2025-10-27T00:00-04:00', '2025-11-03T00:00-05:00'],
  ['on the 23-hour day, east of UTC', 'Europe/Berlin', '7d',
    '2025-03-30T00:00+01:00', '2025-03-24T00:00+01:00', '2025-03-31T00:00+02:00'],
  ['across the end of DST, east of UTC', 'Australia/Sydney', '30d',
    '2025-04-20T23:30+10:00', '2025-03-22T00:00+11:00', '2025-04-21T00:00+10:00'],
  ['when today has no midnight', 'America/Santiago', '7d',
    '2024-09-08T01:00-03:00', '2024-09-02T00:00-04:00', '2024-09-09T00:00-03:00'],
  ['when its first day has no midnight', 'America/Santiago', '7d',
    '2024-09-14T00:00-03:00', '2024-09-08T01:00-03:00', '2024-09-15T00:00-03:00'],
  ['when its first day has two midnights', 'America/Havana', '7d',
    '2024-11-09T00:00-05:00', '2024-11-03T00:00-04:00', '2024-11-10T00:00-05:00'],
  ['when its first day lacks the current time of day', 'America/Nuuk', '7d',
    '2024-04-05T23:30-01:00', '2024-03-30T00:00-02:00', '2024-04-06T00:00-01:00'],
];

describe.each(BOUNDARY_CASES)(
  'a period %s (%s, %s)',
  (_title, timeZone, period, today, firstInstant, nextDayStart) => {
    beforeEach(() => setTimeZone(timeZone));

    test('starts with the first instant of its first local day', () => {
      expect(isInPeriod(Date.parse(firstInstant) - 1, period, today)).toBe(false);
      expect(isInPeriod(Date.parse(firstInstant), period, today)).toBe(true);
    });

    test('ends with the last instant of today', () => {
      expect(isInPeriod(Date.parse(nextDayStart) - 1, period, today)).toBe(true);
      expect(isInPeriod(Date.parse(nextDayStart), period, today)).toBe(false);
    });
  },
);
