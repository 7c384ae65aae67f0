import type { Entry } from '@/domain/types';

export const PERIODS = ['all', '30d', '7d'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_NAMES: Record<Period, string> = {
  all: 'All time',
  '30d': '30 days',
  '7d': '7 days',
};

const DAY_COUNTS = { '30d': 30, '7d': 7 };

/** The start of the local day that is `dayOffset` calendar days after `today`. */
export function getDayStart(today: Date, dayOffset: number): Date {
  // `addDays` keeps the time of day, which a DST change at 23:00 moves into the following day.
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset);
}

/** The entries from `start`, inclusive, to `end`, exclusive. */
export function filterByInterval<T extends Pick<Entry, 'occurredAt'>>(
  entries: readonly T[],
  start: Date,
  end: Date,
): T[] {
  const startTimestamp = start.toISOString();
  const endTimestamp = end.toISOString();
  return entries.filter(
    ({ occurredAt }) => occurredAt >= startTimestamp && occurredAt < endTimestamp,
  );
}

/** A period counts local calendar days, and includes `today`. */
export function filterByPeriod<T extends Pick<Entry, 'occurredAt'>>(
  entries: readonly T[],
  period: Period,
  today: Date,
): readonly T[] {
  if (period === 'all') return entries;
  const start = getDayStart(today, 1 - DAY_COUNTS[period]);
  return filterByInterval(entries, start, getDayStart(today, 1));
}
