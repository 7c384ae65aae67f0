import { getNextSortOrder } from '@/domain/cats';
import { normalizeText } from '@/domain/text';
import { ALL_CATS, type CalendarDate, type Cat, type HomeFilter } from '@/domain/types';
import { validateCatName, validateJoinedDate } from '@/domain/validation';
import type { FilePath } from '@/services/types';
import { runCleanup } from '@/storage/errors';
import { getPhotoPath } from '@/storage/paths';
import { reconcilePhotos, replacePhoto } from '@/storage/photos';
import type { AppThunk } from '@/store/createAppStore';
import { selectCat, selectCatEntries } from '@/store/selectors';
import { photoChanged } from '@/store/sessionSlice';

import { assertInput, assertValid } from './assertions';
import { type ActionContext, createQueuedThunk } from './createQueuedThunk';
import { completeDeletions } from './entries';

export type PhotoChange =
  { type: 'keep' } | { type: 'remove' } | { type: 'replace'; path: FilePath };

export type CatInput = { id: string; name: string; joinedAt: CalendarDate; photo: PhotoChange };

function applyCatInput(cats: readonly Cat[], { id, name, joinedAt, photo }: CatInput): Cat[] {
  const oldCat = cats.find((cat) => cat.id === id);
  const photoUris = { keep: oldCat?.photoUri ?? null, remove: null, replace: getPhotoPath(id) };
  const newCat: Cat = {
    id,
    name: normalizeText(name),
    photoUri: photoUris[photo.type],
    joinedAt,
    createdAt: oldCat?.createdAt ?? new Date().toISOString(),
    sortOrder: oldCat?.sortOrder ?? getNextSortOrder(cats),
  };
  return oldCat ? cats.map((cat) => (cat === oldCat ? newCat : cat)) : [...cats, newCat];
}

export function cleanUpPhotos({ fileSystem, storage, dispatch }: ActionContext): Promise<void> {
  return runCleanup(() =>
    reconcilePhotos(fileSystem, storage.getDiary().cats, (catId) => dispatch(photoChanged(catId))),
  );
}

/** Adds the cat with `input.id`, or updates it. The caller deletes the file of a new photo. */
export function saveCat(input: CatInput): AppThunk {
  return createQueuedThunk(async (context) => {
    const { fileSystem, storage, dispatch, getState } = context;
    assertValid(validateCatName(input.name));
    const storedDate = selectCat(getState(), input.id)?.joinedAt;
    assertValid(validateJoinedDate(input.joinedAt, new Date(), storedDate));

    const cats = applyCatInput(storage.getDiary().cats, input);
    const writeRecord = () => storage.updateRoot({ cats });
    if (input.photo.type === 'keep') return writeRecord();
    try {
      if (input.photo.type === 'remove') await writeRecord();
      else await replacePhoto(fileSystem, input.id, input.photo.path, writeRecord);
      dispatch(photoChanged(input.id));
    } finally {
      await cleanUpPhotos(context);
    }
  });
}

/** Deletes the cat with its entries, their audio and its photo. */
export function deleteCat(catId: string): AppThunk {
  return createQueuedThunk(async (context) => {
    const { storage, getState } = context;
    const { cats, homeFilter } = storage.getDiary();
    try {
      await storage.deleteEntries(selectCatEntries(getState(), catId));
    } finally {
      // This also frees space for a retry when the disk became full midway.
      await completeDeletions(context);
    }
    await storage.updateRoot({
      cats: cats.filter((cat) => cat.id !== catId),
      homeFilter: homeFilter === catId ? ALL_CATS : homeFilter,
    });
    await cleanUpPhotos(context);
  });
}

export function setHomeFilter(homeFilter: HomeFilter): AppThunk {
  return createQueuedThunk(async ({ storage, getState }) => {
    if (homeFilter === storage.getDiary().homeFilter) return;
    assertInput(homeFilter === ALL_CATS || selectCat(getState(), homeFilter), 'Choose a cat.');
    await storage.updateRoot({ homeFilter });
  });
}
