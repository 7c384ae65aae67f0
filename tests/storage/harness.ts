import { weakMapMemoize } from '@reduxjs/toolkit';

import { createRecordingDraft, trimDraft } from '@/actions/drafts';
import { loadDiary, runLaunchChecks } from '@/actions/launch';
import type { Draft, EntryLabels } from '@/domain/types';
import { type AppStore, createAppStore } from '@/store/createAppStore';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { PICKER_CACHE_DIRECTORY, RECORDER_CACHE_DIRECTORY } from '../fakes/FakeFileSystem';
import { createAudioFile, createVideoFile } from '../media/createMediaFile';
import { type DiarySeed, seedDiary } from '../support/records';

export const NOW = new Date('2026-03-10T12:00:00.000Z');
export const HOUR_MS = 60 * 60 * 1000;
export const RECORDING_PATH = `${RECORDER_CACHE_DIRECTORY}/recording.m4a`;
export const VIDEO_PATH = `${PICKER_CACHE_DIRECTORY}/video.mp4`;
export const PICKED_PHOTO_PATH = `${PICKER_CACHE_DIRECTORY}/photo.jpg`;
export const CLIP_RANGE = { startMs: 200, endMs: 800 };

export const LABELS: EntryLabels = {
  catId: 'miso',
  meaningId: 'hungry',
  scene: 'by the bowl',
  occurredAt: '2026-03-10T11:00:00.000Z',
};

// The clock stands still unless a test moves it.
beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['setTimeout', 'nextTick'] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** For tests that make a cleanup fail, which logs a warning. */
export function captureWarnings(): jest.SpyInstance {
  return jest.spyOn(console, 'warn').mockImplementation();
}

export type App = { services: FakeServices; store: AppStore };

/** Starts a new process up to its first paint. */
export async function loadStore(services: FakeServices): Promise<AppStore> {
  services.restartProcess();
  const store = createAppStore(services);
  await store.dispatch(loadDiary());
  return store;
}

/** Starts a new process, with its launch checks. */
export async function launchStore(services: FakeServices): Promise<AppStore> {
  const store = await loadStore(services);
  await store.dispatch(runLaunchChecks());
  return store;
}

/** Without `seed`, a fresh install. */
export async function launchApp(seed?: DiarySeed): Promise<App> {
  const services = createFakeServices();
  if (seed) seedDiary(services, seed);
  return { services, store: await launchStore(services) };
}

// Memoized, because the fault and model tests need the same files thousands of times.
export const getAudioBytes = weakMapMemoize((durationMs: number) =>
  createAudioFile({ durationMs }),
);
export const getVideoBytes = weakMapMemoize((durationMs: number) =>
  createVideoFile({ durationMs }),
);

export async function recordDraft({ services, store }: App, durationMs = 1000): Promise<Draft> {
  services.fileSystem.writeFile(RECORDING_PATH, await getAudioBytes(durationMs));
  return store.dispatch(createRecordingDraft(RECORDING_PATH, new Date()));
}

export async function recordTrimmedDraft(app: App): Promise<Draft> {
  const draft = await recordDraft(app);
  await app.store.dispatch(trimDraft(draft.id, CLIP_RANGE));
  return draft;
}
