import {
  formatClock,
  formatCount,
  formatDuration,
  formatEntryCount,
  formatTopMeanings,
} from './format';

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [2, '2 entries'],
])('formatEntryCount(%i) is "%s"', (entryCount, expectedText) => {
  expect(formatEntryCount(entryCount)).toBe(expectedText);
});

test('formatCount appends "s" by default', () => {
  expect(formatCount(2, 'time')).toBe('2 times');
});

test.each([
  [0, '0.0 s'],
  [3500, '3.5 s'],
  [60_000, '60.0 s'],
  [99_900, '99.9 s'],
  [100_000, '1:40.0'],
  [125_300, '2:05.3'],
  [3_600_000, '60:00.0'],
])('formatDuration(%i) is "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [65_000, '1:05'],
])('formatClock(%i) is "%s"', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});

test.each([
  [['Hungry'], 'Hungry'],
  [['Hungry', 'Sleepy'], 'Hungry and Sleepy, tied'],
  [['Hungry', 'Sleepy', 'Angry'], '3 meanings tied'],
])('formatTopMeanings(%j) is "%s"', (names, expectedText) => {
  expect(formatTopMeanings(names)).toBe(expectedText);
});
