import type { KeyValueStore } from '@/services/types';

import { FaultInjector } from './FaultInjector';

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;
const IOS_MAX_INLINE_LENGTH = 1024;

/** An in-memory AsyncStorage with the limits of Android and of iOS together. */
export class FakeKeyValueStore implements KeyValueStore {
  /** What a new process would read. Tests can read and change it; faults do not affect that. */
  readonly values = new Map<string, string | null>();
  /** Android's cap on the database, as the app's config plugin raises it. */
  maxDatabaseBytes = 512 * 1024 * 1024;
  readonly faults: FaultInjector;
  /** iOS keeps the value of a failed write in its read cache. */
  private readonly failedWrites = new Map<string, string>();

  constructor(faults = new FaultInjector()) {
    this.faults = faults;
  }

  async getAllKeys(): Promise<string[]> {
    this.faults.beginOperation('getAllKeys');
    return [...new Set([...this.values.keys(), ...this.failedWrites.keys()])];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.faults.beginOperation('multiGet');
    return keys.map((key) => {
      const value = this.failedWrites.get(key) ?? this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > ANDROID_MAX_READABLE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return [key, value];
    });
  }

  async setItem(key: string, value: string): Promise<void> {
    this.failedWrites.set(key, value);
    this.faults.beginOperation('setItem', key);
    const oldLength = this.values.get(key)?.length ?? 0;
    if (oldLength > IOS_MAX_INLINE_LENGTH && value.length <= IOS_MAX_INLINE_LENGTH) {
      this.values.set(key, null);
      this.faults.beginOperation('saveManifest', key);
    }
    this.faults.assertSpaceAvailable();
    if (this.getTotalLength() - oldLength + value.length > this.maxDatabaseBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.values.set(key, value);
    this.failedWrites.delete(key);
    this.saveManifest();
  }

  /** iOS deletes the value first, so a removal that fails midway leaves the key with null. */
  async removeItem(key: string): Promise<void> {
    this.faults.beginOperation('removeItem', key);
    this.failedWrites.delete(key);
    if (!this.values.has(key)) return;
    this.values.set(key, null);
    this.faults.beginOperation('saveManifest', key);
    this.values.delete(key);
    this.saveManifest();
  }

  /** Drops what only the process held. */
  restartProcess(): void {
    this.failedWrites.clear();
  }

  /** On iOS the failed first write of a key can become durable with a later, unrelated write. */
  private saveManifest(): void {
    for (const [key, value] of this.failedWrites) {
      if (!this.values.has(key)) this.values.set(key, value);
    }
  }

  private getTotalLength(): number {
    return [...this.values.values()].reduce((total, value) => total + (value?.length ?? 0), 0);
  }
}
