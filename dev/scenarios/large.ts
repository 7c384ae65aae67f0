import { serializeDiary } from '@/storage/serialization';

import type { ScenarioData } from './buildScenario';
import { createClip, type SynthesizedClip } from './clips';
import { createRandom, generateDiary } from '../../benchmarks/generateDiary';

const SEED = 1;
const ENTRY_COUNT = 20_000;
const PITCH_HZ = 520;

/** All entries of one meaning share one clip. */
export async function createLargeData(now: Date): Promise<ScenarioData> {
  const diary = generateDiary(SEED, ENTRY_COUNT, now);
  const random = createRandom(SEED);
  const clipsByMeaning: Record<string, SynthesizedClip> = Object.fromEntries(
    await Promise.all(
      diary.meanings.map(async ({ id }) => [id, await createClip(id, PITCH_HZ, random)]),
    ),
  );
  const entries = diary.entries.map((entry) => {
    const { durationMs, waveform } = clipsByMeaning[entry.meaningId];
    return { ...entry, durationMs, waveform };
  });
  return {
    values: serializeDiary({ ...diary, entries }),
    files: entries.map(({ audioUri, meaningId }) => [audioUri, clipsByMeaning[meaningId].blob]),
  };
}
