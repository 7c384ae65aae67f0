import { serializeDiary } from '@/storage/serialization';

import type { ScenarioData } from './buildScenario';
import { createClips } from './clips';
import { generateDiary } from '../../benchmarks/generateDiary';

const SEED = 1;
const ENTRY_COUNT = 20_000;
const PITCH_HZ = 520;

/** All entries of one meaning share one clip. */
export async function createLargeData(now: Date): Promise<ScenarioData> {
  const diary = generateDiary(SEED, ENTRY_COUNT, now);
  const meaningIds = diary.meanings.map(({ id }) => id);
  const clips = await createClips(
    meaningIds.map((meaningId) => ({ meaningId, pitchHz: PITCH_HZ })),
  );
  const getClip = (meaningId: string) => clips[meaningIds.indexOf(meaningId)];
  const entries = diary.entries.map((entry) => {
    const { durationMs, waveform } = getClip(entry.meaningId);
    return { ...entry, durationMs, waveform };
  });
  return {
    values: serializeDiary({ ...diary, entries }),
    files: entries.map(({ audioUri, meaningId }) => [audioUri, getClip(meaningId).blob]),
  };
}
