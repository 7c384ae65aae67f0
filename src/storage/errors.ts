import { AppError } from '@/domain/AppError';
import type { FileSystem } from '@/services/types';

// The largest file that the app writes is the audio of a 60-minute video. A failed write has
// already been deleted when the free space is measured.
const LOW_SPACE_BYTES = 128 * 1024 * 1024;
const DISK_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left/i;

/** Native errors have no disk-full code, and iOS localizes their messages. */
export function isDiskFull(fileSystem: FileSystem, error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error)) || fileSystem.getAvailableBytes() < LOW_SPACE_BYTES;
}

export function toWriteError(fileSystem: FileSystem, error: unknown): AppError {
  if (error instanceof AppError) return error;
  const code = isDiskFull(fileSystem, error) ? 'disk_full' : 'write_failed';
  return new AppError(code, `Write failed: ${String(error)}`, { cause: error });
}

/**
 * Runs a step whose failure must not change the outcome of its action, such as deleting a file
 * after its record. The failure is logged, and the launch checks remove what it left.
 */
export async function runCleanup(cleanup: () => Promise<void>): Promise<void> {
  try {
    await cleanup();
  } catch (error) {
    console.warn('Cleanup failed', error);
  }
}
