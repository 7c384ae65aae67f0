import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { compareStrings } from '@/domain/entryOrder';
import type { Clip, EntryLabels, TimeRange } from '@/domain/types';
import type { StoredDraft } from '@/storage/paths';

import { diaryChanged } from './diarySlice';

export type DraftsState = {
  /** Most recently created first. */
  drafts: StoredDraft[];
  selectionsByDraftId: Record<string, TimeRange | undefined>;
  labelsByDraftId: Record<string, Partial<EntryLabels> | undefined>;
  clipsByDraftId: Record<string, Clip | undefined>;
};

const initialState: DraftsState = {
  drafts: [],
  selectionsByDraftId: {},
  labelsByDraftId: {},
  clipsByDraftId: {},
};

function compareDrafts(left: StoredDraft, right: StoredDraft): number {
  return compareStrings(right.createdAt, left.createdAt) || compareStrings(right.id, left.id);
}

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsListed(state, { payload: drafts }: PayloadAction<StoredDraft[]>) {
      state.drafts = drafts
        .map((draft) => state.drafts.find(({ id }) => id === draft.id) ?? draft)
        .sort(compareDrafts);
    },
    draftAdded(state, { payload: draft }: PayloadAction<StoredDraft>) {
      state.drafts.push(draft);
      state.drafts.sort(compareDrafts);
    },
    draftRemoved(state, { payload: draftId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({ id }) => id !== draftId);
      delete state.selectionsByDraftId[draftId];
      delete state.labelsByDraftId[draftId];
      delete state.clipsByDraftId[draftId];
    },
    draftSelectionChanged(
      state,
      { payload }: PayloadAction<{ draftId: string; selection: TimeRange }>,
    ) {
      state.selectionsByDraftId[payload.draftId] = payload.selection;
    },
    draftLabelsChanged(
      state,
      { payload }: PayloadAction<{ draftId: string; labels: Partial<EntryLabels> }>,
    ) {
      const { draftId, labels } = payload;
      state.labelsByDraftId[draftId] = { ...state.labelsByDraftId[draftId], ...labels };
    },
    draftClipChanged(state, { payload }: PayloadAction<{ draftId: string; clip?: Clip }>) {
      state.clipsByDraftId[payload.draftId] = payload.clip;
    },
  },
  extraReducers: (builder) => {
    // A draft's labels must not keep a cat or a label that was deleted.
    builder.addCase(diaryChanged, (state, { payload: { cats, meanings } }) => {
      for (const labels of Object.values(state.labelsByDraftId)) {
        if (!labels) continue;
        if (!cats.some(({ id }) => id === labels.catId)) delete labels.catId;
        if (!meanings.some(({ id }) => id === labels.meaningId)) delete labels.meaningId;
      }
    });
  },
});

export const draftsReducer = draftsSlice.reducer;
export const {
  draftsListed,
  draftAdded,
  draftRemoved,
  draftSelectionChanged,
  draftLabelsChanged,
  draftClipChanged,
} = draftsSlice.actions;
