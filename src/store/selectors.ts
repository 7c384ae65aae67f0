import { createSelector } from '@reduxjs/toolkit';

import {
  ALL_CATS,
  type Cat,
  type Clip,
  type Entry,
  type EntryLabels,
  type HomeFilter,
  type Meaning,
  type TimeRange,
} from '@/domain/types';
import type { StoredDraft } from '@/storage/paths';

import type { RootState } from './createAppStore';
import type { LaunchState } from './sessionSlice';

const selectId = (_state: RootState, id: string) => id;
const selectStoredCats = (state: RootState) => state.diary.cats;

export function selectLaunchState(state: RootState): LaunchState {
  return state.session.launch;
}

export const selectCats = createSelector([selectStoredCats], (cats) =>
  [...cats].sort((left, right) => left.sortOrder - right.sortOrder),
);

export function selectCat(state: RootState, catId: string): Cat | undefined {
  return state.diary.cats.find((cat) => cat.id === catId);
}

export function selectPhotoRevision(state: RootState, catId: string): number {
  return state.session.photoRevisionsByCatId[catId] ?? 0;
}

/** The built-in meanings, then the custom labels in the order of their creation. */
export function selectMeanings(state: RootState): readonly Meaning[] {
  return state.diary.meanings;
}

export const selectCustomMeanings = createSelector([selectMeanings], (meanings) =>
  meanings.filter((meaning) => meaning.kind === 'custom'),
);

export function selectMeaning(state: RootState, meaningId: string): Meaning | undefined {
  return state.diary.meanings.find((meaning) => meaning.id === meaningId);
}

/** In timeline order, as is every list of entries below. */
export function selectEntries(state: RootState): readonly Entry[] {
  return state.diary.entries;
}

export const selectEntry = createSelector([selectEntries, selectId], (entries, entryId) =>
  entries.find((entry) => entry.id === entryId),
);

export const selectCatEntries = createSelector([selectEntries, selectId], (entries, catId) =>
  entries.filter((entry) => entry.catId === catId),
);

export function selectHomeFilter(state: RootState): HomeFilter {
  return state.diary.homeFilter;
}

export function selectTimelineEntries(state: RootState): readonly Entry[] {
  const filter = selectHomeFilter(state);
  return filter === ALL_CATS ? selectEntries(state) : selectCatEntries(state, filter);
}

/** The entry count of each meaning that is in use, over all cats. */
export const selectMeaningUsage = createSelector([selectEntries], (entries) => {
  const entryCounts = new Map<string, number>();
  for (const { meaningId } of entries) {
    entryCounts.set(meaningId, (entryCounts.get(meaningId) ?? 0) + 1);
  }
  return entryCounts;
});

export function selectIsAudioMissing(state: RootState, entryId: string): boolean {
  return state.session.missingAudioIds[entryId] === true;
}

export function selectHighlightedEntryId(state: RootState): string | null {
  return state.session.highlightedEntryId;
}

/** Most recently created first. */
export function selectDrafts(state: RootState): readonly StoredDraft[] {
  return state.drafts.drafts;
}

export function selectDraft(state: RootState, draftId: string): StoredDraft | undefined {
  return state.drafts.drafts.find((draft) => draft.id === draftId);
}

export function selectDraftSelection(state: RootState, draftId: string): TimeRange | undefined {
  return state.drafts.selectionsByDraftId[draftId];
}

export function selectDraftLabels(
  state: RootState,
  draftId: string,
): Partial<EntryLabels> | undefined {
  return state.drafts.labelsByDraftId[draftId];
}

export function selectDraftClip(state: RootState, draftId: string): Clip | undefined {
  return state.drafts.clipsByDraftId[draftId];
}
