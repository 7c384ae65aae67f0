import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppErrorCode } from '@/domain/AppError';

export type LaunchState =
  { status: 'loading' } | { status: 'ready' } | { status: 'failed'; errorCode: AppErrorCode };

/** State that is never stored. */
export type SessionState = {
  launch: LaunchState;
  missingAudioIds: Record<string, true | undefined>;
  photoRevisionsByCatId: Record<string, number | undefined>;
  highlightedEntryId: string | null;
};

const initialState: SessionState = {
  launch: { status: 'loading' },
  missingAudioIds: {},
  photoRevisionsByCatId: {},
  highlightedEntryId: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchStateChanged(state, { payload: launch }: PayloadAction<LaunchState>) {
      state.launch = launch;
    },
    missingAudioListed(state, { payload: entryIds }: PayloadAction<string[]>) {
      state.missingAudioIds = Object.fromEntries(entryIds.map((id) => [id, true]));
    },
    audioMissingDetected(state, { payload: entryId }: PayloadAction<string>) {
      state.missingAudioIds[entryId] = true;
    },
    photoChanged(state, { payload: catId }: PayloadAction<string>) {
      state.photoRevisionsByCatId[catId] = (state.photoRevisionsByCatId[catId] ?? 0) + 1;
    },
    entryHighlighted(state, { payload: entryId }: PayloadAction<string>) {
      state.highlightedEntryId = entryId;
    },
    highlightCleared(state) {
      state.highlightedEntryId = null;
    },
    sessionReset: (): SessionState => ({ ...initialState, launch: { status: 'ready' } }),
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  launchStateChanged,
  missingAudioListed,
  audioMissingDetected,
  photoChanged,
  entryHighlighted,
  highlightCleared,
  sessionReset,
} = sessionSlice.actions;
