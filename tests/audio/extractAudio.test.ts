import { extractAudio } from '@/audio/extractAudio';

import { createBurst, createVideoFile, decodeAac, SILENCE, SWEEP } from '../media';
import { createAudioServices, INPUT_PATH, measureError, OUTPUT_PATH } from './audioTestSupport';
import { FIELD_OFFSETS, MOVIE_TIMESCALE, patchBox } from './patchBox';

const SWEEP_VIDEO = { durationMs: 3000, signal: SWEEP };
const MAX_RMS_ERROR = 0.01;

async function extractFrom(bytes: Uint8Array) {
  const services = createAudioServices(bytes);
  const audio = await extractAudio(services, INPUT_PATH, OUTPUT_PATH);
  return { ...audio, output: services.fileSystem.readFile(OUTPUT_PATH) };
}

async function measureSweepError(output: Uint8Array, startMs: number) {
  const { channels, sampleRate } = await decodeAac(output);
  return measureError(channels[0], sampleRate, SWEEP, startMs);
}

describe('containers', () => {
  test.each(['mp4', 'mov', 'fastStart', 'fragmented'] as const)(
    'copies the audio of the %s layout',
    async (layout) => {
      const { totalMs, output } = await extractFrom(
        await createVideoFile({ ...SWEEP_VIDEO, layout }),
      );

      expect(totalMs).toBe(3000);
      expect(await measureSweepError(output, 0)).toBeLessThan(MAX_RMS_ERROR);
    },
  );

  test('selects an AAC track that follows another audio track', async () => {
    const video = await createVideoFile({
      ...SWEEP_VIDEO,
      audioCodecs: ['pcm-s16', 'aac'],
      layout: 'mov',
    });

    const { output } = await extractFrom(video);

    expect(await measureSweepError(output, 0)).toBeLessThan(MAX_RMS_ERROR);
  });

  test('accepts data that follows the last box', async () => {
    const video = Buffer.concat([
      await createVideoFile(SWEEP_VIDEO),
      Buffer.from('vendor trailer'),
    ]);

    expect((await extractFrom(video)).totalMs).toBe(3000);
  });
});

describe('timeline', () => {
  test('omits the time before audio that starts late', async () => {
    const video = await createVideoFile({ durationMs: 3000, audioStartMs: 1500 });

    expect((await extractFrom(video)).totalMs).toBe(3000);
  });

  test('omits a late start that is stored as a long first packet', async () => {
    const video = await createVideoFile({ durationMs: 3000, audioStartMs: 1500 });
    // The file's two stts entries become one packet of 1 s, and 130 packets of 1,024 samples.
    const longFirstPacket = patchBox(video, 'stts', { 8: 1, 12: 44_100, 16: 130, 20: 1024 });
    const withoutEdits = patchBox(longFirstPacket, 'elst', { [FIELD_OFFSETS.entryCount]: 0 });

    expect((await extractFrom(withoutEdits)).totalMs).toBe(3000);
  });

  test('ends where the edit list ends', async () => {
    const video = patchBox(await createVideoFile(SWEEP_VIDEO), 'elst', {
      [FIELD_OFFSETS.editDuration]: 1.25 * MOVIE_TIMESCALE,
    });

    const { totalMs, output } = await extractFrom(video);

    expect(totalMs).toBe(1200);
    expect((await decodeAac(output)).channels[0].length).toBe(52_920);
  });

  test('starts where the edit list starts', async () => {
    const video = patchBox(await createVideoFile(SWEEP_VIDEO), 'elst', {
      [FIELD_OFFSETS.editMediaTime]: 1024 + 44_100,
    });

    const { output } = await extractFrom(video);

    expect(await measureSweepError(output, 1000)).toBeLessThan(MAX_RMS_ERROR);
  });

  test('treats an edit duration of 0 as the whole track', async () => {
    const video = patchBox(await createVideoFile(SWEEP_VIDEO), 'elst', {
      [FIELD_OFFSETS.editDuration]: 0,
    });

    expect((await extractFrom(video)).totalMs).toBe(3000);
  });
});

describe('metadata', () => {
  test('returns the creation date', async () => {
    const createdAt = new Date('2023-05-06T07:08:09Z');

    const audio = await extractFrom(await createVideoFile({ durationMs: 1000, createdAt }));

    expect(audio.createdAt).toEqual(createdAt);
  });

  test.each([
    ['missing', undefined],
    ['that of an unset clock', new Date('2000-01-01T00:05:00Z')],
    ['in the future', new Date('2999-01-01T00:00:00Z')],
  ])('returns no creation date when it is %s', async (_, createdAt) => {
    const audio = await extractFrom(await createVideoFile({ durationMs: 1000, createdAt }));

    expect(audio.createdAt).toBeNull();
  });

  test('does not copy the location', async () => {
    const location = '+48.8584+002.2945/';
    const video = await createVideoFile({ durationMs: 1000, layout: 'mov', location });

    const { output } = await extractFrom(video);

    expect(Buffer.from(video).includes(location)).toBe(true);
    expect(Buffer.from(output).includes(location)).toBe(false);
  });
});

describe('outcomes', () => {
  test.each([
    ['no_sound', 'no audio track', { durationMs: 1000, audioCodecs: [] }],
    ['no_sound', 'only zero samples', { durationMs: 1000, signal: SILENCE }],
    ['too_short', '499 ms of audio', { durationMs: 499 }],
  ])('rejects with %s for a video with %s', async (code, _, options) => {
    await expect(extractFrom(await createVideoFile(options))).rejects.toMatchObject({ code });
  });

  test('names the format of audio that is not AAC', async () => {
    const video = await createVideoFile({
      durationMs: 1000,
      audioCodecs: ['pcm-s16'],
      layout: 'mov',
    });

    await expect(extractFrom(video)).rejects.toMatchObject({
      code: 'unsupported_codec',
      detail: 'PCM',
    });
  });

  test('accepts exactly 500 ms', async () => {
    expect((await extractFrom(await createVideoFile({ durationMs: 500 }))).totalMs).toBe(500);
  });

  test('accepts a sound of -60 dBFS in one of six channels', async () => {
    const burst = createBurst(400, 600, 0.001);
    const signal = (seconds: number, channelIndex: number) =>
      channelIndex === 4 ? burst(seconds, channelIndex) : 0;
    const video = await createVideoFile({ durationMs: 1000, signal, channelCount: 6 });

    expect((await extractFrom(video)).totalMs).toBe(1000);
  });

  test('accepts a sound that follows a silent first minute', async () => {
    const signal = createBurst(60_500, 60_900);
    const video = await createVideoFile({ durationMs: 61_000, signal, sampleRate: 8000 });

    expect((await extractFrom(video)).totalMs).toBe(61_000);
  });

  test('rejects a video over 60 minutes before it writes', async () => {
    const video = await createVideoFile({ durationMs: 3_600_100, sampleRate: 8000 });
    const services = createAudioServices(video);
    const openWriter = jest.spyOn(services.fileSystem, 'openWriter');

    await expect(extractAudio(services, INPUT_PATH, OUTPUT_PATH)).rejects.toMatchObject({
      code: 'video_too_long',
    });

    expect(openWriter).not.toHaveBeenCalled();
  });
});
