import type { FilePath, FileSystem } from '@/services/types';

import {
  AUDIO_DIRECTORY,
  DRAFT_DIRECTORY,
  getAudioPath,
  getTempAudioPath,
  parseDraftPath,
  PHOTO_DIRECTORY,
  type StoredDraft,
  TEMP_DIRECTORY,
} from './paths';

const MAX_TEMP_AGE_MS = 24 * 60 * 60 * 1000;

export function isExpired(timeMs: number): boolean {
  return Date.now() - timeMs > MAX_TEMP_AGE_MS;
}

export async function listPaths(fileSystem: FileSystem, directory: FilePath): Promise<FilePath[]> {
  const prefix = directory.endsWith('/') ? directory : `${directory}/`;
  return (await fileSystem.list(directory)).map((name) => prefix + name);
}

export async function listDrafts(fileSystem: FileSystem): Promise<StoredDraft[]> {
  const paths = await listPaths(fileSystem, DRAFT_DIRECTORY);
  return paths.map(parseDraftPath).filter((draft) => draft !== null);
}

/** Deletes the draft's own file last, so that a later launch still finds an interrupted deletion. */
export async function deleteDraftFiles(
  fileSystem: FileSystem,
  draft: StoredDraft,
  { isSaved }: { isSaved: boolean },
): Promise<void> {
  // A failed save can leave audio that no record names.
  if (!isSaved) await fileSystem.delete(getAudioPath(draft.id));
  await fileSystem.delete(getTempAudioPath(draft.id));
  await fileSystem.delete(draft.tempUri);
}

/** Deletes the audio of deleted entries, and any draft of theirs that a save failed to remove. */
export async function deleteEntryFiles(
  fileSystem: FileSystem,
  entryIds: readonly string[],
): Promise<void> {
  for (const draft of await listDrafts(fileSystem)) {
    if (entryIds.includes(draft.id)) await deleteDraftFiles(fileSystem, draft, { isSaved: true });
  }
  await Promise.all(entryIds.map((entryId) => fileSystem.delete(getAudioPath(entryId))));
}

export async function purgeTempFiles(fileSystem: FileSystem): Promise<void> {
  for (const directory of [...fileSystem.cacheDirectories, TEMP_DIRECTORY]) {
    for (const path of await listPaths(fileSystem, directory)) {
      const modifiedTime = await fileSystem.getModifiedTime(path);
      if (modifiedTime !== null && isExpired(modifiedTime)) await fileSystem.delete(path);
    }
  }
}

export async function deleteAllFiles(fileSystem: FileSystem): Promise<void> {
  const directories = [DRAFT_DIRECTORY, TEMP_DIRECTORY, AUDIO_DIRECTORY, PHOTO_DIRECTORY];
  for (const directory of [...fileSystem.cacheDirectories, ...directories]) {
    await fileSystem.delete(directory);
  }
}
