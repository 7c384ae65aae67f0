import type { StreamTargetChunk } from 'mediabunny';

import type { TimeRange } from '@/domain/types';
import type { FilePath, FileSystem } from '@/services/types';

import type { AacTrack } from './aacTrack';
import { copyAudioRange } from './copyAudioRange';
import { loadMediabunny } from './loadMediabunny';
import type { TaskOptions } from './types';

const WRITE_CHUNK_BYTES = 256 * 1024;

/** Streams `range` of `track` to `outputPath`. A failed write rejects with the writer's error. */
export async function writeAudioRange(
  fileSystem: FileSystem,
  track: AacTrack,
  range: TimeRange,
  outputPath: FilePath,
  options?: TaskOptions,
): Promise<void> {
  const { StreamTarget } = loadMediabunny();
  const writer = await fileSystem.openWriter(outputPath);
  // To the muxer's caller, a failed write looks like any error that a corrupt input causes.
  let writeError: unknown;
  const stream = new WritableStream<StreamTargetChunk>({
    write({ position, data }) {
      try {
        writer.write(position, data);
      } catch (error) {
        writeError = error;
        throw error;
      }
    },
  });
  const target = new StreamTarget(stream, { chunked: true, chunkSize: WRITE_CHUNK_BYTES });
  try {
    await copyAudioRange(track, range, target, options);
  } catch (error) {
    throw writeError ?? error;
  } finally {
    await writer.close();
  }
}

/** Runs `createFile`, and deletes `outputPath` when it rejects. */
export async function deleteOnFailure<T>(
  fileSystem: FileSystem,
  outputPath: FilePath,
  createFile: () => Promise<T>,
): Promise<T> {
  try {
    return await createFile();
  } catch (error) {
    await fileSystem.delete(outputPath);
    throw error;
  }
}
