import { deleteCat } from '@/actions/cats';
import { discardDraft } from '@/actions/drafts';
import { deleteEntry, saveEntry, updateEntryLabels } from '@/actions/entries';
import { addLabel } from '@/actions/labels';
import { getShardKey } from '@/storage/keys';
import { draftLabelsChanged } from '@/store/draftsSlice';
import {
  selectCatEntries,
  selectDraftLabels,
  selectDrafts,
  selectEntries,
  selectHighlightedEntryId,
  selectHomeFilter,
} from '@/store/selectors';

import {
  captureWarnings,
  LABELS,
  launchApp,
  launchStore,
  NOW,
  recordTrimmedDraft,
} from './harness';
import { createCat, createEntry } from '../support/records';

const cats = [createCat(), createCat({ name: 'Luna', sortOrder: 1 })];

async function launchWithClip(homeFilter = 'all') {
  const app = await launchApp({ cats, homeFilter });
  return { ...app, draft: await recordTrimmedDraft(app) };
}

describe('saveEntry', () => {
  test("stores an entry with the draft's id and the clip's duration", async () => {
    const { services, store, draft } = await launchWithClip();

    await store.dispatch(saveEntry(draft.id, { ...LABELS, scene: ' by the\nbowl ' }));

    expect(selectEntries((await launchStore(services)).getState())).toEqual([
      {
        ...LABELS,
        id: draft.id,
        createdAt: NOW.toISOString(),
        audioUri: `audio/${draft.id}.m4a`,
        durationMs: 600,
        source: 'mic',
        waveform: expect.objectContaining({ length: 100 }),
      },
    ]);
  });

  test('highlights the entry', async () => {
    const { store, draft } = await launchWithClip();

    await store.dispatch(saveEntry(draft.id, LABELS));

    expect(selectHighlightedEntryId(store.getState())).toBe(draft.id);
  });

  test.each([
    ['luna', 'miso'],
    ['all', 'all'],
  ])('changes the filter "%s" to "%s"', async (homeFilter, expected) => {
    const { store, draft } = await launchWithClip(homeFilter);

    await store.dispatch(saveEntry(draft.id, LABELS));

    expect(selectHomeFilter(store.getState())).toBe(expected);
  });

  test('creates one entry for two overlapping calls', async () => {
    const { store, draft } = await launchWithClip();

    await Promise.all([1, 2].map(() => store.dispatch(saveEntry(draft.id, LABELS))));

    expect(selectEntries(store.getState())).toHaveLength(1);
  });

  test.each([
    [{ catId: 'unknown' }, 'Choose a cat.'],
    [{ meaningId: 'unknown' }, 'Choose a meaning.'],
    [{ scene: 'x'.repeat(101) }, 'Use 100 characters or fewer.'],
    [{ occurredAt: '2026-03-10T12:00:00.001Z' }, "The time can't be in the future."],
  ])('rejects invalid labels (%#)', async (labels, detail) => {
    const { store, draft } = await launchWithClip();

    await expect(
      store.dispatch(saveEntry(draft.id, { ...LABELS, ...labels })),
    ).rejects.toMatchObject({ code: 'invalid_input', detail });
  });

  test.each([/^copy/, /^setItem/])(
    'keeps the draft and its labels when the disk fills at %s',
    async (operation) => {
      const { services, store, draft } = await launchWithClip();
      store.dispatch(draftLabelsChanged({ draftId: draft.id, labels: LABELS }));
      services.faults.schedule('fillDisk', operation);

      await expect(store.dispatch(saveEntry(draft.id, LABELS))).rejects.toMatchObject({
        code: 'disk_full',
      });

      expect(selectDrafts(store.getState())).toEqual([draft]);
      expect(selectDraftLabels(store.getState(), draft.id)).toEqual(LABELS);
    },
  );

  test("reports disk_full when Android's database is at its cap", async () => {
    const { services, store, draft } = await launchWithClip();
    services.keyValueStore.maxDatabaseBytes = 0;

    await expect(store.dispatch(saveEntry(draft.id, LABELS))).rejects.toMatchObject({
      code: 'disk_full',
    });
  });

  test.each([/^delete drafts/, /^setItem diary\/root/])(
    'resolves with a logged warning when %s fails after the record',
    async (operation) => {
      const warn = captureWarnings();
      const { services, store, draft } = await launchWithClip('luna');
      services.faults.schedule('fail', operation);

      await store.dispatch(saveEntry(draft.id, LABELS));

      expect(warn).toHaveBeenCalledTimes(1);
      expect(selectDrafts(store.getState())).toEqual([]);
    },
  );

  test('a failed save does not reappear after its cat is deleted', async () => {
    const { services, store, draft } = await launchWithClip();
    services.faults.schedule('fail', /^setItem/);
    await expect(store.dispatch(saveEntry(draft.id, LABELS))).rejects.toThrow();

    await store.dispatch(deleteCat('miso'));

    expect(selectEntries((await launchStore(services)).getState())).toEqual([]);
  });

  test('discarding the draft of a failed save leaves no file, on a full disk too', async () => {
    const { services, store, draft } = await launchWithClip();
    services.faults.schedule('fillDisk', /^setItem/);
    await expect(store.dispatch(saveEntry(draft.id, LABELS))).rejects.toThrow();

    await store.dispatch(discardDraft(draft.id));

    expect(services.fileSystem.getPaths()).toEqual([]);
  });
});

