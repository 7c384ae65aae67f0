import type { Cat, Entry, HomeFilter, Meaning } from '@/domain/types';

/** The records other than entries. They share one stored value. */
export type Root = {
  cats: readonly Cat[];
  meanings: readonly Meaning[];
  homeFilter: HomeFilter;
};

/** One stored value with a part of the entries. */
export type Shard = {
  entries: readonly Entry[];
  /** Tombstones: the ids of deleted entries whose files may still exist. */
  deletedIds: readonly string[];
};

export type Diary = Root & { entries: readonly Entry[] };
