import { createBuiltinMeanings } from '@/domain/meanings';
import { ALL_CATS } from '@/domain/types';
import type { FileSystem, KeyValueStore } from '@/services/types';

import { isShardKey, ROOT_KEY } from './keys';
import { AUDIO_DIRECTORY } from './paths';
import { parseRoot, parseShard } from './serialization';
import type { Root, Shard } from './types';

export function createEmptyRoot(): Root {
  const meanings = createBuiltinMeanings(new Date().toISOString());
  return { cats: [], meanings, homeFilter: ALL_CATS };
}

/** JSON.parse allocates each `catId`. With one string per cat, a filter takes a third of the time. */
function internCatIds(root: Root, shards: Map<string, Shard>): void {
  const catIds = new Map(root.cats.map(({ id }) => [id, id]));
  for (const { entries } of shards.values()) {
    for (const entry of entries) entry.catId = catIds.get(entry.catId) ?? entry.catId;
  }
}

/** Reads and validates every stored value. It writes nothing, so it also works on a full disk. */
export async function readDiary(
  keyValueStore: KeyValueStore,
  fileSystem: FileSystem,
): Promise<{ root: Root; shards: Map<string, Shard> }> {
  const shardKeys = (await keyValueStore.getAllKeys()).filter(isShardKey);
  const values = new Map(await keyValueStore.multiGet([ROOT_KEY, ...shardKeys]));

  // The root is parsed first: the shards of a newer version can have another shape.
  const rootValue = values.get(ROOT_KEY) ?? null;
  const root = rootValue === null ? null : parseRoot(rootValue);

  const shards = new Map<string, Shard>();
  for (const key of shardKeys) {
    // iOS still lists a key whose removal was interrupted, with a null value.
    const value = values.get(key) ?? null;
    if (value !== null) shards.set(key, parseShard(value));
  }
  if (root) {
    internCatIds(root, shards);
    return { root, shards };
  }

  // Android deletes a database that fails to open, which must not look like a fresh install.
  const audioCount = (await fileSystem.list(AUDIO_DIRECTORY)).length;
  if (shards.size > 0 || audioCount > 0) {
    throw new Error(`${ROOT_KEY} is missing beside ${shards.size} shards and ${audioCount} clips`);
  }
  return { root: createEmptyRoot(), shards };
}
