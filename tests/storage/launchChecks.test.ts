import { updateEntryLabels } from '@/actions/entries';
import { runLaunchChecks } from '@/actions/launch';
import { selectCat, selectDrafts, selectEntry, selectIsAudioMissing } from '@/store/selectors';

import {
  captureWarnings,
  HOUR_MS,
  LABELS,
  launchApp,
  launchStore,
  loadStore,
  NOW,
  recordDraft,
  RECORDING_PATH,
  VIDEO_PATH,
} from './harness';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  createCat,
  createEntry,
  SEEDED_AUDIO_BYTES,
  SEEDED_PHOTO_BYTES,
  seedDiary,
  seedDraft,
} from '../support/records';

const DAY_MS = 24 * HOUR_MS;

const getTimestampAgo = (ageMs: number) => new Date(NOW.getTime() - ageMs).toISOString();

function createServicesWithMissingAudio() {
  const services = createFakeServices();
  const entries = [createEntry({ id: 'lost' }), createEntry({ id: 'intact' })];
  seedDiary(services, { cats: [createCat()], entries });
  services.fileSystem.removeFile('audio/lost.m4a');
  return services;
}

describe.each([RECORDING_PATH, VIDEO_PATH, 'temp/clip.m4a'])('the temp file %s', (path) => {
  test.each([
    ['is purged when older than 24 h', NOW.getTime() - DAY_MS - 1, false],
    ['stays when exactly 24 h old', NOW.getTime() - DAY_MS, true],
    ['stays when its age is unknown', null, true],
  ])('%s', async (_name, modifiedTime, isKept) => {
    const services = createFakeServices();
    services.fileSystem.writeFile(path, SEEDED_AUDIO_BYTES, modifiedTime);

    await launchStore(services);

    expect(services.fileSystem.hasFile(path)).toBe(isKept);
  });
});

describe('drafts', () => {
  test('a draft is offered with the same fields after a relaunch', async () => {
    const app = await launchApp();
    const draft = await recordDraft(app);

    const store = await launchStore(app.services);

    expect(selectDrafts(store.getState())).toEqual([draft]);
  });

  test('drafts are ordered by creation, not by capture time', async () => {
    const services = createFakeServices();
    const older = seedDraft(services, { createdAt: getTimestampAgo(2 * HOUR_MS) });
    const newer = seedDraft(services, {
      source: 'video',
      createdAt: getTimestampAgo(HOUR_MS),
      capturedAt: '2019-05-01T10:00:00.000Z',
      isDateFromVideo: true,
    });

    const store = await launchStore(services);

    expect(selectDrafts(store.getState())).toEqual([newer, older]);
  });

  test('a draft older than 24 h is purged with the audio of its failed save', async () => {
    const services = createFakeServices();
    seedDiary(services, { cats: [createCat()] });
    const draft = seedDraft(services, { createdAt: getTimestampAgo(DAY_MS + 1) });
    services.fileSystem.writeFile(`audio/${draft.id}.m4a`, SEEDED_AUDIO_BYTES);

    const store = await launchStore(services);

    expect(selectDrafts(store.getState())).toEqual([]);
    expect(services.fileSystem.getPaths()).toEqual([]);
  });

  test('a draft that is already an entry is removed, and its audio stays', async () => {
    const services = createFakeServices();
    seedDiary(services, { cats: [createCat()], entries: [createEntry({ id: 'saved' })] });
    seedDraft(services, { id: 'saved' });

    const store = await launchStore(services);

    expect(selectDrafts(store.getState())).toEqual([]);
    expect(services.fileSystem.getPaths()).toEqual(['audio/saved.m4a']);
  });

  test('a draft of the running process is never purged', async () => {
    const app = await launchApp();
    const draft = await recordDraft(app);
    jest.setSystemTime(NOW.getTime() + 2 * DAY_MS);

    await app.store.dispatch(runLaunchChecks());

    expect(app.services.fileSystem.getPaths()).toEqual([draft.tempUri]);
  });

  test('a capture during the launch checks is listed once, beside an earlier draft', async () => {
    const services = createFakeServices();
    const earlierDraft = seedDraft(services, { createdAt: getTimestampAgo(HOUR_MS) });
    const store = await loadStore(services);

    const [draft] = await Promise.all([
      recordDraft({ services, store }),
      store.dispatch(runLaunchChecks()),
    ]);

    expect(selectDrafts(store.getState())).toEqual([draft, earlierDraft]);
  });

  test('a failed purge does not keep a draft from being offered', async () => {
    captureWarnings();
    const services = createFakeServices();
    const draft = seedDraft(services);
    const store = await loadStore(services);
    services.faults.schedule('fail', /^list temp/);

    await store.dispatch(runLaunchChecks());

    expect(selectDrafts(store.getState())).toEqual([draft]);
  });
});

describe('audio', () => {
  test('only an entry without its file is flagged', async () => {
    const state = (await launchStore(createServicesWithMissingAudio())).getState();

    expect(selectIsAudioMissing(state, 'lost')).toBe(true);
    expect(selectIsAudioMissing(state, 'intact')).toBe(false);
  });

  test('loading the diary touches no file', async () => {
    const services = createServicesWithMissingAudio();

    await loadStore(services);

    expect(services.faults.operations).toEqual(['getAllKeys ', 'multiGet ']);
  });

  test('an entry without its file can be edited', async () => {
    const store = await launchStore(createServicesWithMissingAudio());

    await store.dispatch(updateEntryLabels('lost', LABELS));

    expect(selectEntry(store.getState(), 'lost')).toMatchObject(LABELS);
  });

  test('a file that no record names is kept, whatever its age', async () => {
    const services = createFakeServices();
    seedDiary(services, { cats: [createCat()] });
    services.fileSystem.writeFile('audio/unknown.m4a', SEEDED_AUDIO_BYTES, 0);

    await launchStore(services);

    expect(services.fileSystem.getPaths()).toEqual(['audio/unknown.m4a']);
  });
});

test('clips, photos and drafts are found after the documents directory moved', async () => {
  const app = await launchApp({
    cats: [createCat({ photoUri: 'photos/miso.jpg' })],
    entries: [createEntry({ id: 'first' })],
  });
  const { fileSystem } = app.services;
  await recordDraft(app);

  fileSystem.relocateDocuments();
  const state = (await launchStore(app.services)).getState();

  expect(fileSystem.readFile(selectEntry(state, 'first')!.audioUri)).toEqual(SEEDED_AUDIO_BYTES);
  expect(fileSystem.readFile(selectCat(state, 'miso')!.photoUri!)).toEqual(SEEDED_PHOTO_BYTES);
  expect(fileSystem.hasFile(selectDrafts(state)[0].tempUri)).toBe(true);
});
