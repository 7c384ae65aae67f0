import { trimAudio } from '@/audio/trimAudio';

import { createAudioFile, createBurst, decodeAac, SWEEP } from '../media';
import { createAudioServices, INPUT_PATH, measureError, OUTPUT_PATH } from './audioTestSupport';

const RANGE = { startMs: 2000, endMs: 5500 };
// The codec's own error is below this, and a shift of one sample is several times above it.
const MAX_RMS_ERROR = 0.01;

async function trimSweep(range = RANGE, format = {}) {
  const bytes = await createAudioFile({ durationMs: 6000, signal: SWEEP, ...format });
  const services = createAudioServices(bytes);
  await trimAudio(services, INPUT_PATH, OUTPUT_PATH, range);
  return decodeAac(services.fileSystem.readFile(OUTPUT_PATH));
}

describe.each([
  { sampleRate: 32_000, channelCount: 1 },
  { sampleRate: 44_100, channelCount: 1 },
  { sampleRate: 48_000, channelCount: 2 },
])('$sampleRate Hz with $channelCount channels', (format) => {
  test('writes exactly the sample count of the range', async () => {
    const { channels } = await trimSweep(RANGE, format);

    expect(channels[0].length).toBe(3.5 * format.sampleRate);
  });

  test('writes the samples of the range', async () => {
    const { channels, sampleRate } = await trimSweep(RANGE, format);

    expect(measureError(channels[0], sampleRate, SWEEP, 2000)).toBeLessThan(MAX_RMS_ERROR);
  });
});

test('starts without distortion', async () => {
  const { channels, sampleRate } = await trimSweep();

  const firstPacket = channels[0].subarray(0, 1024);
  expect(measureError(firstPacket, sampleRate, SWEEP, 2000)).toBeLessThan(MAX_RMS_ERROR);
});

test('keeps each sample when the range is the whole draft', async () => {
  const { channels } = await trimSweep({ startMs: 0, endMs: 6000 });

  expect(channels[0].length).toBe(6 * 44_100);
});

test('returns the path and the duration of the clip', async () => {
  const services = createAudioServices(await createAudioFile({ durationMs: 6000 }));

  const clip = await trimAudio(services, INPUT_PATH, OUTPUT_PATH, RANGE);

  expect(clip).toMatchObject({ path: OUTPUT_PATH, durationMs: 3500 });
});

test('returns 100 normalized peaks of the range', async () => {
  const signal = createBurst(3005, 3495, 0.1);
  const services = createAudioServices(await createAudioFile({ durationMs: 6000, signal }));

  const clip = await trimAudio(services, INPUT_PATH, OUTPUT_PATH, { startMs: 2000, endMs: 4000 });

  const expected = Array.from({ length: 100 }, (_, index) => (index >= 50 && index < 75 ? 1 : 0));
  expect(clip.waveform.map(Math.round)).toEqual(expected);
});

test('rejects a range that ends after the draft', async () => {
  const services = createAudioServices(await createAudioFile({ durationMs: 5000 }));

  await expect(trimAudio(services, INPUT_PATH, OUTPUT_PATH, RANGE)).rejects.toMatchObject({
    code: 'media_unreadable',
  });
});

test("rejects with the writer's error when a write fails", async () => {
  const services = createAudioServices(await createAudioFile({ durationMs: 6000 }));
  services.fileSystem.faults.schedule('fail', /^write /);

  await expect(trimAudio(services, INPUT_PATH, OUTPUT_PATH, RANGE)).rejects.toThrow(
    'injected fault',
  );
});

test('deletes the output when the decoder fails', async () => {
  const services = createAudioServices(await createAudioFile({ durationMs: 6000 }));
  services.audioDecoder.decode.mockRejectedValue(new Error('Decoder failure'));

  await expect(trimAudio(services, INPUT_PATH, OUTPUT_PATH, RANGE)).rejects.toThrow();

  expect(services.fileSystem.getPaths()).toEqual([INPUT_PATH]);
});
