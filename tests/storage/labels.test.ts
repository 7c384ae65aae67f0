import { addLabel, deleteLabel, renameLabel } from '@/actions/labels';
import type { AppThunk } from '@/store/createAppStore';
import { selectMeaning, selectMeaningUsage } from '@/store/selectors';

import { launchApp } from './harness';
import { createCat, createEntry, createLabel } from '../support/records';

const SEED = {
  cats: [createCat(), createCat({ name: 'Luna' })],
  labels: [createLabel({ name: 'door' })],
  entries: [
    createEntry({ meaningId: 'door' }),
    createEntry({ meaningId: 'door', catId: 'luna' }),
    createEntry({ meaningId: 'greeting' }),
  ],
};

test.each<[string, AppThunk<unknown>]>([
  ['adding a duplicate of a label', addLabel(' DOOR ')],
  ['renaming to a built-in name', renameLabel('door', 'hungry')],
  ['renaming a built-in meaning', renameLabel('hungry', 'Starving')],
  ['deleting a built-in meaning', deleteLabel('angry', null)],
  ['deleting a used label without a replacement', deleteLabel('door', null)],
  ['moving entries to their own label', deleteLabel('door', 'door')],
])('%s is rejected', async (_name, action) => {
  const { store } = await launchApp(SEED);

  await expect(store.dispatch(action)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a label can be renamed to another letter case', async () => {
  const { store } = await launchApp(SEED);

  await store.dispatch(renameLabel('door', 'Door'));

  expect(selectMeaning(store.getState(), 'door')?.name).toBe('Door');
});

test('deleting a label moves the entries of all cats', async () => {
  const { store } = await launchApp(SEED);

  await store.dispatch(deleteLabel('door', 'greeting'));

  expect(selectMeaningUsage(store.getState())).toEqual(new Map([['greeting', 3]]));
});
