import { getDayIndexes } from './days';
import { setTimeZone } from '../../tests/support/timeZone';

const getIndexes = (...times: string[]) =>
  getDayIndexes(times.map((time) => ({ occurredAt: new Date(time).toISOString() })));

test('returns no indexes without entries', () => {
  expect(getIndexes()).toEqual([]);
});

test('starts a new day at local midnight', () => {
  setTimeZone('Asia/Tokyo');

  expect(
    getIndexes('2025-06-02T23:59+09:00', '2025-06-02T00:00+09:00', '2025-06-01T23:59:59.999+09:00'),
  ).toEqual([0, 0, 1]);
});

test('gives no index to a day without entries', () => {
  setTimeZone('UTC');

  expect(getIndexes('2025-06-02T12:00Z', '2025-05-02T12:00Z', '2024-05-02T12:00Z')).toEqual([
    0, 1, 2,
  ]);
});

test('keeps a 25-hour day together', () => {
  setTimeZone('America/New_York');

  expect(
    getIndexes('2025-11-02T23:59-05:00', '2025-11-02T00:00-04:00', '2025-11-01T23:59-04:00'),
  ).toEqual([0, 0, 1]);
});

test('starts a day that has no midnight at its first instant', () => {
  setTimeZone('America/Santiago');

  expect(
    getIndexes('2024-09-08T23:00-03:00', '2024-09-08T01:00-03:00', '2024-09-07T23:59-04:00'),
  ).toEqual([0, 0, 1]);
});
