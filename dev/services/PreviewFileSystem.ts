import { entries, setMany, type UseStore } from 'idb-keyval';

import type { ByteReader, ByteWriter, FilePath, FileSystem } from '@/services/types';

import { assertDiskSpace, isConditionActive } from '../conditions';

export type StoredFile = { blob: Blob; modifiedTime: number };

/** `null` records a deletion. */
type FileChange = [FilePath, StoredFile | null];

const CACHE_DIRECTORY = 'file:///cache';
const AVAILABLE_BYTES = 32 * 2 ** 30;

/** A scenario's initial files, overlaid with the changes that are persisted in `changeStore`. */
export class PreviewFileSystem implements FileSystem {
  private readonly pendingChanges: FileChange[] = [];
  private pendingCommit: Promise<void> | null = null;
  readonly cacheDirectories = [CACHE_DIRECTORY];
  private readonly objectUrls = new WeakMap<Blob, string>();

  private constructor(
    private readonly files: Map<FilePath, StoredFile>,
    private readonly changeStore: UseStore,
  ) {}

  static async load(
    initialFiles: Map<FilePath, StoredFile>,
    changeStore: UseStore,
  ): Promise<PreviewFileSystem> {
    const fileSystem = new PreviewFileSystem(initialFiles, changeStore);
    fileSystem.applyChanges(await entries(changeStore));
    return fileSystem;
  }

  getBlob(path: FilePath): Blob {
    return this.getFile(path).blob;
  }

  getObjectUrl(path: FilePath): string {
    const blob = this.getBlob(path);
    const url = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, url);
    return url;
  }

  async createCacheFile(extension: string, blob: Blob): Promise<FilePath> {
    const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
    await this.writeBlob(path, blob);
    return path;
  }

  getImageUri(path: FilePath): string {
    // As on a phone, the URI of a missing file fails when the image loads.
    return this.files.has(path) ? this.getObjectUrl(path) : 'data:,';
  }

  getAvailableBytes(): number {
    return isConditionActive('diskFull') ? 0 : AVAILABLE_BYTES;
  }

  async exists(path: FilePath): Promise<boolean> {
    return this.findFiles(path).length > 0;
  }

  async list(directory: FilePath): Promise<string[]> {
    const relativePaths = this.findFiles(directory).map((path) => path.slice(directory.length + 1));
    return [...new Set(relativePaths.map((path) => path.split('/')[0]))];
  }

  async getModifiedTime(path: FilePath): Promise<number | null> {
    return this.files.get(path)?.modifiedTime ?? null;
  }

  async openReader(path: FilePath): Promise<ByteReader> {
    const bytes = new Uint8Array(await this.getBlob(path).arrayBuffer());
    return {
      size: bytes.length,
      read: (byteOffset, byteCount) => bytes.slice(byteOffset, byteOffset + byteCount),
      close() {},
    };
  }

  async openWriter(path: FilePath): Promise<ByteWriter> {
    const chunks: { byteOffset: number; bytes: Uint8Array }[] = [];
    let size = 0;
    return {
      write(byteOffset, bytes) {
        assertDiskSpace();
        chunks.push({ byteOffset, bytes: bytes.slice() });
        size = Math.max(size, byteOffset + bytes.length);
      },
      close: () => {
        const content = new Uint8Array(size);
        for (const { byteOffset, bytes } of chunks) content.set(bytes, byteOffset);
        return this.writeBlob(path, new Blob([content]));
      },
    };
  }

  async copy(source: FilePath, destination: FilePath): Promise<void> {
    assertDiskSpace();
    await this.writeBlob(destination, this.getBlob(source));
  }

  async move(source: FilePath, destination: FilePath): Promise<void> {
    await this.commitChanges([
      [source, null],
      [destination, this.getFile(source)],
    ]);
  }

  async delete(path: FilePath): Promise<void> {
    await this.commitChanges(this.findFiles(path).map((filePath) => [filePath, null]));
  }

  private getFile(path: FilePath): StoredFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: path (${path}) does not exist`);
    return file;
  }

  /** The file at `path`, or every file below the directory at `path`. */
  private findFiles(path: FilePath): FilePath[] {
    if (this.files.has(path)) return [path];
    return [...this.files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
  }

  private writeBlob(path: FilePath, blob: Blob): Promise<void> {
    return this.commitChanges([[path, { blob, modifiedTime: Date.now() }]]);
  }

  /** Changes from one synchronous run share a transaction: deleting a cat can make thousands. */
  private commitChanges(changes: FileChange[]): Promise<void> {
    this.pendingChanges.push(...changes);
    this.pendingCommit ??= Promise.resolve().then(async () => {
      const batch = this.pendingChanges.splice(0);
      this.pendingCommit = null;
      await setMany(batch, this.changeStore);
      this.applyChanges(batch);
    });
    return this.pendingCommit;
  }

  private applyChanges(changes: FileChange[]): void {
    for (const [path, file] of changes) {
      if (file) this.files.set(path, file);
      else this.files.delete(path);
    }
  }
}
