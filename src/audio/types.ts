import type { Services } from '@/services/types';

export type AudioServices = Pick<Services, 'fileSystem' | 'audioDecoder'>;

export type TaskOptions = {
  /** An abort rejects the task with the AppError `cancelled`. */
  signal?: AbortSignal;
  /** Receives non-decreasing values from 0 to 1. */
  onProgress?: (fraction: number) => void;
};
