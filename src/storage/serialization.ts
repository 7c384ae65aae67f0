import * as v from 'valibot';

import { AppError } from '@/domain/AppError';
import { BUILTIN_KEYS } from '@/domain/meanings';
import { ALL_CATS, type Entry } from '@/domain/types';

import { groupByShardKey, ROOT_KEY } from './keys';
import type { Diary, Root, Shard } from './types';

const SCHEMA_VERSION = 1;

// When a value shrinks to 1,024 characters, iOS deletes its file before it saves the new value.
const MIN_VALUE_LENGTH = 1025;

const VersionSchema = v.object({ schemaVersion: v.number() });

const CatSchema = v.object({
  id: v.string(),
  name: v.string(),
  photoUri: v.nullable(v.string()),
  joinedAt: v.string(),
  createdAt: v.string(),
  sortOrder: v.number(),
});

const meaningFields = { id: v.string(), createdAt: v.string(), archived: v.boolean() };
const MeaningSchema = v.variant('kind', [
  v.object({
    ...meaningFields,
    kind: v.literal('builtin'),
    key: v.picklist(BUILTIN_KEYS),
    name: v.null(),
  }),
  v.object({ ...meaningFields, kind: v.literal('custom'), key: v.null(), name: v.string() }),
]);

const RootSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  prefs: v.object({ homeFilter: v.string() }),
  cats: v.array(CatSchema),
  meanings: v.array(MeaningSchema),
});

// An object schema copies each record, which is too slow on Hermes for thousands of entries.
function isEntry(value: unknown): value is Entry {
  const entry = value as Partial<Entry> | null;
  return (
    typeof entry?.id === 'string' &&
    typeof entry.catId === 'string' &&
    typeof entry.meaningId === 'string' &&
    typeof entry.scene === 'string' &&
    typeof entry.occurredAt === 'string' &&
    typeof entry.createdAt === 'string' &&
    typeof entry.audioUri === 'string' &&
    typeof entry.durationMs === 'number' &&
    (entry.source === 'mic' || entry.source === 'video') &&
    Array.isArray(entry.waveform)
  );
}

const ShardSchema = v.object({
  entries: v.custom<Entry[]>(
    (value) => Array.isArray(value) && value.every(isEntry),
    'entries is not an array of Entry records',
  ),
  deletedIds: v.array(v.string()),
});

function serializeValue(value: object): string {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}

export function serializeRoot({ cats, meanings, homeFilter }: Root): string {
  return serializeValue({ schemaVersion: SCHEMA_VERSION, prefs: { homeFilter }, cats, meanings });
}

export function serializeShard(shard: Shard): string {
  return serializeValue(shard);
}

/** Every key of `diary` with its value, the root first. */
export function serializeDiary(diary: Diary): [key: string, value: string][] {
  const values: [string, string][] = [[ROOT_KEY, serializeRoot(diary)]];
  for (const [key, entries] of groupByShardKey(diary.entries)) {
    values.push([key, serializeShard({ entries, deletedIds: [] })]);
  }
  return values;
}

export function parseRoot(value: string): Root {
  const json: unknown = JSON.parse(value);
  const { schemaVersion } = v.parse(VersionSchema, json);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'diary_too_new',
      `schemaVersion (${schemaVersion}) exceeds the supported version (${SCHEMA_VERSION})`,
    );
  }
  const { cats, meanings, prefs } = v.parse(RootSchema, json);
  const isFilterValid = cats.some((cat) => cat.id === prefs.homeFilter);
  return { cats, meanings, homeFilter: isFilterValid ? prefs.homeFilter : ALL_CATS };
}

export function parseShard(value: string): Shard {
  return v.parse(ShardSchema, JSON.parse(value));
}
