import { computeEnvelope } from '@/audio/computeEnvelope';
import type { Envelope } from '@/audio/envelope';

import { createAudioFile, createBurst, createTone, decodeAac } from '../media';
import { createAudioServices, INPUT_PATH } from './audioTestSupport';
import { FIELD_OFFSETS, patchBox } from './patchBox';

function findLoudRange(envelope: Envelope) {
  const loudFrames = Array.from(envelope, (peak) => peak > 0.25);
  return { startMs: loudFrames.indexOf(true) * 10, endMs: (loudFrames.lastIndexOf(true) + 1) * 10 };
}

const createLongDraft = () => createAudioFile({ durationMs: 130_000 });

test('has one frame for each 10 ms of totalMs when the file is longer', async () => {
  const services = createAudioServices(await createAudioFile({ durationMs: 1250 }));

  expect(await computeEnvelope(services, INPUT_PATH, 1200)).toHaveLength(120);
});

test('holds the peak amplitude over all channels', async () => {
  const tone = createTone(700, 0.3);
  const signal = (seconds: number, channelIndex: number) =>
    channelIndex === 2 ? tone(seconds, channelIndex) : 0;
  const bytes = await createAudioFile({ durationMs: 1000, signal, channelCount: 6 });

  const envelope = await computeEnvelope(createAudioServices(bytes), INPUT_PATH, 1000);

  expect(envelope[50]).toBeCloseTo(0.3, 1);
});

test('counts a negative sample by its magnitude', async () => {
  const services = createAudioServices(new Uint8Array(1));
  services.audioDecoder.decode.mockResolvedValue([Float32Array.of(0.25, -0.5)]);

  expect(Array.from(await computeEnvelope(services, INPUT_PATH, 20))).toEqual([0.5, 0]);
});

test('aligns a file that has no pre-roll packet', async () => {
  const bytes = await createAudioFile({ durationMs: 1000, signal: createBurst(402, 605) });
  // Presenting the priming packet delays the burst by 23 ms.
  const unprimed = patchBox(bytes, 'elst', { [FIELD_OFFSETS.editMediaTime]: 0 });

  const envelope = await computeEnvelope(createAudioServices(unprimed), INPUT_PATH, 1000);

  expect(findLoudRange(envelope)).toEqual({ startMs: 420, endMs: 630 });
});

test('aligns a sound that crosses a chunk boundary', async () => {
  const signal = createBurst(59_805, 60_295);
  const bytes = await createAudioFile({ durationMs: 61_000, signal, sampleRate: 32_000 });

  const envelope = await computeEnvelope(createAudioServices(bytes), INPUT_PATH, 61_000);

  expect(findLoudRange(envelope)).toEqual({ startMs: 59_800, endMs: 60_300 });
});

test('decodes at most 60 s at a time', async () => {
  const services = createAudioServices(await createLongDraft());

  await computeEnvelope(services, INPUT_PATH, 130_000);

  const chunks = await Promise.all(
    services.audioDecoder.decode.mock.calls.map(([bytes]) => decodeAac(new Uint8Array(bytes))),
  );
  expect(chunks.map(({ channels }) => channels[0].length / 44_100)).toEqual([60, 60, 10]);
});

test('decodes no further chunk after an abort', async () => {
  const services = createAudioServices(await createLongDraft());
  const controller = new AbortController();
  services.audioDecoder.decode.mockImplementation(async () => {
    controller.abort();
    return [new Float32Array(1)];
  });

  await expect(
    computeEnvelope(services, INPUT_PATH, 130_000, { signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });

  expect(services.audioDecoder.decode).toHaveBeenCalledTimes(1);
});

test('rejects when the decoder returns no sample', async () => {
  const services = createAudioServices(new Uint8Array(1));
  services.audioDecoder.decode.mockResolvedValue([]);

  await expect(computeEnvelope(services, INPUT_PATH, 1000)).rejects.toMatchObject({
    code: 'media_unreadable',
  });
});
