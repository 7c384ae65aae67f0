import { getComparisonKey } from '@/domain/text';
import type { Entry } from '@/domain/types';

import { rankGroups, type DatedEntry } from './rankGroups';

type SceneEntry = DatedEntry & Pick<Entry, 'scene'>;

export type SceneCount = { scene: string; entryCount: number };

const MAX_USUAL_SCENE_COUNT = 3;
const MIN_USE_COUNT = 2;
const MAX_RECENT_SCENE_COUNT = 6;

/** Up to three scenes used at least twice, in their latest spelling. `entries` is newest first. */
export function getUsualScenes(entries: readonly SceneEntry[]): SceneCount[] {
  // Scenes repeat, and Unicode normalization is slow on Hermes, so each spelling is keyed once.
  const spellings = Array.from(new Set(entries.map((entry) => entry.scene)));
  const keys = new Map(spellings.map((scene) => [scene, getComparisonKey(scene)]));

  return rankGroups(entries, (entry) => keys.get(entry.scene)!)
    .filter((group) => group.key !== '' && group.entryCount >= MIN_USE_COUNT)
    .slice(0, MAX_USUAL_SCENE_COUNT)
    .map(({ key, entryCount }) => ({
      scene: spellings.find((scene) => keys.get(scene) === key)!,
      entryCount,
    }));
}

/** The most recent distinct scenes, in their latest spelling. `entries` is newest first. */
export function getRecentScenes(entries: readonly Pick<Entry, 'scene'>[]): string[] {
  const scenesByKey = new Map<string, string>();
  for (const { scene } of entries) {
    if (scenesByKey.size === MAX_RECENT_SCENE_COUNT) break;
    if (scene === '') continue;
    const key = getComparisonKey(scene);
    if (!scenesByKey.has(key)) scenesByKey.set(key, scene);
  }
  return Array.from(scenesByKey.values());
}
