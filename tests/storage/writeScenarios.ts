import { deleteCat, type PhotoChange, saveCat, setHomeFilter } from '@/actions/cats';
import { deleteAllData } from '@/actions/deleteAllData';
import { createRecordingDraft, discardDraft, trimDraft } from '@/actions/drafts';
import { deleteEntry, saveEntry, updateEntryLabels } from '@/actions/entries';
import { importVideo } from '@/actions/importVideo';
import { addLabel, deleteLabel, renameLabel } from '@/actions/labels';
import type { AppThunk } from '@/store/createAppStore';
import { selectDraft, selectDraftClip } from '@/store/selectors';

import {
  type App,
  CLIP_RANGE,
  getAudioBytes,
  getVideoBytes,
  LABELS,
  launchStore,
  NOW,
  PICKED_PHOTO_PATH,
  RECORDING_PATH,
  VIDEO_PATH,
} from './harness';
import { createFakeServices } from '../fakes/createFakeServices';
import { createCat, createEntry, createLabel, seedDiary, seedDraft } from '../support/records';

/** Does what the user does before the action, also for a retry, and returns the action. */
export type WriteScenario = (app: App) => Promise<AppThunk<unknown>> | AppThunk<unknown>;

export async function launchScenarioApp(): Promise<App> {
  const services = createFakeServices();
  seedDiary(services, {
    cats: [createCat({ photoUri: 'photos/miso.jpg' }), createCat({ name: 'Luna', sortOrder: 1 })],
    labels: [createLabel(), createLabel({ name: 'Unused' })],
    entries: [
      createEntry({ id: 'first', meaningId: 'door' }),
      createEntry({ id: 'second' }),
      createEntry({ id: 'third', meaningId: 'door' }),
      createEntry({ id: 'fourth', catId: 'luna', meaningId: 'door' }),
    ],
    homeFilter: 'miso',
  });
  seedDraft(services, { id: 'draft', totalMs: 1000 }, await getAudioBytes(1000));
  return { services, store: await launchStore(services) };
}

function saveCatWithPhoto(id: string, photoType: PhotoChange['type']): WriteScenario {
  return ({ services }) => {
    services.fileSystem.writeFile(PICKED_PHOTO_PATH, Uint8Array.of(9, 9, 9, 9));
    const photo = { type: photoType, path: PICKED_PHOTO_PATH };
    return saveCat({ id, name: 'Tofu', joinedAt: '2025-02-01', photo });
  };
}

export const WRITE_SCENARIOS: Record<string, WriteScenario> = {
  'save an entry': async ({ store }) => {
    const state = store.getState();
    if (selectDraft(state, 'draft') && !selectDraftClip(state, 'draft')) {
      await store.dispatch(trimDraft('draft', CLIP_RANGE));
    }
    return saveEntry('draft', LABELS);
  },
  'edit an entry': () => updateEntryLabels('first', { ...LABELS, catId: 'luna' }),
  'delete an entry': () => deleteEntry('first'),
  'add a cat': saveCatWithPhoto('tofu', 'replace'),
  'edit a cat': saveCatWithPhoto('miso', 'keep'),
  'replace a photo': saveCatWithPhoto('miso', 'replace'),
  'remove a photo': saveCatWithPhoto('miso', 'remove'),
  'delete a cat': () => deleteCat('miso'),
  'set the filter': () => setHomeFilter('luna'),
  'add a label': () => addLabel('Window'),
  'rename a label': () => renameLabel('door', 'Gate'),
  'move a label': () => deleteLabel('door', 'greeting'),
  'delete an unused label': () => deleteLabel('unused', null),
  'finish a recording': async ({ services }) => {
    services.fileSystem.writeFile(RECORDING_PATH, await getAudioBytes(1000));
    return createRecordingDraft(RECORDING_PATH, NOW);
  },
  'import a video': async ({ services }) => {
    services.fileSystem.writeFile(VIDEO_PATH, await getVideoBytes(1000));
    return importVideo(VIDEO_PATH, {});
  },
  'trim a draft': () => trimDraft('draft', CLIP_RANGE),
  'discard a draft': () => discardDraft('draft'),
  'delete all data': () => deleteAllData(),
};
