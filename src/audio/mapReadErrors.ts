import { AppError } from '@/domain/AppError';

/** Runs `read`, and rethrows any error other than an AppError as `media_unreadable`. */
export async function mapReadErrors<T>(path: string, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('media_unreadable', `Cannot read the audio of ${path}`, { cause: error });
  }
}
