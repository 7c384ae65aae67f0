import { compareEntries } from './entryOrder';

const EARLIER = '2025-06-01T08:00:00.000Z';
const LATER = '2025-06-01T08:00:00.001Z';

const sortIds = (...entries: Parameters<typeof compareEntries>[0][]) =>
  entries.sort(compareEntries).map((entry) => entry.id);

test('orders by occurredAt, newest first', () => {
  expect(
    sortIds(
      { id: 'a', occurredAt: EARLIER, createdAt: LATER },
      { id: 'b', occurredAt: LATER, createdAt: EARLIER },
    ),
  ).toEqual(['b', 'a']);
});

test('orders equal occurredAt by createdAt, newest first', () => {
  expect(
    sortIds(
      { id: 'a', occurredAt: EARLIER, createdAt: EARLIER },
      { id: 'b', occurredAt: EARLIER, createdAt: LATER },
    ),
  ).toEqual(['b', 'a']);
});

test('orders equal timestamps by id', () => {
  const timestamps = { occurredAt: EARLIER, createdAt: EARLIER };

  expect(sortIds({ id: 'b', ...timestamps }, { id: 'a', ...timestamps })).toEqual(['a', 'b']);
});
