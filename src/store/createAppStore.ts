import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';
import { createTaskQueue, type TaskQueue } from '@/storage/createTaskQueue';
import { DiaryStorage } from '@/storage/DiaryStorage';

import { diaryChanged, diaryReducer } from './diarySlice';
import { draftsReducer } from './draftsSlice';
import { sessionReducer } from './sessionSlice';

const reducer = combineReducers({
  diary: diaryReducer,
  drafts: draftsReducer,
  session: sessionReducer,
});

export type ThunkDependencies = { services: Services; storage: DiaryStorage; enqueue: TaskQueue };

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

/** An action that resolves to `T`. */
export type AppThunk<T = void> = ThunkAction<
  Promise<T>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export function createAppStore(services: Services): AppStore {
  const dependencies: ThunkDependencies = {
    services,
    storage: new DiaryStorage(services.keyValueStore, (diary) => {
      store.dispatch(diaryChanged(diary));
    }),
    enqueue: createTaskQueue(),
  };
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks would visit every entry after each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
