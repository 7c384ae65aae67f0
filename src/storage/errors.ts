import { AppError } from '@/domain/AppError';
import { isDiskFull } from '@/services/isDiskFull';
import type { FileSystem } from '@/services/types';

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
