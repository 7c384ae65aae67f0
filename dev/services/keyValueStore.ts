import { del, getMany, keys, set, type UseStore } from 'idb-keyval';

import type { KeyValueStore } from '@/services/types';

import { assertDiskSpace } from '../conditions';

export function createKeyValueStore(store: UseStore): KeyValueStore {
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    async setItem(key, value) {
      assertDiskSpace();
      await set(key, value, store);
    },
    removeItem: (key) => del(key, store),
  };
}
