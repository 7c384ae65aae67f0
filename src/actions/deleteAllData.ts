import { runCleanup } from '@/storage/errors';
import { deleteAllFiles, listDrafts } from '@/storage/files';
import type { AppThunk } from '@/store/createAppStore';
import { draftsListed } from '@/store/draftsSlice';
import { sessionReset } from '@/store/sessionSlice';

import { createQueuedThunk } from './createQueuedThunk';
import { checkAudioFiles } from './launch';

/** Also works when the diary is unreadable, and ends in a ready, empty diary. */
export function deleteAllData(): AppThunk {
  return createQueuedThunk(async (context) => {
    const { fileSystem, storage, dispatch } = context;
    try {
      // Files go first here: on a full disk, even removing a key needs the space that they free.
      await deleteAllFiles(fileSystem);
      await storage.clear();
    } catch (error) {
      await runCleanup(async () => {
        dispatch(draftsListed(await listDrafts(fileSystem)));
        await checkAudioFiles(context);
      });
      throw error;
    }
    dispatch(draftsListed([]));
    dispatch(sessionReset());
  });
}
