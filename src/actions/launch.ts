import { AppError } from '@/domain/AppError';
import { runCleanup } from '@/storage/errors';
import {
  deleteDraftFiles,
  isExpired,
  listDrafts,
  listPaths,
  purgeTempFiles,
} from '@/storage/files';
import { AUDIO_DIRECTORY, getAudioPath } from '@/storage/paths';
import type { AppThunk } from '@/store/createAppStore';
import { draftsListed } from '@/store/draftsSlice';
import { selectDraft, selectEntries } from '@/store/selectors';
import { launchStateChanged, missingAudioListed } from '@/store/sessionSlice';

import { cleanUpPhotos } from './cats';
import { type ActionContext, createQueuedThunk } from './createQueuedThunk';
import { completeDeletions } from './entries';

/** Never rejects: the outcome is the launch state. Dispatch it again to retry. */
export function loadDiary(): AppThunk {
  return createQueuedThunk(async ({ fileSystem, storage, dispatch }) => {
    // A second read could return a failed write from the read cache of iOS.
    if (storage.isLoaded) return;
    dispatch(launchStateChanged({ status: 'loading' }));
    try {
      await storage.load(fileSystem);
      dispatch(launchStateChanged({ status: 'ready' }));
    } catch (error) {
      const errorCode = error instanceof AppError ? error.code : 'diary_unreadable';
      dispatch(launchStateChanged({ status: 'failed', errorCode }));
    }
  });
}

/** Flags the entries without audio, and drops the tombstones whose audio is gone. */
export async function checkAudioFiles(context: ActionContext): Promise<void> {
  const { fileSystem, storage, dispatch, getState } = context;
  const audioPaths = new Set(await listPaths(fileSystem, AUDIO_DIRECTORY));
  const entries = selectEntries(getState()).filter((entry) => !audioPaths.has(entry.audioUri));
  dispatch(missingAudioListed(entries.map((entry) => entry.id)));
  storage.dropTombstones(storage.getTombstones().filter((id) => !audioPaths.has(getAudioPath(id))));
}

/** Offers the drafts of earlier launches, and deletes those that are saved or expired. */
async function restoreDrafts(context: ActionContext): Promise<void> {
  const { fileSystem, storage, dispatch, getState } = context;
  const deletedIds = new Set(storage.getTombstones());
  const unfinishedDrafts = [];
  for (const draft of await listDrafts(fileSystem)) {
    const isOpen = selectDraft(getState(), draft.id) !== undefined;
    const isSaved = storage.findEntry(draft.id) !== undefined || deletedIds.has(draft.id);
    if (!isOpen && (isSaved || isExpired(Date.parse(draft.createdAt)))) {
      await runCleanup(() => deleteDraftFiles(fileSystem, draft, { isSaved }));
    } else {
      unfinishedDrafts.push(draft);
    }
  }
  dispatch(draftsListed(unfinishedDrafts));
}

/**
 * Brings the files into agreement with the diary. Listing a directory blocks the JavaScript
 * thread, so dispatch it after the first paint. Never rejects: each check is a cleanup.
 */
export function runLaunchChecks(): AppThunk {
  return createQueuedThunk(async (context) => {
    if (!context.storage.isLoaded) return;
    // The picker's copy of a video can keep an old modified time, so this purge comes first,
    // before an import can start.
    await runCleanup(() => purgeTempFiles(context.fileSystem));
    await runCleanup(() => restoreDrafts(context));
    await runCleanup(() => checkAudioFiles(context));
    await completeDeletions(context);
    await cleanUpPhotos(context);
  });
}
