import { AppError } from '@/domain/AppError';
import { compareEntries } from '@/domain/entryOrder';
import type { Entry } from '@/domain/types';
import type { FileSystem, KeyValueStore } from '@/services/types';

import { getShardKey, groupByShardKey, isShardKey, ROOT_KEY } from './keys';
import { createEmptyRoot, readDiary } from './readDiary';
import { replaceEntries } from './replaceEntries';
import { serializeRoot, serializeShard } from './serialization';
import type { Diary, Root, Shard } from './types';

const EMPTY_SHARD: Shard = { entries: [], deletedIds: [] };

/**
 * The stored diary and its copy in memory, which changes only after a write succeeded. `onChange`
 * receives that copy, with the entries in timeline order, also when a change fails midway.
 * Calls must not overlap.
 */
export class DiaryStorage {
  private readonly keyValueStore: KeyValueStore;
  private readonly onChange: (diary: Diary) => void;
  private root: Root | null = null;
  private shards = new Map<string, Shard>();
  private entries: readonly Entry[] = [];
  /** The keys whose last write failed. Storage can hold either the old or the new value. */
  private readonly unconfirmedKeys = new Set<string>();

  constructor(keyValueStore: KeyValueStore, onChange: (diary: Diary) => void) {
    this.keyValueStore = keyValueStore;
    this.onChange = onChange;
  }

  get isLoaded(): boolean {
    return this.root !== null;
  }

  async load(fileSystem: FileSystem): Promise<void> {
    const { root, shards } = await readDiary(this.keyValueStore, fileSystem);
    this.root = root;
    this.shards = shards;
    this.entries = [...shards.values()].flatMap((shard) => shard.entries).sort(compareEntries);
    this.notifyChange();
  }

  getDiary(): Diary {
    return { ...this.getRoot(), entries: this.entries };
  }

  findEntry(entryId: string): Entry | undefined {
    return this.getShard(getShardKey(entryId)).entries.find((entry) => entry.id === entryId);
  }

  async updateRoot(changes: Partial<Root>): Promise<void> {
    const root = { ...this.getRoot(), ...changes };
    await this.writeValue(ROOT_KEY, serializeRoot(root));
    this.root = root;
    this.notifyChange();
  }

  /** Adds each entry, or replaces the entry with its id. */
  putEntries(entries: readonly Entry[]): Promise<void> {
    return this.changeEntries(entries, 'put');
  }

  /** Removes each entry, and leaves its tombstone in the same write. */
  deleteEntries(entries: readonly Entry[]): Promise<void> {
    return this.changeEntries(entries, 'delete');
  }

  getTombstones(): string[] {
    return [...this.shards.values()].flatMap((shard) => shard.deletedIds);
  }

  /** A dropped tombstone leaves storage with the next write of its shard. */
  dropTombstones(entryIds: readonly string[]): void {
    const droppedIds = new Set(entryIds);
    for (const [key, shard] of this.shards) {
      const deletedIds = shard.deletedIds.filter((id) => !droppedIds.has(id));
      this.shards.set(key, { ...shard, deletedIds });
    }
  }

  /** Removes every key, the root last, and leaves an empty diary. It needs no loaded diary. */
  async clear(): Promise<void> {
    const shardKeys = (await this.keyValueStore.getAllKeys()).filter(isShardKey);
    try {
      for (const key of shardKeys) {
        await this.removeValue(key);
        this.shards.delete(key);
      }
      await this.removeValue(ROOT_KEY);
      this.root = createEmptyRoot();
      this.shards.clear();
      this.unconfirmedKeys.clear();
    } finally {
      this.entries = this.entries.filter((entry) => this.shards.has(getShardKey(entry.id)));
      if (this.isLoaded) this.notifyChange();
    }
  }

  private async changeEntries(entries: readonly Entry[], change: 'put' | 'delete'): Promise<void> {
    const removedEntries: Entry[] = [];
    const addedEntries: Entry[] = [];
    try {
      for (const [key, group] of groupByShardKey(entries)) {
        const ids = group.map((entry) => entry.id);
        const oldShard = this.getShard(key);
        const otherEntries = oldShard.entries.filter((entry) => !ids.includes(entry.id));
        const shard =
          change === 'put'
            ? { entries: otherEntries.concat(group), deletedIds: oldShard.deletedIds }
            : { entries: otherEntries, deletedIds: oldShard.deletedIds.concat(ids) };
        await this.writeValue(key, serializeShard(shard));
        this.shards.set(key, shard);
        removedEntries.push(...oldShard.entries.filter((entry) => ids.includes(entry.id)));
        if (change === 'put') addedEntries.push(...group);
      }
    } finally {
      if (removedEntries.length + addedEntries.length > 0) {
        this.entries = replaceEntries(this.entries, removedEntries, addedEntries);
        this.notifyChange();
      }
    }
  }

  /** Throws until the diary is loaded, so that an unreadable diary is never overwritten. */
  private getRoot(): Root {
    if (!this.root) throw new AppError('diary_unreadable', 'The diary is not loaded');
    return this.root;
  }

  private getShard(key: string): Shard {
    return this.shards.get(key) ?? EMPTY_SHARD;
  }

  private async writeValue(key: string, value: string): Promise<void> {
    const root = this.getRoot();
    // On iOS a failed write stays in the read cache and can reach the disk with a later write.
    // Reading cannot tell what is stored, so the last confirmed value is written again.
    for (const unconfirmedKey of [...this.unconfirmedKeys]) {
      if (unconfirmedKey === key) continue;
      const confirmedValue =
        unconfirmedKey === ROOT_KEY
          ? serializeRoot(root)
          : serializeShard(this.getShard(unconfirmedKey));
      await this.keyValueStore.setItem(unconfirmedKey, confirmedValue);
      this.unconfirmedKeys.delete(unconfirmedKey);
    }
    this.unconfirmedKeys.add(key);
    await this.keyValueStore.setItem(key, value);
    this.unconfirmedKeys.delete(key);
  }

  private async removeValue(key: string): Promise<void> {
    this.unconfirmedKeys.add(key);
    await this.keyValueStore.removeItem(key);
    this.unconfirmedKeys.delete(key);
  }

  private notifyChange(): void {
    this.onChange(this.getDiary());
  }
}
