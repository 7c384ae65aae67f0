import { createRecordingDraft, trimDraft } from '@/actions/drafts';
import { importVideo } from '@/actions/importVideo';
import type { TaskOptions } from '@/audio/types';
import { selectDraftClip, selectDrafts } from '@/store/selectors';

import {
  type App,
  CLIP_RANGE,
  launchApp,
  NOW,
  recordDraft,
  RECORDING_PATH,
  recordTrimmedDraft,
  VIDEO_PATH,
} from './harness';
import { createAudioFile, createVideoFile, type VideoFileOptions } from '../media/createMediaFile';

describe('createRecordingDraft', () => {
  test.each([
    [500, 500],
    [2298, 2200],
    [60_400, 60_000],
  ])('a file of %d ms gives totalMs %d', async (durationMs, totalMs) => {
    expect(await recordDraft(await launchApp(), durationMs)).toMatchObject({ totalMs });
  });

  test('a file under 500 ms is too_short, and is deleted', async () => {
    const app = await launchApp();

    await expect(recordDraft(app, 450)).rejects.toMatchObject({ code: 'too_short' });

    expect(app.services.fileSystem.getPaths()).toEqual([]);
  });

  test('an empty file is recording_unreadable', async () => {
    const { services, store } = await launchApp();
    services.fileSystem.writeFile(RECORDING_PATH, new Uint8Array());

    await expect(store.dispatch(createRecordingDraft(RECORDING_PATH, NOW))).rejects.toMatchObject({
      code: 'recording_unreadable',
    });
  });

  test('a finished recording becomes a draft on a full disk', async () => {
    const { services, store } = await launchApp();
    services.fileSystem.writeFile(RECORDING_PATH, await createAudioFile({ durationMs: 1000 }));
    services.faults.isDiskFull = true;

    const draft = await store.dispatch(createRecordingDraft(RECORDING_PATH, NOW));

    expect(services.fileSystem.getPaths()).toEqual([draft.tempUri]);
  });
});

describe('trimDraft', () => {
  test('a second trim replaces the clip', async () => {
    const app = await launchApp();
    const draft = await recordTrimmedDraft(app);

    await app.store.dispatch(trimDraft(draft.id, { startMs: 0, endMs: 900 }));

    expect(selectDraftClip(app.store.getState(), draft.id)?.durationMs).toBe(900);
  });

  test('a failed second trim leaves no clip to save', async () => {
    const app = await launchApp();
    const draft = await recordTrimmedDraft(app);
    app.services.faults.isDiskFull = true;

    await expect(app.store.dispatch(trimDraft(draft.id, CLIP_RANGE))).rejects.toThrow();

    expect(selectDraftClip(app.store.getState(), draft.id)).toBeUndefined();
  });

  test.each([
    [0, 400],
    [-100, 500],
    [500, 1100],
  ])('the range from %d to %d ms of a 1 s draft is rejected', async (startMs, endMs) => {
    const app = await launchApp();
    const draft = await recordDraft(app);

    await expect(app.store.dispatch(trimDraft(draft.id, { startMs, endMs }))).rejects.toMatchObject(
      {
        code: 'invalid_input',
      },
    );
  });
});

describe('importVideo', () => {
  async function importFile(app: App, file: Partial<VideoFileOptions>, options: TaskOptions = {}) {
    const bytes = await createVideoFile({ durationMs: 1000, ...file });
    app.services.fileSystem.writeFile(VIDEO_PATH, bytes);
    return app.store.dispatch(importVideo(VIDEO_PATH, options));
  }

  test.each([
    ['2023-04-05T06:07:08.000Z', '2023-04-05T06:07:08.000Z', true],
    ['1999-04-05T06:07:08.000Z', NOW.toISOString(), false],
  ])('a video created at %s is captured at %s', async (createdAt, capturedAt, isDateFromVideo) => {
    const draft = await importFile(await launchApp(), { createdAt: new Date(createdAt) });

    expect(draft).toMatchObject({ source: 'video', capturedAt, isDateFromVideo });
  });

  test('only the draft remains after an import', async () => {
    const app = await launchApp();

    const draft = await importFile(app, {});

    expect(app.services.fileSystem.getPaths()).toEqual([draft.tempUri]);
  });

  test.each<[string, (app: App) => Promise<unknown>]>([
    ['no_sound', (app) => importFile(app, { audioCodecs: [] })],
    ['cancelled', (app) => importFile(app, {}, { signal: AbortSignal.abort() })],
    [
      'disk_full',
      (app) => {
        app.services.faults.schedule('fillDisk', /^write/);
        return importFile(app, {});
      },
    ],
    [
      'write_failed',
      (app) => {
        app.services.faults.schedule('fail', /^move/);
        return importFile(app, {});
      },
    ],
  ])('the outcome %s leaves no draft and no file', async (code, runImport) => {
    const app = await launchApp();

    await expect(runImport(app)).rejects.toMatchObject({ code });

    expect(selectDrafts(app.store.getState())).toEqual([]);
    expect(app.services.fileSystem.getPaths()).toEqual([]);
  });
});
