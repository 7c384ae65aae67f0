import { AppError } from '@/domain/AppError';
import type { FilePath, FileSystem } from '@/services/types';

import { withAacTrack } from './aacTrack';

/** The duration of the file's AAC track, floored to `TIME_STEP_MS`. */
export async function readDurationMs(fileSystem: FileSystem, path: FilePath): Promise<number> {
  try {
    return await withAacTrack(fileSystem, path, async (track) => track.totalMs);
  } catch (error) {
    // `no_sound` and `unsupported_codec` describe a video. A recording with either is corrupt.
    throw new AppError('media_unreadable', `Cannot read the duration of ${path}`, { cause: error });
  }
}
