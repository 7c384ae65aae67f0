import type { Meaning } from './types';

/** In display order. */
const BUILTIN_NAMES = {
  hungry: 'Hungry',
  wants_water: 'Wants water',
  wants_attention: 'Wants attention',
  greeting: 'Greeting',
  wants_to_go_out: 'Wants to go out',
  angry: 'Angry',
  unwell: 'Unwell',
  scared: 'Scared',
  sleepy: 'Sleepy',
  hunting_excitement: 'Hunting excitement',
};

export type BuiltinKey = keyof typeof BUILTIN_NAMES;

export const BUILTIN_KEYS = Object.keys(BUILTIN_NAMES) as BuiltinKey[];

export function createBuiltinMeanings(createdAt: string): Meaning[] {
  return BUILTIN_KEYS.map((key) => ({
    id: key,
    kind: 'builtin',
    key,
    name: null,
    createdAt,
    archived: false,
  }));
}

export function getMeaningName(meaning: Meaning): string {
  return meaning.name ?? BUILTIN_NAMES[meaning.key as BuiltinKey];
}
