import { deleteEntry } from '@/actions/entries';
import {
  selectCats,
  selectDrafts,
  selectEntries,
  selectHomeFilter,
  selectMeanings,
} from '@/store/selectors';

import { type App, launchStore } from './harness';
import { createFakeServices } from '../fakes/createFakeServices';
import fixture from '../fixtures/diary-v1.json';
import { SEEDED_AUDIO_BYTES } from '../support/records';

// The fixture is a diary as version 1 stored it. Every release must open it, so never change it.
async function launchFixture(): Promise<App> {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(fixture.values)) {
    services.keyValueStore.values.set(key, value);
  }
  for (const path of fixture.paths) services.fileSystem.writeFile(path, SEEDED_AUDIO_BYTES);
  jest.setSystemTime(new Date(fixture.launchedAt));
  return { services, store: await launchStore(services) };
}

test('every record and draft of a version 1 diary loads', async () => {
  const state = (await launchFixture()).store.getState();

  expect({
    cats: selectCats(state),
    meanings: selectMeanings(state),
    entries: selectEntries(state),
    homeFilter: selectHomeFilter(state),
    drafts: selectDrafts(state),
  }).toEqual(fixture.expected);
});

test('the launch deletes only the file that has a tombstone', async () => {
  const { services } = await launchFixture();

  expect(services.fileSystem.getPaths()).toEqual(
    fixture.paths.filter((path) => path !== fixture.deletedAudioPath),
  );
});

test('each entry is in the shard that its id selects', async () => {
  const { services, store } = await launchFixture();

  for (const { id } of fixture.expected.entries) await store.dispatch(deleteEntry(id));

  expect(selectEntries((await launchStore(services)).getState())).toEqual([]);
});
