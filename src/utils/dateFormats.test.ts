import { createDateFormats } from './dateFormats';
import { setTimeZone } from '../../tests/support/timeZone';

function createFormats({
  locale = 'en-US',
  uses24HourClock = false,
  today = '2025-06-15T00:00Z',
} = {}) {
  return createDateFormats(locale, uses24HourClock, new Date(today));
}

// Depending on its version, ICU puts a space or U+202F before AM and PM.
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

beforeEach(() => setTimeZone('UTC'));

describe('formatTime', () => {
  test.each([
    ['en-US', false, '19:05', '7:05 PM'],
    ['en-US', false, '00:05', '12:05 AM'],
    ['en-US', true, '19:05', '19:05'],
    ['en-US', true, '00:05', '00:05'],
    ['en-GB', false, '12:05', '12:05 pm'],
    ['de-DE', true, '19:05', '19:05'],
  ])('in %s with uses24HourClock %s shows %s as "%s"', (locale, uses24HourClock, time, text) => {
    const { formatTime } = createFormats({ locale, uses24HourClock });

    expect(normalizeSpaces(formatTime(new Date(`2025-06-15T${time}Z`)))).toBe(text);
  });

  test.each([
    ['Asia/Kathmandu', '2025-06-15T12:00Z', '17:45'],
    ['America/New_York', '2025-01-15T17:00Z', '12:00'],
    ['America/New_York', '2025-07-15T17:00Z', '13:00'],
  ])('in %s shows %s as "%s"', (timeZone, time, expectedText) => {
    setTimeZone(timeZone);

    expect(createFormats({ uses24HourClock: true }).formatTime(new Date(time))).toBe(expectedText);
  });

  test('follows a time zone change after its first use', () => {
    const { formatTime } = createFormats({ uses24HourClock: true });
    formatTime(new Date('2025-06-15T12:00Z'));

    setTimeZone('Asia/Tokyo');

    expect(formatTime(new Date('2025-06-15T12:00Z'))).toBe('21:00');
  });
});

describe('formatHour', () => {
  test.each([
    [false, ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM']],
    [true, ['00', '06', '12', '18', '00']],
  ])('with uses24HourClock %s names the hours of an axis', (uses24HourClock, expectedTexts) => {
    setTimeZone('America/Los_Angeles');
    const { formatHour } = createFormats({ uses24HourClock });

    expect([0, 6, 12, 18, 24].map(formatHour).map(normalizeSpaces)).toEqual(expectedTexts);
  });
});

describe('formatDate', () => {
  test.each([
    ['en-US', 'Mar 12, 2024'],
    ['en-GB', '12 Mar 2024'],
    ['de-DE', '12. März 2024'],
    ['ja-JP', '2024年3月12日'],
  ])('in %s is "%s"', (locale, expectedText) => {
    expect(createFormats({ locale }).formatDate(new Date('2024-03-12T12:00Z'))).toBe(expectedText);
  });

  test('shows the local day, not the UTC day', () => {
    setTimeZone('America/Los_Angeles');

    expect(createFormats().formatDate(new Date('2024-03-12T02:00Z'))).toBe('Mar 11, 2024');
  });
});

describe('formatDay', () => {
  test.each([
    ['2025-06-15T23:59+09:00', 'Today'],
    ['2025-06-15T00:00+09:00', 'Today'],
    ['2025-06-14T23:59+09:00', 'Yesterday'],
    ['2025-06-14T00:00+09:00', 'Yesterday'],
    ['2025-06-13T23:59+09:00', 'Friday, June 13'],
    ['2025-06-16T00:00+09:00', 'Monday, June 16'],
    ['2024-06-15T12:00+09:00', 'Saturday, June 15, 2024'],
  ])('on June 15, 2025 in Tokyo names %s "%s"', (time, expectedText) => {
    setTimeZone('Asia/Tokyo');
    const { formatDay } = createFormats({ today: '2025-06-15T00:00+09:00' });

    expect(formatDay(new Date(time))).toBe(expectedText);
  });

  test('names the start of a preceding 25-hour day "Yesterday"', () => {
    setTimeZone('America/New_York');
    const { formatDay } = createFormats({ today: '2025-11-03T00:00-05:00' });

    expect(formatDay(new Date('2025-11-02T00:00-04:00'))).toBe('Yesterday');
  });
});

describe('formatShortDay', () => {
  test.each([
    ['2025-06-14', 'Yesterday'],
    ['2025-01-01', 'Jan 1'],
    ['2024-12-31', 'Dec 31, 2024'],
  ])('on June 15, 2025 names %s "%s"', (day, expectedText) => {
    expect(createFormats().formatShortDay(new Date(`${day}T12:00Z`))).toBe(expectedText);
  });
});
