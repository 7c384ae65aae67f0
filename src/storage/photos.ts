import type { Cat } from '@/domain/types';
import type { FilePath, FileSystem } from '@/services/types';

import { listPaths } from './files';
import { getPhotoPath, PHOTO_DIRECTORY } from './paths';

function getBackupPath(catId: string): string {
  return `${getPhotoPath(catId)}.bak`;
}

/**
 * The file system has no atomic replacement, so the old photo stays as a backup until
 * `writeRecord` has succeeded. After a failure, `reconcilePhotos` restores it.
 */
export async function replacePhoto(
  fileSystem: FileSystem,
  catId: string,
  sourcePath: FilePath,
  writeRecord: () => Promise<void>,
): Promise<void> {
  const photoPath = getPhotoPath(catId);
  const backupPath = getBackupPath(catId);
  // An existing backup is the last saved photo, which an earlier failure has not restored.
  if (!(await fileSystem.exists(backupPath)) && (await fileSystem.exists(photoPath))) {
    await fileSystem.move(photoPath, backupPath);
  }
  await fileSystem.copy(sourcePath, photoPath);
  await writeRecord();
  await fileSystem.delete(backupPath);
}

/** Restores the backups of failed replacements, and deletes the photos that no cat has. */
export async function reconcilePhotos(
  fileSystem: FileSystem,
  cats: readonly Cat[],
  onRestore: (catId: string) => void,
): Promise<void> {
  const unusedPaths = new Set(await listPaths(fileSystem, PHOTO_DIRECTORY));
  for (const { id, photoUri } of cats) {
    if (photoUri === null) continue;
    unusedPaths.delete(photoUri);
    if (unusedPaths.delete(getBackupPath(id))) {
      await fileSystem.move(getBackupPath(id), photoUri);
      onRestore(id);
    }
  }
  for (const path of unusedPaths) await fileSystem.delete(path);
}
