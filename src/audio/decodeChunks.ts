import type { TimeRange } from '@/domain/types';
import type { FilePath, FileSystem } from '@/services/types';

import { type AacTrack, withAacTrack } from './aacTrack';
import { copyAudioRange } from './copyAudioRange';
import { loadMediabunny } from './loadMediabunny';
import { mapReadErrors } from './mapReadErrors';
import { readByteRange } from './readByteRange';
import { getStepOptions, throwIfCancelled } from './task';
import type { AudioServices, TaskOptions } from './types';

/** The lowest common rate that keeps a hiss, which lies above 4 kHz. */
export const DECODE_SAMPLE_RATE = 16_000;

type DecodeOptions = TaskOptions & {
  totalMs: number;
  /** Bounds the memory: the phone's decoder holds all PCM of a chunk twice. */
  chunkMs: number;
};

/** Each channel starts at `range.startMs`, and can be up to a packet longer or shorter than it. */
export type DecodedChunk = { range: TimeRange; channels: Float32Array[] };

async function readFileBytes(fileSystem: FileSystem, path: FilePath): Promise<ArrayBuffer> {
  const reader = await fileSystem.openReader(path);
  try {
    // The copy has a buffer of its own, and the reader's array can be a view of a larger one.
    return new Uint8Array(readByteRange(reader, 0, reader.size)).buffer;
  } finally {
    reader.close();
  }
}

async function readRangeBytes(
  track: AacTrack,
  range: TimeRange,
  options: TaskOptions,
): Promise<ArrayBuffer> {
  const { BufferTarget } = loadMediabunny();
  const target = new BufferTarget();
  await copyAudioRange(track, range, target, options);
  if (!target.buffer) throw new Error('The finalized BufferTarget has no buffer');
  return target.buffer;
}

/**
 * Decodes the first `totalMs` of an `.m4a` that this app wrote, one chunk at a time, until
 * `visitChunk` returns `'stop'`.
 */
export function decodeChunks(
  { fileSystem, audioDecoder }: AudioServices,
  path: FilePath,
  { totalMs, chunkMs, ...options }: DecodeOptions,
  visitChunk: (chunk: DecodedChunk) => 'continue' | 'stop',
): Promise<void> {
  async function decodeChunk(range: TimeRange, bytes: ArrayBuffer) {
    const channels = await audioDecoder.decode(bytes, DECODE_SAMPLE_RATE);
    throwIfCancelled(options);
    if (!channels[0]?.length) throw new Error(`No sample was decoded at ${range.startMs} ms`);
    options.onProgress?.(range.endMs / totalMs);
    return visitChunk({ range, channels });
  }

  return mapReadErrors(path, async () => {
    // A single chunk is the file itself. Copying its packets would take longer than the decode.
    if (totalMs <= chunkMs) {
      await decodeChunk({ startMs: 0, endMs: totalMs }, await readFileBytes(fileSystem, path));
      return;
    }
    await withAacTrack(fileSystem, path, async (track) => {
      for (let startMs = 0; startMs < totalMs; startMs += chunkMs) {
        const range = { startMs, endMs: Math.min(startMs + chunkMs, totalMs) };
        const stepOptions = getStepOptions(options, startMs / totalMs, range.endMs / totalMs);
        const bytes = await readRangeBytes(track, range, stepOptions);
        if ((await decodeChunk(range, bytes)) === 'stop') return;
      }
    });
  });
}
