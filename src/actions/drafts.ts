import { readDurationMs } from '@/audio/readDuration';
import { trimAudio } from '@/audio/trimAudio';
import { AppError, hasErrorCode } from '@/domain/AppError';
import { MAX_CLIP_MS, MAX_RECORDING_MS, MIN_CLIP_MS } from '@/domain/limits';
import type { Draft, TimeRange } from '@/domain/types';
import type { FilePath, FileSystem } from '@/services/types';
import { runCleanup } from '@/storage/errors';
import { deleteDraftFiles } from '@/storage/files';
import { getDraftPath, getTempAudioPath } from '@/storage/paths';
import type { AppThunk } from '@/store/createAppStore';
import { draftAdded, draftClipChanged, draftRemoved } from '@/store/draftsSlice';
import { selectDraft } from '@/store/selectors';

import { assertInput } from './assertions';
import { createQueuedThunk } from './createQueuedThunk';

/** Moves the audio file at `path` into the drafts. */
export function createDraft(path: FilePath, fields: Omit<Draft, 'tempUri'>): AppThunk<Draft> {
  return createQueuedThunk(async ({ fileSystem, dispatch }) => {
    const draftFields = { ...fields, createdAt: new Date().toISOString() };
    const draft = { ...draftFields, tempUri: getDraftPath(draftFields) };
    await fileSystem.move(path, draft.tempUri);
    dispatch(draftAdded(draft));
    return draft;
  });
}

async function readRecordingDurationMs(fileSystem: FileSystem, path: FilePath): Promise<number> {
  try {
    return await readDurationMs(fileSystem, path);
  } catch (cause) {
    // The file stays until the 24 h purge: the cause can be a failed read of an intact recording.
    throw new AppError('recording_unreadable', `Cannot read the recording "${path}"`, { cause });
  }
}

/** `path` is the recorder's file. After a failed write it still exists, for a retry. */
export function createRecordingDraft(path: FilePath, startedAt: Date): AppThunk<Draft> {
  return async (dispatch, _getState, { services: { fileSystem, createId } }) => {
    const durationMs = await readRecordingDurationMs(fileSystem, path);
    if (durationMs < MIN_CLIP_MS) {
      await runCleanup(() => fileSystem.delete(path));
      throw new AppError('too_short', `durationMs (${durationMs}) is less than ${MIN_CLIP_MS}`);
    }
    return dispatch(
      createDraft(path, {
        id: createId(),
        source: 'mic',
        totalMs: Math.min(durationMs, MAX_RECORDING_MS),
        capturedAt: startedAt.toISOString(),
        isDateFromVideo: false,
      }),
    );
  };
}

/** Writes `range` of the draft as its clip, which replaces any earlier clip. */
export function trimDraft(draftId: string, range: TimeRange): AppThunk {
  return createQueuedThunk(async (context) => {
    const { dispatch, getState } = context;
    const draft = selectDraft(getState(), draftId);
    assertInput(draft, 'This meow was already saved or discarded.');
    const { startMs, endMs } = range;
    const durationMs = endMs - startMs;
    assertInput(
      startMs >= 0 &&
        endMs <= draft.totalMs &&
        durationMs >= MIN_CLIP_MS &&
        durationMs <= MAX_CLIP_MS,
      'Select between 0.5 and 60 seconds.',
    );

    dispatch(draftClipChanged({ draftId, clip: undefined }));
    try {
      const clip = await trimAudio(context, draft.tempUri, getTempAudioPath(draftId), range);
      dispatch(draftClipChanged({ draftId, clip }));
    } catch (cause) {
      if (!hasErrorCode(cause, 'media_unreadable')) throw cause;
      throw new AppError('draft_unreadable', `Cannot read the draft "${draft.tempUri}"`, { cause });
    }
  });
}

export function discardDraft(draftId: string): AppThunk {
  return createQueuedThunk(async ({ fileSystem, storage, dispatch, getState }) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) return;
    dispatch(draftClipChanged({ draftId, clip: undefined }));
    const isSaved = storage.findEntry(draftId) !== undefined;
    await deleteDraftFiles(fileSystem, draft, { isSaved });
    dispatch(draftRemoved(draftId));
  });
}