test('updateEntryLabels rejects an entry that was deleted', async () => {
  const { store } = await launchApp({ cats });

  await expect(store.dispatch(updateEntryLabels('deleted', LABELS))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

describe('deleteEntry', () => {
  // These two ids have the same hash.
  const sameShardEntries = [createEntry({ id: 'Aa' }), createEntry({ id: 'BB' })];

  test('a shard that shrinks keeps its other entry when the process ends on iOS', async () => {
    captureWarnings();
    const { services, store } = await launchApp({ cats, entries: sameShardEntries });
    services.faults.schedule('terminate', /^saveManifest/);

    await Promise.allSettled([store.dispatch(deleteEntry('Aa'))]);

    expect(selectEntries((await launchStore(services)).getState())).toMatchObject([{ id: 'BB' }]);
  });

  test('the next launch deletes audio that could not be deleted', async () => {
    captureWarnings();
    const { services, store } = await launchApp({ cats, entries: [createEntry({ id: 'first' })] });
    services.faults.schedule('fail', /^delete audio/);
    await store.dispatch(deleteEntry('first'));

    await launchStore(services);

    expect(services.fileSystem.getPaths()).toEqual([]);
  });

  test('also deletes a draft that the save could not delete', async () => {
    captureWarnings();
    const { services, store, draft } = await launchWithClip();
    services.faults.schedule('fail', /^delete temp/);
    await store.dispatch(saveEntry(draft.id, LABELS));

    await store.dispatch(deleteEntry(draft.id));

    expect(services.fileSystem.getPaths()).toEqual([]);
  });

  test('a tombstone leaves storage with the next write of its shard', async () => {
    const { services, store } = await launchApp({ cats, entries: sameShardEntries });
    await store.dispatch(deleteEntry('Aa'));

    await (await launchStore(services)).dispatch(updateEntryLabels('BB', LABELS));

    expect(services.keyValueStore.values.get(getShardKey('Aa'))).not.toContain('"Aa"');
  });
});

test("a cat's entries keep their identity across a change to other records", async () => {
  const { store } = await launchApp({ cats, entries: [createEntry()] });
  const entries = selectCatEntries(store.getState(), 'miso');

  await store.dispatch(addLabel('Door'));

  expect(selectCatEntries(store.getState(), 'miso')).toBe(entries);
});
