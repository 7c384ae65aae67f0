import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePath, FileSystem } from '../types';

export const PICKER_DIRECTORY = Paths.join(Paths.cache, 'ImagePicker');

/** Resolved on each use, because iOS moves the documents directory when the app is updated. */
export function resolveUri(path: FilePath): string {
  return path.startsWith('file:') ? path : Paths.join(Paths.document, path);
}

const getFile = (path: FilePath) => new File(resolveUri(path));

function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFileSystem: FileSystem = {
  cacheDirectories: [
    Paths.join(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'),
    Paths.join(Paths.cache, 'ImageManipulator'),
    PICKER_DIRECTORY,
  ],

  // The image loaders ignore the query of a file URI, but include it in their cache keys.
  getImageUri: (path, revision) => `${resolveUri(path)}?revision=${revision}`,

  getAvailableBytes: () => Paths.availableDiskSpace,

  exists: async (path) => Paths.info(resolveUri(path)).exists,

  // Directory.list() would create a native object and parse a URL for each of thousands of files.
  list: async (directory) => new Directory(resolveUri(directory)).info().files ?? [],

  // Android reports 0 for a missing file.
  getModifiedTime: async (path) => getFile(path).lastModified || null,

  async openReader(path) {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      read(byteOffset, byteCount) {
        handle.offset = byteOffset;
        return handle.readBytes(byteCount);
      },
      close: () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write(byteOffset, bytes) {
        handle.offset = byteOffset;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },

  async copy(source, destination) {
    await getFile(source).copy(prepareDestination(destination), { overwrite: true });
  },

  async move(source, destination) {
    await getFile(source).move(prepareDestination(destination), { overwrite: true });
  },

  async delete(path) {
    const uri = resolveUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
