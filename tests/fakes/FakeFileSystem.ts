import type { ByteReader, ByteWriter, FilePath, FileSystem } from '@/services/types';

import { FaultInjector } from './FaultInjector';

export const RECORDER_CACHE_DIRECTORY = 'file:///cache/ExpoAudio';
export const PICKER_CACHE_DIRECTORY = 'file:///cache/ImagePicker';

const AVAILABLE_BYTES = 8 * 1024 ** 3;

/** `buffer` can be longer than `size`, so that appending takes amortized constant time. */
type StoredFile = { buffer: Uint8Array; size: number; modifiedTime: number | null };

/** An in-memory file system. A directory exists while it contains a file. */
export class FakeFileSystem implements FileSystem {
  readonly cacheDirectories = [RECORDER_CACHE_DIRECTORY, PICKER_CACHE_DIRECTORY];
  /** The number of readers and writers that have not been closed. */
  openHandleCount = 0;
  readonly faults: FaultInjector;
  private documentsUri = 'file:///container-0/Documents/';
  private containerCount = 1;
  private files = new Map<string, StoredFile>();

  constructor(faults = new FaultInjector()) {
    this.faults = faults;
  }

  getImageUri(path: FilePath, revision: number): string {
    return `${this.resolve(path)}?revision=${revision}`;
  }

  getAvailableBytes(): number {
    return this.faults.isDiskFull ? 0 : AVAILABLE_BYTES;
  }

  async exists(path: FilePath): Promise<boolean> {
    this.faults.beginOperation('exists', path);
    return this.hasFile(path) || this.findDescendants(path).length > 0;
  }

  async list(directory: FilePath): Promise<string[]> {
    this.faults.beginOperation('list', directory);
    const prefixLength = this.resolve(directory).length + 1;
    const names = this.findDescendants(directory).map((uri) => uri.slice(prefixLength));
    return [...new Set(names.map((name) => name.split('/')[0]))];
  }

  async getModifiedTime(path: FilePath): Promise<number | null> {
    this.faults.beginOperation('getModifiedTime', path);
    return this.files.get(this.resolve(path))?.modifiedTime ?? null;
  }

  async openReader(path: FilePath): Promise<ByteReader> {
    this.faults.beginOperation('openReader', path);
    const file = this.getFile(path);
    const handle = this.openHandle(path);
    return {
      size: file.size,
      read: (byteOffset, byteCount) => {
        handle.assertOpen();
        this.faults.beginOperation('read', path);
        return file.buffer.slice(byteOffset, Math.min(byteOffset + byteCount, file.size));
      },
      close: handle.close,
    };
  }

  async openWriter(path: FilePath): Promise<ByteWriter> {
    this.faults.beginOperation('openWriter', path);
    this.writeFile(path, new Uint8Array());
    const file = this.getFile(path);
    const handle = this.openHandle(path);
    return {
      write: (byteOffset, bytes) => {
        handle.assertOpen();
        this.faults.beginOperation('write', path);
        this.faults.assertSpaceAvailable();
        file.size = Math.max(file.size, byteOffset + bytes.length);
        if (file.size > file.buffer.length) {
          const buffer = new Uint8Array(file.size * 2);
          buffer.set(file.buffer);
          file.buffer = buffer;
        }
        file.buffer.set(bytes, byteOffset);
      },
      close: async () => handle.close(),
    };
  }

  /** A copy that fails midway leaves a truncated `destination`. */
  async copy(source: FilePath, destination: FilePath): Promise<void> {
    this.faults.beginOperation('copy', destination);
    const bytes = this.readFile(source);
    this.writeFile(destination, bytes.subarray(0, bytes.length >> 1));
    this.faults.beginOperation('finishCopy', destination);
    this.faults.assertSpaceAvailable();
    this.writeFile(destination, bytes);
  }

  /** A move that fails midway has already deleted `destination`. It keeps the modified time. */
  async move(source: FilePath, destination: FilePath): Promise<void> {
    this.faults.beginOperation('move', destination);
    const file = this.getFile(source);
    this.removeFile(destination);
    this.faults.beginOperation('finishMove', destination);
    this.removeFile(source);
    this.files.set(this.resolve(destination), file);
  }

  async delete(path: FilePath): Promise<void> {
    this.faults.beginOperation('delete', path);
    if (this.removeFile(path)) return;
    for (const uri of this.findDescendants(path)) {
      this.faults.beginOperation('deleteChild', path);
      this.files.delete(uri);
    }
  }

  // The methods below are for tests. Faults do not affect them.

  writeFile(path: FilePath, bytes: Uint8Array, modifiedTime: number | null = Date.now()): void {
    const file = { buffer: new Uint8Array(bytes), size: bytes.length, modifiedTime };
    this.files.set(this.resolve(path), file);
  }

  readFile(path: FilePath): Uint8Array {
    const { buffer, size } = this.getFile(path);
    return buffer.slice(0, size);
  }

  hasFile(path: FilePath): boolean {
    return this.files.has(this.resolve(path));
  }

  removeFile(path: FilePath): boolean {
    return this.files.delete(this.resolve(path));
  }

  /** The sorted paths of all files, or of the files under `directory`. */
  getPaths(directory?: FilePath): FilePath[] {
    const uris = directory ? this.findDescendants(directory) : [...this.files.keys()];
    return uris.map((uri) => uri.replace(this.documentsUri, '')).sort();
  }

  /** Changes the absolute path of the documents directory, as an iOS update does. */
  relocateDocuments(): void {
    const uri = `file:///container-${this.containerCount++}/Documents/`;
    this.files = new Map(
      [...this.files].map(([key, file]) => [key.replace(this.documentsUri, uri), file]),
    );
    this.documentsUri = uri;
  }

  private resolve(path: FilePath): string {
    return path.includes('://') ? path : this.documentsUri + path;
  }

  private getFile(path: FilePath): StoredFile {
    const file = this.files.get(this.resolve(path));
    if (!file) throw new Error(`File "${path}" does not exist`);
    return file;
  }

  private findDescendants(directory: FilePath): string[] {
    const prefix = `${this.resolve(directory)}/`;
    return [...this.files.keys()].filter((uri) => uri.startsWith(prefix));
  }

  private openHandle(path: FilePath) {
    let isOpen = true;
    this.openHandleCount += 1;
    return {
      assertOpen: () => {
        if (!isOpen) throw new Error(`The handle of "${path}" is closed`);
      },
      close: () => {
        if (isOpen) this.openHandleCount -= 1;
        isOpen = false;
      },
    };
  }
}
