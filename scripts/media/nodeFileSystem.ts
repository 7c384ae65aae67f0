import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FilePath, FileSystem } from '@/services/types';

/** A `FileSystem` on the real disk. It also accepts absolute paths and `file:` URIs. */
export function createNodeFileSystem(documentsDirectory: string): FileSystem {
  const resolve = (filePath: FilePath) =>
    filePath.startsWith('file:')
      ? fileURLToPath(filePath)
      : path.resolve(documentsDirectory, filePath);

  function prepareDestination(filePath: FilePath): string {
    fs.mkdirSync(path.dirname(resolve(filePath)), { recursive: true });
    return resolve(filePath);
  }

  return {
    cacheDirectories: [],
    getImageUri: (filePath, revision) => `${pathToFileURL(resolve(filePath))}?revision=${revision}`,
    getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(documentsDirectory);
      return bavail * bsize;
    },
    exists: async (filePath) => fs.existsSync(resolve(filePath)),
    list: async (directory) =>
      fs.existsSync(resolve(directory)) ? fs.readdirSync(resolve(directory)) : [],
    getModifiedTime: async (filePath) =>
      fs.statSync(resolve(filePath), { throwIfNoEntry: false })?.mtimeMs ?? null,
    async openReader(filePath) {
      const descriptor = fs.openSync(resolve(filePath), 'r');
      return {
        size: fs.fstatSync(descriptor).size,
        read(byteOffset, byteCount) {
          const bytes = new Uint8Array(byteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, byteOffset));
        },
        close: () => fs.closeSync(descriptor),
      };
    },
    async openWriter(filePath) {
      const descriptor = fs.openSync(prepareDestination(filePath), 'w');
      return {
        write: (byteOffset, bytes) => fs.writeSync(descriptor, bytes, 0, bytes.length, byteOffset),
        close: async () => fs.closeSync(descriptor),
      };
    },
    copy: async (source, destination) =>
      fs.copyFileSync(resolve(source), prepareDestination(destination)),
    move: async (source, destination) =>
      fs.renameSync(resolve(source), prepareDestination(destination)),
    delete: async (filePath) => fs.rmSync(resolve(filePath), { recursive: true, force: true }),
  };
}
