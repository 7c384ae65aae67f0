import { WAVEFORM_PEAK_COUNT } from '@/domain/limits';
import { createBuiltinMeanings } from '@/domain/meanings';
import { ALL_CATS, type Cat, type Entry, type HomeFilter, type Meaning } from '@/domain/types';
import { type DraftFields, getAudioPath, getDraftPath, type StoredDraft } from '@/storage/paths';
import { serializeDiary } from '@/storage/serialization';

import type { FakeServices } from '../fakes/createFakeServices';

const CREATED_AT = '2025-01-01T09:00:00.000Z';
const WAVEFORM = Array.from({ length: WAVEFORM_PEAK_COUNT }, (_, index) => (index + 1) / 100);

export const SEEDED_AUDIO_BYTES = Uint8Array.of(1, 2, 3, 4);
export const SEEDED_PHOTO_BYTES = Uint8Array.of(5, 6, 7, 8);

let entryCount = 0;

/** The default id is the name in lower case, and the default cat is "Miso". */
export function createCat({ name = 'Miso', ...fields }: Partial<Cat> = {}): Cat {
  return {
    id: name.toLowerCase(),
    name,
    photoUri: null,
    joinedAt: '2024-03-15',
    createdAt: CREATED_AT,
    sortOrder: 0,
    ...fields,
  };
}

/** The default id is the name in lower case, and the default label is "Door". */
export function createLabel({
  name = 'Door',
  ...fields
}: Partial<Meaning> & { name?: string } = {}): Meaning {
  return {
    id: name.toLowerCase(),
    kind: 'custom',
    key: null,
    name,
    createdAt: CREATED_AT,
    archived: false,
    ...fields,
  };
}

/** By default a "Hungry" entry of the default cat, with a unique id. */
export function createEntry({
  id = `entry-${++entryCount}`,
  occurredAt = '2025-06-01T08:00:00.000Z',
  ...fields
}: Partial<Entry> = {}): Entry {
  return {
    id,
    catId: 'miso',
    meaningId: 'hungry',
    scene: '',
    occurredAt,
    createdAt: occurredAt,
    audioUri: getAudioPath(id),
    durationMs: 3000,
    source: 'mic',
    waveform: WAVEFORM,
    ...fields,
  };
}

export type DiarySeed = {
  cats?: Cat[];
  /** Custom labels. The built-in meanings are always present. */
  labels?: Meaning[];
  entries?: Entry[];
  homeFilter?: HomeFilter;
};

/** Stores a diary, with a file of a few bytes for each entry and photo. */
export function seedDiary(
  { keyValueStore, fileSystem }: FakeServices,
  { cats = [], labels = [], entries = [], homeFilter = ALL_CATS }: DiarySeed,
): void {
  const meanings = [...createBuiltinMeanings(CREATED_AT), ...labels];
  for (const [key, value] of serializeDiary({ cats, meanings, entries, homeFilter })) {
    keyValueStore.values.set(key, value);
  }
  for (const { audioUri } of entries) fileSystem.writeFile(audioUri, SEEDED_AUDIO_BYTES);
  for (const { photoUri } of cats) {
    if (photoUri) fileSystem.writeFile(photoUri, SEEDED_PHOTO_BYTES);
  }
}

/** Stores a draft as an earlier launch left it. Trimming it needs real AAC in `bytes`. */
export function seedDraft(
  { fileSystem, createId }: FakeServices,
  { createdAt = new Date().toISOString(), ...fields }: Partial<DraftFields> = {},
  bytes: Uint8Array = SEEDED_AUDIO_BYTES,
): StoredDraft {
  const draft: DraftFields = {
    id: createId(),
    source: 'mic',
    totalMs: 10_000,
    createdAt,
    capturedAt: createdAt,
    isDateFromVideo: false,
    ...fields,
  };
  const tempUri = getDraftPath(draft);
  fileSystem.writeFile(tempUri, bytes);
  return { ...draft, tempUri };
}
