import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { ALL_CATS } from '@/domain/types';
import type { Diary } from '@/storage/types';

/** Only `DiaryStorage` causes this action, so the store always shows what is stored. */
export const diaryChanged = createAction<Diary>('diary/changed');

const initialState: Diary = { cats: [], meanings: [], entries: [], homeFilter: ALL_CATS };

// Not a createSlice reducer: Immer would visit and freeze every entry and waveform.
export function diaryReducer(state: Diary = initialState, action: UnknownAction): Diary {
  return diaryChanged.match(action) ? action.payload : state;
}
