import { readDurationMs } from '@/audio/readDuration';
import { trimAudio } from '@/audio/trimAudio';
import { AppError, hasErrorCode } from '@/domain/AppError';
import { MAX_RECORDING_MS, MIN_CLIP_MS } from '@/domain/limits';
import { validateSelection } from '@/domain/selection';
import type { Draft, TimeRange } from '@/domain/types';
import type { FilePath, FileSystem } from '@/services/types';
import { runCleanup } from '@/storage/errors';
import { deleteDraftFiles } from '@/storage/files';
import { getDraftPath, getTempAudioPath } from '@/storage/paths';
import type { AppThunk } from '@/store/createAppStore';
import { draftAdded, draftClipChanged, draftRemoved } from '@/store/draftsSlice';
import { selectDraft } from '@/store/selectors';

import { assertInput, assertValid } from './assertions';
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
    // A meow cannot be recorded again, so one failed read must not reject an intact file.
    return await readDurationMs(fileSystem, path).catch(() => readDurationMs(fileSystem, path));
  } catch (cause) {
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
    assertValid(validateSelection(range));
    assertInput(range.startMs >= 0 && range.endMs <= draft.totalMs, 'Select a part of the sound.');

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
