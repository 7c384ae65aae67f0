import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { toCalendarDate } from '@/domain/calendar';
import { createBuiltinMeanings } from '@/domain/meanings';
import { ALL_CATS, type Cat, type Entry } from '@/domain/types';
import type { FilePath } from '@/services/types';
import { getAudioPath, getPhotoPath } from '@/storage/paths';
import { serializeDiary } from '@/storage/serialization';

import { createClips } from './clips';
import { drawPortrait, type Coat } from './portraits';
import { createLabel, createRandom, generateUuid } from '../../benchmarks/generateDiary';

export type ScenarioData = { values: [string, string][]; files: [FilePath, Blob][] };

/** An entry with a `dayOffset` of 0 has a `time` before LATEST_HOUR_TODAY. */
type EntryRow = [dayOffset: number, time: string, scene: string];

export type CatDefinition = {
  id: string;
  name: string;
  /** Omitted for a cat without a photo. */
  coat?: Coat;
  pitchHz: number;
  /** Leaves out the audio files of this cat's entries. */
  isAudioMissing?: boolean;
  joinedDayOffset: number;
  entriesByMeaning: Record<string, EntryRow[]>;
};

const LATEST_HOUR_TODAY = 8;

/** Day offsets count back from today. `labelNames` maps each custom label's id to its name. */
export async function buildScenario(
  catDefinitions: CatDefinition[],
  labelNames: Record<string, string>,
  now: Date,
): Promise<ScenarioData> {
  // Before LATEST_HOUR_TODAY the diary ends yesterday, so that no entry is in the future.
  const lastDay = subHours(now, LATEST_HOUR_TODAY);
  const getDate = (dayOffset: number) => toCalendarDate(subDays(lastDay, dayOffset));
  const createdAt = subDays(now, 365).toISOString();
  const random = createRandom(1);
  const files: ScenarioData['files'] = [];

  async function createCat(definition: CatDefinition, sortOrder: number): Promise<Cat> {
    const { id, name, coat, joinedDayOffset } = definition;
    if (coat) files.push([getPhotoPath(id), await drawPortrait(coat)]);
    const photoUri = coat ? getPhotoPath(id) : null;
    return { id, name, photoUri, joinedAt: getDate(joinedDayOffset), createdAt, sortOrder };
  }

  const cats = await Promise.all(catDefinitions.map(createCat));
  const entryDefinitions = catDefinitions.flatMap((cat) =>
    Object.entries(cat.entriesByMeaning).flatMap(([meaningId, rows]) =>
      rows.map((row) => ({ cat, meaningId, pitchHz: cat.pitchHz, row })),
    ),
  );
  const clips = await createClips(entryDefinitions);
  const entries = entryDefinitions.map(({ cat, meaningId, row }, index): Entry => {
    const [dayOffset, time, scene] = row;
    const { blob, ...clipFields } = clips[index];
    const id = generateUuid(random);
    const audioUri = getAudioPath(id);
    const occurredAt = parseISO(`${getDate(dayOffset)}T${time}`).toISOString();
    if (!cat.isAudioMissing) files.push([audioUri, blob]);
    const labels = { catId: cat.id, meaningId, scene, occurredAt };
    return { id, ...labels, ...clipFields, createdAt: occurredAt, audioUri, source: 'mic' };
  });
  const meanings = [
    ...createBuiltinMeanings(createdAt),
    ...Object.entries(labelNames).map(([id, name]) => createLabel(id, name, createdAt)),
  ];
  return { values: serializeDiary({ cats, meanings, entries, homeFilter: ALL_CATS }), files };
}
