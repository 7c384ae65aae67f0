import { normalizeText } from '@/domain/text';
import { ALL_CATS, type Entry, type EntryLabels } from '@/domain/types';
import { validateEventTime, validateScene } from '@/domain/validation';
import { runCleanup } from '@/storage/errors';
import { deleteDraftFiles, deleteEntryFiles } from '@/storage/files';
import { getAudioPath } from '@/storage/paths';
import type { AppThunk, RootState } from '@/store/createAppStore';
import { draftRemoved } from '@/store/draftsSlice';
import {
  selectCat,
  selectDraft,
  selectDraftClip,
  selectHomeFilter,
  selectMeaning,
} from '@/store/selectors';
import { entryHighlighted } from '@/store/sessionSlice';

import { assertInput, assertValid } from './assertions';
import { type ActionContext, createQueuedThunk } from './createQueuedThunk';

function parseLabels(state: RootState, labels: EntryLabels, storedTime?: string): EntryLabels {
  const { catId, meaningId, scene, occurredAt } = labels;
  assertInput(selectCat(state, catId), 'Choose a cat.');
  assertInput(selectMeaning(state, meaningId), 'Choose a meaning.');
  assertValid(validateScene(scene));
  assertValid(validateEventTime(occurredAt, new Date(), storedTime));
  return { catId, meaningId, scene: normalizeText(scene), occurredAt };
}

/** Turns the draft's clip into an entry with the draft's id. A repeated call changes nothing. */
export function saveEntry(draftId: string, labels: EntryLabels): AppThunk {
  return createQueuedThunk(async ({ fileSystem, storage, dispatch, getState }) => {
    if (storage.findEntry(draftId)) return;
    const state = getState();
    const draft = selectDraft(state, draftId);
    const clip = selectDraftClip(state, draftId);
    assertInput(draft && clip, 'Go back and trim this meow again.');
    const entry: Entry = {
      id: draftId,
      ...parseLabels(state, labels),
      createdAt: new Date().toISOString(),
      audioUri: getAudioPath(draftId),
      durationMs: clip.durationMs,
      source: draft.source,
      waveform: clip.waveform,
    };

    await fileSystem.copy(clip.path, entry.audioUri);
    await storage.putEntries([entry]);

    // The entry is saved, so no later failure may reject.
    await runCleanup(() => deleteDraftFiles(fileSystem, draft, { isSaved: true }));
    const homeFilter = selectHomeFilter(state);
    if (homeFilter !== ALL_CATS && homeFilter !== entry.catId) {
      await runCleanup(() => storage.updateRoot({ homeFilter: entry.catId }));
    }
    dispatch(entryHighlighted(entry.id));
    dispatch(draftRemoved(draftId));
  });
}

export function updateEntryLabels(entryId: string, labels: EntryLabels): AppThunk {
  return createQueuedThunk(async ({ storage, getState }) => {
    const entry = storage.findEntry(entryId);
    assertInput(entry, 'This entry was deleted.');
    await storage.putEntries([{ ...entry, ...parseLabels(getState(), labels, entry.occurredAt) }]);
  });
}

/** Deletes the files of every entry that has a tombstone. */
export function completeDeletions({ fileSystem, storage }: ActionContext): Promise<void> {
  return runCleanup(async () => {
    const entryIds = storage.getTombstones();
    await deleteEntryFiles(fileSystem, entryIds);
    storage.dropTombstones(entryIds);
  });
}

export function deleteEntry(entryId: string): AppThunk {
  return createQueuedThunk(async (context) => {
    const entry = context.storage.findEntry(entryId);
    if (entry) await context.storage.deleteEntries([entry]);
    await completeDeletions(context);
  });
}
