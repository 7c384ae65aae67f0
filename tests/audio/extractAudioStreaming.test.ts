import { extractAudio } from '@/audio/extractAudio';
import type { TaskOptions } from '@/audio/types';

import { createVideoFile } from '../media';
import {
  createAudioServices,
  INPUT_PATH,
  mockSteppingClock,
  OUTPUT_PATH,
} from './audioTestSupport';

let services: ReturnType<typeof createAudioServices>;

const extract = (options?: TaskOptions) => extractAudio(services, INPUT_PATH, OUTPUT_PATH, options);

function extractUntilFirstProgress() {
  const controller = new AbortController();
  return extract({ signal: controller.signal, onProgress: () => controller.abort() });
}

beforeEach(async () => {
  services = createAudioServices(await createVideoFile({ durationMs: 70_000 }));
});

afterEach(() => jest.restoreAllMocks());

test('reads the video in ranges of at most 64 KiB', async () => {
  const reader = await services.fileSystem.openReader(INPUT_PATH);
  const read = jest.spyOn(reader, 'read');
  jest.spyOn(services.fileSystem, 'openReader').mockResolvedValueOnce(reader);

  await extract();

  expect(Math.max(...read.mock.calls.map(([, byteCount]) => byteCount))).toBeLessThan(65_536);
});

test('stops decoding at the first chunk with sound', async () => {
  await extract();

  expect(services.audioDecoder.decode).toHaveBeenCalledTimes(1);
});

test('reports progress that rises to 1', async () => {
  mockSteppingClock();
  const fractions: number[] = [];

  await extract({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions[0]).toBeLessThan(0.1);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('lets a timer cancel it during the copy', async () => {
  mockSteppingClock();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(extract({ signal: controller.signal })).rejects.toMatchObject({ code: 'cancelled' });

  expect(services.audioDecoder.decode).not.toHaveBeenCalled();
});

test('deletes the output when it is cancelled', async () => {
  await expect(extractUntilFirstProgress()).rejects.toThrow();

  expect(services.fileSystem.getPaths()).toEqual([INPUT_PATH]);
});

test('closes its files when it is cancelled', async () => {
  await expect(extractUntilFirstProgress()).rejects.toThrow();

  expect(services.fileSystem.openHandleCount).toBe(0);
});

test("rejects with the writer's error when a write fails", async () => {
  services.fileSystem.faults.schedule('fail', /^write /);

  await expect(extract()).rejects.toThrow(`write ${OUTPUT_PATH}: injected fault`);
});

test('rejects as unreadable when a read fails during the copy', async () => {
  services.fileSystem.faults.schedule('fail', 1000);

  await expect(extract()).rejects.toMatchObject({ code: 'media_unreadable' });
});
