import { extractAudio } from '@/audio/extractAudio';
import type { TaskOptions } from '@/audio/types';
import type { Draft } from '@/domain/types';
import type { FilePath } from '@/services/types';
import { runCleanup, toWriteError } from '@/storage/errors';
import { getTempAudioPath } from '@/storage/paths';
import type { AppThunk } from '@/store/createAppStore';

import { createDraft } from './drafts';

/** Creates a draft from the video's sound. `videoPath` is deleted in every outcome. */
export function importVideo(videoPath: FilePath, options: TaskOptions): AppThunk<Draft> {
  // The extraction can take many seconds, so it runs outside the queue.
  return async (dispatch, _getState, { services }) => {
    const { fileSystem } = services;
    const importedAt = new Date();
    const id = services.createId();
    const outputPath = getTempAudioPath(id);
    try {
      const { totalMs, createdAt } = await extractAudio(services, videoPath, outputPath, options);
      return await dispatch(
        createDraft(outputPath, {
          id,
          source: 'video',
          totalMs,
          capturedAt: (createdAt ?? importedAt).toISOString(),
          isDateFromVideo: createdAt !== null,
        }),
      );
    } catch (error) {
      // The free space is measured before the cleanup changes it.
      const writeError = toWriteError(fileSystem, error);
      await runCleanup(() => fileSystem.delete(outputPath));
      throw writeError;
    } finally {
      await runCleanup(() => fileSystem.delete(videoPath));
    }
  };
}
