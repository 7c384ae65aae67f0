import * as fc from 'fast-check';

import { extractAudio } from '@/audio/extractAudio';
import { AppError } from '@/domain/AppError';

import { createVideoFile } from '../media';
import { createAudioServices, INPUT_PATH, OUTPUT_PATH } from './audioTestSupport';
import { FIELD_OFFSETS, patchBox } from './patchBox';

const PARAMETERS = { seed: 20_270_110, numRuns: 150 };
const MAX_UINT32 = 0xffffffff;
// A valid copy of these videos takes about 150 operations. A count stands in for a time limit.
const MAX_OPERATION_COUNT = 2000;
// The moov box, or the first moof box, is this long at most.
const TABLE_BYTES = 1500;

/** Asserts what holds for any input, and returns the error code, or `draft`. */
async function importAndVerify(bytes: Uint8Array): Promise<string> {
  const services = createAudioServices(bytes);
  const { fileSystem } = services;

  const outcome = await extractAudio(services, INPUT_PATH, OUTPUT_PATH).then(
    () => 'draft',
    (error) => {
      expect(error).toBeInstanceOf(AppError);
      return error.code;
    },
  );

  expect(fileSystem.hasFile(OUTPUT_PATH)).toBe(outcome === 'draft');
  expect(fileSystem.openHandleCount).toBe(0);
  expect(fileSystem.faults.operations.length).toBeLessThan(MAX_OPERATION_COUNT);
  return outcome;
}

describe.each(['mp4', 'mov', 'fastStart', 'fragmented'] as const)('%s layout', (layout) => {
  let video: Uint8Array;

  beforeAll(async () => {
    video = await createVideoFile({ durationMs: 2000, layout, location: '+48.8584+002.2945/' });
  });

  test('rejects a truncated copy as unreadable', async () => {
    // A fragmented file that ends between two fragments is valid, so the last mdat box is cut.
    const min = layout === 'fragmented' ? Buffer.from(video).lastIndexOf('mdat') + 4 : 0;
    const max =
      (layout === 'fragmented' ? Buffer.from(video).lastIndexOf('mfra') - 4 : video.length) - 1;

    await fc.assert(
      fc.asyncProperty(fc.integer({ min, max }), async (byteCount) => {
        expect(await importAndVerify(video.subarray(0, byteCount))).toBe('media_unreadable');
      }),
      PARAMETERS,
    );
  });

  test('ends in a draft or an AppError for random bytes anywhere', async () => {
    const changes = fc.array(fc.tuple(fc.nat(video.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 200,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(changes, async (offsetsAndValues) => {
        const copy = video.slice();
        for (const [offset, value] of offsetsAndValues) copy[offset] = value;
        await importAndVerify(copy);
      }),
      PARAMETERS,
    );
  });

  test('ends in a draft or an AppError for extreme values in the tables', async () => {
    const min = Buffer.from(video).lastIndexOf('moov') - 4;
    const offset = fc.integer({ min, max: Math.min(min + TABLE_BYTES, video.length - 4) });
    const value = fc.constantFrom(0, 1, 8, 0xffff, 0x7fffffff, MAX_UINT32);

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(offset, value), { minLength: 1, maxLength: 3 }),
        async (changes) => {
          const copy = Buffer.from(video);
          for (const [byteOffset, fieldValue] of changes)
            copy.writeUInt32BE(fieldValue, byteOffset);
          await importAndVerify(copy);
        },
      ),
      PARAMETERS,
    );
  });
});

describe('huge counts and sizes', () => {
  let video: Uint8Array;

  beforeAll(async () => {
    video = await createVideoFile({ durationMs: 2000 });
  });

  test.each([
    ['elst', FIELD_OFFSETS.entryCount],
    ['stts', FIELD_OFFSETS.entryCount],
    ['stsc', FIELD_OFFSETS.entryCount],
    ['stco', FIELD_OFFSETS.entryCount],
    ['stsz', FIELD_OFFSETS.sampleCount],
    ['moov', FIELD_OFFSETS.boxSize],
  ])('rejects the maximum count or size in %s', async (type, offset) => {
    const copy = patchBox(video, type, { [offset]: MAX_UINT32 });

    expect(await importAndVerify(copy)).toBe('media_unreadable');
  });

  test('rejects tables that agree on many packets of one byte and one sample', async () => {
    const packetCount = 30_000;
    const sizes = patchBox(video, 'stsz', {
      [FIELD_OFFSETS.uniformSampleSize]: 1,
      [FIELD_OFFSETS.sampleCount]: packetCount,
    });
    const times = patchBox(sizes, 'stts', { 8: packetCount, 12: 1 });
    const chunks = patchBox(times, 'stsc', { [FIELD_OFFSETS.entryCount]: 1, 12: packetCount / 2 });

    expect(await importAndVerify(chunks)).toBe('media_unreadable');
  });

  test('does not load a moov box that claims a gigabyte', async () => {
    const moovSize = 2 ** 30;
    const services = createAudioServices(
      patchBox(video, 'moov', { [FIELD_OFFSETS.boxSize]: moovSize }),
    );
    const reader = await services.fileSystem.openReader(INPUT_PATH);
    const read = jest.fn(reader.read);
    jest
      .spyOn(services.fileSystem, 'openReader')
      .mockResolvedValue({ ...reader, size: 2 * moovSize, read });

    await expect(extractAudio(services, INPUT_PATH, OUTPUT_PATH)).rejects.toThrow(AppError);

    expect(Math.max(...read.mock.calls.map(([, byteCount]) => byteCount))).toBeLessThan(
      video.length,
    );
  });
});
