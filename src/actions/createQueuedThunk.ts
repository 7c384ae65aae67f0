import type { Services } from '@/services/types';
import type { DiaryStorage } from '@/storage/DiaryStorage';
import { toWriteError } from '@/storage/errors';
import type { AppDispatch, AppThunk, RootState } from '@/store/createAppStore';

export type ActionContext = Services & {
  storage: DiaryStorage;
  dispatch: AppDispatch;
  getState: () => RootState;
};

/**
 * Runs `task` when no other one is running, so it sees no concurrent change to records or files.
 * It rejects with an `AppError`. A task that awaits another queued thunk deadlocks.
 */
export function createQueuedThunk<T>(task: (context: ActionContext) => Promise<T>): AppThunk<T> {
  return (dispatch, getState, { services, storage, enqueue }) =>
    enqueue(async () => {
      try {
        return await task({ ...services, storage, dispatch, getState });
      } catch (error) {
        throw toWriteError(services.fileSystem, error);
      }
    });
}
