import { type CatInput, deleteCat, saveCat, setHomeFilter } from '@/actions/cats';
import { draftLabelsChanged } from '@/store/draftsSlice';
import { selectCats, selectDraftLabels, selectPhotoRevision } from '@/store/selectors';

import { captureWarnings, launchApp, launchStore, PICKED_PHOTO_PATH, recordDraft } from './harness';
import type { Fault } from '../fakes/FaultInjector';
import { createCat, createEntry, SEEDED_PHOTO_BYTES } from '../support/records';

const NEW_PHOTO_BYTES = Uint8Array.of(9, 9, 9, 9);
const INPUT: CatInput = {
  id: 'miso',
  name: 'Miso',
  joinedAt: '2025-02-01',
  photo: { type: 'keep' },
};
const replacePhoto = () =>
  saveCat({ ...INPUT, photo: { type: 'replace', path: PICKED_PHOTO_PATH } });

async function launchWithPhoto() {
  const app = await launchApp({
    cats: [createCat({ photoUri: 'photos/miso.jpg' })],
    entries: [createEntry()],
  });
  app.services.fileSystem.writeFile(PICKED_PHOTO_PATH, NEW_PHOTO_BYTES);
  return app;
}

test('overlapping saves add both cats, in order and with normalized names', async () => {
  const { services, store } = await launchApp();

  await Promise.all([
    store.dispatch(saveCat({ ...INPUT, name: ' Mr  Miso ' })),
    store.dispatch(saveCat({ ...INPUT, id: 'luna', name: 'Luna' })),
  ]);

  expect(selectCats((await launchStore(services)).getState())).toMatchObject([
    { name: 'Mr Miso', sortOrder: 0 },
    { name: 'Luna', sortOrder: 1 },
  ]);
});

test.each([{ name: ' ' }, { joinedAt: '2026-03-12' }])('saveCat rejects %j', async (fields) => {
  const { store } = await launchApp();

  await expect(store.dispatch(saveCat({ ...INPUT, ...fields }))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('setHomeFilter rejects an unknown cat', async () => {
  const { store } = await launchApp();

  await expect(store.dispatch(setHomeFilter('luna'))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

describe('photos', () => {
  test('a replacement has the same path and a new revision', async () => {
    const { services, store } = await launchWithPhoto();

    await store.dispatch(replacePhoto());

    expect(services.fileSystem.readFile('photos/miso.jpg')).toEqual(NEW_PHOTO_BYTES);
    expect(selectPhotoRevision(store.getState(), 'miso')).toBe(1);
  });

  test('removing a photo deletes its file', async () => {
    const { services, store } = await launchWithPhoto();

    await store.dispatch(saveCat({ ...INPUT, photo: { type: 'remove' } }));

    expect(services.fileSystem.getPaths('photos')).toEqual([]);
  });

  describe.each([/^finishMove/, /^finishCopy/, /^setItem/, /^delete/])('at %s', (operation) => {
    async function failReplacement(fault: Fault) {
      const { services, store } = await launchWithPhoto();
      services.faults.schedule(fault, operation);
      await expect(store.dispatch(replacePhoto())).rejects.toThrow();
      return services;
    }

    test('a failure restores the old photo at once', async () => {
      const services = await failReplacement('fail');

      expect(services.fileSystem.readFile('photos/miso.jpg')).toEqual(SEEDED_PHOTO_BYTES);
    });

    test('a termination restores the old photo at the next launch', async () => {
      captureWarnings();
      const services = await failReplacement('terminate');

      await launchStore(services);

      expect(services.fileSystem.readFile('photos/miso.jpg')).toEqual(SEEDED_PHOTO_BYTES);
    });
  });
});

describe('deleteCat', () => {
  test('deletes the audio and the photo before it resolves', async () => {
    const { services, store } = await launchWithPhoto();

    await store.dispatch(deleteCat('miso'));

    expect(services.fileSystem.getPaths()).toEqual([PICKED_PHOTO_PATH]);
  });

  test("removes the cat from a draft's labels", async () => {
    const app = await launchWithPhoto();
    const { id: draftId } = await recordDraft(app);
    const labels = { catId: 'miso', meaningId: 'angry' };
    app.store.dispatch(draftLabelsChanged({ draftId, labels }));

    await app.store.dispatch(deleteCat('miso'));

    expect(selectDraftLabels(app.store.getState(), draftId)).toEqual({ meaningId: 'angry' });
  });
});
