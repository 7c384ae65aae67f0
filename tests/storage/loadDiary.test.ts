import { saveCat } from '@/actions/cats';
import { deleteAllData } from '@/actions/deleteAllData';
import { addLabel } from '@/actions/labels';
import { loadDiary } from '@/actions/launch';
import { getShardKey, ROOT_KEY } from '@/storage/keys';
import { createAppStore } from '@/store/createAppStore';
import {
  selectCats,
  selectEntries,
  selectHomeFilter,
  selectLaunchState,
  selectMeanings,
} from '@/store/selectors';

import { launchApp, launchStore } from './harness';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createCat, createEntry, seedDiary } from '../support/records';

const SHARD_KEY = getShardKey('first');

function createSeededServices(): FakeServices {
  const services = createFakeServices();
  seedDiary(services, { cats: [createCat()], entries: [createEntry({ id: 'first' })] });
  return services;
}

function replaceText(key: string, text: string, replacement: string) {
  return ({ keyValueStore: { values } }: FakeServices) =>
    values.set(key, values.get(key)!.replace(text, replacement));
}

function getStoredData({ keyValueStore, fileSystem }: FakeServices) {
  return { values: [...keyValueStore.values], paths: fileSystem.getPaths() };
}

test('a fresh install opens with the ten built-in meanings, on a full disk too', async () => {
  const services = createFakeServices();
  services.faults.isDiskFull = true;
  const store = createAppStore(services);

  await store.dispatch(loadDiary());

  expect(selectLaunchState(store.getState())).toEqual({ status: 'ready' });
  expect(selectMeanings(store.getState())).toHaveLength(10);
});

test('a stored filter that names no cat becomes "all"', async () => {
  const { store } = await launchApp({ cats: [createCat()], homeFilter: 'luna' });

  expect(selectHomeFilter(store.getState())).toBe('all');
});

test('records that break an input rule still load', async () => {
  const entry = createEntry({ scene: 'x'.repeat(500), occurredAt: '2099-01-01T00:00:00.000Z' });

  const { store } = await launchApp({ cats: [createCat({ name: '' })], entries: [entry] });

  expect(selectEntries(store.getState())).toEqual([entry]);
});

test.each([/^getAllKeys/, /^multiGet/])('a retry succeeds after %s failed', async (operation) => {
  const services = createSeededServices();
  services.faults.schedule('fail', operation);
  const store = createAppStore(services);
  await store.dispatch(loadDiary());
  expect(selectLaunchState(store.getState()).status).toBe('failed');

  await store.dispatch(loadDiary());

  expect(selectLaunchState(store.getState())).toEqual({ status: 'ready' });
  expect(selectEntries(store.getState())).toHaveLength(1);
});

describe.each<[string, string, (services: FakeServices) => unknown]>([
  ['a root that is not JSON', 'diary_unreadable', replaceText(ROOT_KEY, '{', '')],
  ['a cat without a name', 'diary_unreadable', replaceText(ROOT_KEY, '"name":"Miso",', '')],
  ['an unknown built-in key', 'diary_unreadable', replaceText(ROOT_KEY, '"key":"a', '"key":"b')],
  ['a shard that is not JSON', 'diary_unreadable', replaceText(SHARD_KEY, '}', '')],
  ['a null entry', 'diary_unreadable', replaceText(SHARD_KEY, '[', '[null,')],
  ['a string for durationMs', 'diary_unreadable', replaceText(SHARD_KEY, '3000', '"3000"')],
  ['a value over 2 MiB', 'diary_unreadable', replaceText(SHARD_KEY, ' ', ' '.repeat(2 ** 21))],
  [
    'a shard without a root',
    'diary_unreadable',
    ({ keyValueStore, fileSystem }) => {
      keyValueStore.values.delete(ROOT_KEY);
      fileSystem.removeFile('audio/first.m4a');
    },
  ],
  ['audio without a root', 'diary_unreadable', ({ keyValueStore }) => keyValueStore.values.clear()],
  [
    'a newer version of another shape',
    'diary_too_new',
    ({ keyValueStore }) =>
      keyValueStore.values.set(ROOT_KEY, '{"schemaVersion":2}').set(SHARD_KEY, '[]'),
  ],
])('a diary with %s', (_name, errorCode, corruptDiary) => {
  let services: FakeServices;
  beforeEach(() => {
    services = createSeededServices();
    corruptDiary(services);
  });

  test(`fails to open with ${errorCode}`, async () => {
    const store = await launchStore(services);

    expect(selectLaunchState(store.getState())).toEqual({ status: 'failed', errorCode });
  });

  test('is never overwritten', async () => {
    const storedData = getStoredData(services);
    const store = await launchStore(services);

    await expect(store.dispatch(addLabel('Door'))).rejects.toMatchObject({
      code: 'diary_unreadable',
    });

    expect(getStoredData(services)).toEqual(storedData);
  });

  test('is removed by "Delete all data" on a full disk', async () => {
    const store = await launchStore(services);
    services.faults.isDiskFull = true;

    await store.dispatch(deleteAllData());

    expect(getStoredData(services)).toEqual({ values: [], paths: [] });
  });

  test('gives way to a usable diary after "Delete all data"', async () => {
    const store = await launchStore(services);
    await store.dispatch(deleteAllData());

    await store.dispatch(saveCat({ ...createCat({ name: 'Luna' }), photo: { type: 'keep' } }));

    expect(selectLaunchState(store.getState())).toEqual({ status: 'ready' });
    expect(selectCats((await launchStore(services)).getState())).toMatchObject([{ name: 'Luna' }]);
  });
});
