import { readDurationMs } from '@/audio/readDuration';

import { createAudioFile, createVideoFile } from '../media';
import { createAudioServices, INPUT_PATH } from './audioTestSupport';

const readDurationOf = (bytes: Uint8Array) =>
  readDurationMs(createAudioServices(bytes).fileSystem, INPUT_PATH);

test.each([
  [2298, 2200],
  [499, 400],
  [500, 500],
  [60_250, 60_200],
])('floors %d ms to %d ms', async (durationMs, expectedMs) => {
  expect(await readDurationOf(await createAudioFile({ durationMs }))).toBe(expectedMs);
});

test('rejects an empty file', async () => {
  await expect(readDurationOf(new Uint8Array())).rejects.toMatchObject({
    code: 'media_unreadable',
  });
});

test('rejects a recording that was killed before its moov box was written', async () => {
  const bytes = await createAudioFile({ durationMs: 500 });

  await expect(readDurationOf(bytes.subarray(0, 2000))).rejects.toMatchObject({
    code: 'media_unreadable',
  });
});

test('rejects a file without audio as unreadable', async () => {
  const bytes = await createVideoFile({ durationMs: 1000, audioCodecs: [] });

  await expect(readDurationOf(bytes)).rejects.toMatchObject({ code: 'media_unreadable' });
});

test('rejects a missing file', async () => {
  const { fileSystem } = createAudioServices(new Uint8Array());

  await expect(readDurationMs(fileSystem, 'missing')).rejects.toMatchObject({
    code: 'media_unreadable',
  });
});
