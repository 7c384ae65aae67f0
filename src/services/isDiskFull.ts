import type { FileSystem } from './types';

// The largest file that the app writes is the audio of a 60-minute video. A failed write has
// already been deleted when the free space is measured.
const LOW_SPACE_BYTES = 128 * 1024 * 1024;
const DISK_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left|enough space/i;

/** Native errors have no disk-full code, and iOS localizes their messages. */
export function isDiskFull(fileSystem: FileSystem, error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error)) || fileSystem.getAvailableBytes() < LOW_SPACE_BYTES;
}
