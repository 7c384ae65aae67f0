import * as fc from 'fast-check';

import { compareEntries } from '@/domain/entryOrder';

import { replaceEntries } from './replaceEntries';
import { createEntry } from '../../tests/support/records';

const createDatedEntry = (id: string, day: number, scene = '') =>
  createEntry({ id, scene, occurredAt: `2025-06-0${day}T08:00:00.000Z` });

test('keeps the index of an edited entry whose time is unchanged', () => {
  const entries = [createDatedEntry('a', 3), createDatedEntry('b', 2), createDatedEntry('c', 1)];
  const editedEntry = { ...entries[1], scene: 'kitchen' };

  const result = replaceEntries(entries, [entries[1]], [editedEntry]);

  expect(result).toEqual([entries[0], editedEntry, entries[2]]);
});

test('equals a full sort after any mix of additions, edits and removals', () => {
  const anyDay = fc.integer({ min: 1, max: 4 });
  const anyChange = fc.constantFrom('keep', 'add', 'edit', 'remove');
  fc.assert(
    fc.property(fc.array(fc.tuple(anyChange, anyDay, anyDay)), (changes) => {
      const records = changes.map(([change, oldDay, newDay], index) => ({
        change,
        oldEntry: createDatedEntry(String(index), oldDay),
        newEntry: createDatedEntry(String(index), newDay, 'changed'),
      }));
      const getEntries = (version: 'oldEntry' | 'newEntry', ...names: string[]) =>
        records.filter(({ change }) => names.includes(change)).map((record) => record[version]);
      const sortedEntries = getEntries('oldEntry', 'keep', 'edit', 'remove').sort(compareEntries);
      const removedEntries = getEntries('oldEntry', 'edit', 'remove');
      const addedEntries = getEntries('newEntry', 'add', 'edit');

      const expected = [...getEntries('oldEntry', 'keep'), ...addedEntries].sort(compareEntries);
      expect(replaceEntries(sortedEntries, removedEntries, addedEntries)).toEqual(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});
