import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

type DateFormat = (date: Date) => string;

export type DateFormats = {
  /** "7:42 AM" */
  formatTime: DateFormat;
  /** "6 AM", for an hour from 0 to 24. */
  formatHour: (hour: number) => string;
  /** "Mar 12, 2024" */
  formatDate: DateFormat;
  /** "Oct 28", with the year when it is not the current one. */
  formatShortDate: DateFormat;
  /** "Today", "Yesterday", then the short date. */
  formatShortDay: DateFormat;
  /** "Today", "Yesterday", then "Friday, January 8". */
  formatDay: DateFormat;
};

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = { 0: 'Today', 1: 'Yesterday' };

// After a time zone change, Hermes can use different offsets for `Date` and for a new `Intl`
// formatter. Formatting the local fields of `Date` as UTC makes `Date` the only source.
function toUtcWallClock(date: Date): number {
  return date.getTime() - date.getTimezoneOffset() * 60_000;
}

export function createDateFormats(
  locale: string,
  uses24HourClock: boolean,
  today: Date,
): DateFormats {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';

  const createFormat = (options: Intl.DateTimeFormatOptions): DateFormat => {
    // Constructing a formatter is slow on Android, so each is constructed once, on first use.
    let formatter: Intl.DateTimeFormat | undefined;
    return (date) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return formatter.format(toUtcWallClock(date));
    };
  };

  const createDayFormat = (options: Intl.DateTimeFormatOptions): DateFormat => {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return (date) =>
      date.getFullYear() === today.getFullYear() ? formatWithoutYear(date) : formatWithYear(date);
  };

  const withRelativeNames =
    (format: DateFormat): DateFormat =>
    (date) =>
      RELATIVE_DAY_NAMES[differenceInCalendarDays(today, date)] ?? format(date);

  const formatHourOfDate = createFormat({ hour: 'numeric', hourCycle });
  const formatShortDate = createDayFormat({ month: 'short', day: 'numeric' });

  return {
    formatTime: createFormat({ hour: 'numeric', minute: '2-digit', hourCycle }),
    formatHour: (hour) => formatHourOfDate(new Date(2001, 0, 10, hour)),
    formatDate: createFormat({ year: 'numeric', month: 'short', day: 'numeric' }),
    formatShortDate,
    formatShortDay: withRelativeNames(formatShortDate),
    formatDay: withRelativeNames(
      createDayFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
    ),
  };
}
