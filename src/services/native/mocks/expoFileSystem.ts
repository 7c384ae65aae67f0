// expo-file-system, as its Swift and Kotlin sources behave on the current platform.
import { Platform } from 'react-native';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const MODIFIED_TIME = 1_700_000_000_000;

export const disk = {
  files: new Map<string, number[]>(),
  directories: new Set<string>(),
  openHandleCount: 0,
};

export const Paths = {
  cache: 'file:///cache',
  document: 'file:///documents',
  availableDiskSpace: 0,
  join: (...segments: string[]): string => segments.join('/'),
  info: (uri: string): object => ({
    exists: disk.files.has(uri) || disk.directories.has(uri),
    isDirectory: disk.directories.has(uri),
  }),
};

export function resetDisk(): void {
  disk.files.clear();
  disk.directories.clear();
  disk.openHandleCount = 0;
  Paths.document = 'file:///documents';
  Paths.availableDiskSpace = 1e9;
}

export function addFile(uri: string, bytes: number[] = []): string {
  disk.directories.add(getParentUri(uri));
  disk.files.set(uri, bytes);
  return uri;
}

const getParentUri = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

export class Directory {
  constructor(readonly uri: string) {}

  create({ idempotent }: { idempotent?: boolean }): void {
    if (disk.directories.has(this.uri) && !idempotent) throw new Error(`${this.uri} exists`);
    disk.directories.add(this.uri);
  }

  info(): { files?: string[] } {
    if (!disk.directories.has(this.uri)) return {};
    return { files: this.getFileUris().map((uri) => uri.slice(this.uri.length + 1)) };
  }

  delete(): void {
    if (!disk.directories.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    this.getFileUris().forEach((uri) => disk.files.delete(uri));
  }

  private getFileUris(): string[] {
    return [...disk.files.keys()].filter((uri) => getParentUri(uri) === this.uri);
  }
}

export class File {
  constructor(readonly uri: string) {}

  get parentDirectory(): Directory {
    return new Directory(getParentUri(this.uri));
  }

  get size(): number {
    return this.getBytes().length;
  }

  get lastModified(): number | null {
    if (disk.files.has(this.uri)) return MODIFIED_TIME;
    return Platform.OS === 'ios' ? null : 0;
  }

  create({ overwrite }: { overwrite?: boolean }): void {
    if (!disk.directories.has(getParentUri(this.uri))) throw new Error('No parent directory');
    if (disk.files.has(this.uri) && !overwrite) throw new Error(`${this.uri} exists`);
    disk.files.set(this.uri, []);
  }

  open(mode: string): object {
    const bytes = this.getBytes();
    disk.openHandleCount += 1;
    const handle = {
      offset: 0,
      readBytes(byteCount: number) {
        if (mode !== FileMode.ReadOnly) throw new Error('File opened write-only');
        const result = Uint8Array.from(bytes.slice(handle.offset, handle.offset + byteCount));
        handle.offset += result.length;
        return result;
      },
      writeBytes(data: Uint8Array) {
        if (mode !== FileMode.WriteOnly) throw new Error('File opened read-only');
        bytes.splice(handle.offset, data.length, ...data);
        handle.offset += data.length;
      },
      close() {
        disk.openHandleCount -= 1;
      },
    };
    return handle;
  }

  async copy(destination: File, options: { overwrite?: boolean }): Promise<void> {
    await Promise.resolve();
    destination.create(options);
    disk.files.set(destination.uri, [...this.getBytes()]);
  }

  async move(destination: File, options: { overwrite?: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
  }

  delete(): void {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  private getBytes(): number[] {
    const bytes = disk.files.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }
}
