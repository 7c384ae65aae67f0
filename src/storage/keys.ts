export const ROOT_KEY = 'diary/root';

const SHARD_KEY_PREFIX = 'diary/entries/';

// A shard of a diary with 100,000 entries has about 400 of them, or 300 KiB. Android cannot read
// a value larger than 2 MiB. The count and the hash are part of the stored format.
const SHARD_COUNT = 251;

export function getShardKey(entryId: string): string {
  let hash = 0;
  for (let index = 0; index < entryId.length; index++) {
    hash = (hash * 31 + entryId.charCodeAt(index)) % SHARD_COUNT;
  }
  return SHARD_KEY_PREFIX + hash;
}

export function isShardKey(key: string): boolean {
  return key.startsWith(SHARD_KEY_PREFIX);
}

export function groupByShardKey<T extends { id: string }>(records: readonly T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const key = getShardKey(record.id);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
