import { subMinutes } from 'date-fns/subMinutes';

import { MAX_CAT_NAME_LENGTH, MAX_LABEL_NAME_LENGTH, MAX_SCENE_LENGTH } from '@/domain/validation';
import { getDraftPath, type DraftFields } from '@/storage/paths';

import { buildScenario, type CatDefinition, type ScenarioData } from './buildScenario';
import { COATS } from './portraits';
import { createM4aFile, encodeAac } from '../audio/encodeAac';
import { SYNTHESIS_SAMPLE_RATE, synthesizeRoom } from '../audio/synthesize';

const RECORDING_MS = 24_000;

const LONG_SCENE =
  'Sitting on top of the fridge at dawn, staring at the cupboard where the salmon treats are now hidden';

const LABEL_NAMES = {
  long: 'Wants the window up!',
  wide: 'W'.repeat(MAX_LABEL_NAME_LENGTH),
  emoji: '🐦 Bird TV 📺',
  unused: 'Unused label',
};

const CATS: CatDefinition[] = [
  {
    id: 'long',
    name: 'Sir Bartholomew Whiskerton III',
    coat: COATS.gray,
    pitchHz: 380,
    joinedDayOffset: 5000,
    entriesByMeaning: {
      long: [
        [0, '07:55', LONG_SCENE],
        [2, '12:58', LONG_SCENE],
        [9, '22:48', LONG_SCENE],
      ],
      hunting_excitement: [
        [1, '10:08', LONG_SCENE],
        [4, '23:59', ''],
        [12, '00:00', ''],
      ],
      wide: [[3, '12:38', '']],
      wants_to_go_out: [[5, '20:20', '']],
      wants_attention: [[6, '09:09', '']],
      emoji: [[7, '15:15', '']],
    },
  },
  {
    id: 'wide',
    name: 'W'.repeat(MAX_CAT_NAME_LENGTH),
    pitchHz: 450,
    joinedDayOffset: 400,
    entriesByMeaning: {
      wide: [[0, '06:40', 'W'.repeat(MAX_SCENE_LENGTH)]],
      long: [[1, '11:11', '']],
      angry: [[2, '04:04', '']],
    },
  },
  {
    id: 'emoji',
    name: '🐈‍⬛ Pixel 👩‍👩‍👧‍👦',
    pitchHz: 720,
    joinedDayOffset: 90,
    entriesByMeaning: { emoji: [[0, '05:30', '🪟🐦'.repeat(MAX_SCENE_LENGTH / 2)]] },
  },
  {
    id: 'inactive',
    name: 'Old Tom',
    coat: COATS.ginger,
    pitchHz: 330,
    joinedDayOffset: 6000,
    entriesByMeaning: {
      sleepy: [
        [45, '13:00', 'armchair'],
        [120, '14:30', 'armchair'],
        [800, '12:10', 'Armchair'],
      ],
      hungry: [[400, '06:00', '']],
    },
  },
  { id: 'silent', name: 'Q', pitchHz: 500, joinedDayOffset: 0, entriesByMeaning: {} },
  {
    id: 'accents',
    name: 'Éclair Çedille-Ångström',
    coat: COATS.white,
    pitchHz: 640,
    joinedDayOffset: 200,
    entriesByMeaning: { greeting: [[1, '19:00', 'près de la fenêtre']] },
  },
  {
    id: 'cyrillic',
    name: 'Мурка',
    pitchHz: 560,
    joinedDayOffset: 700,
    entriesByMeaning: { wants_water: [[3, '08:15', 'у раковины']] },
  },
  {
    id: 'ghost',
    name: 'Ghost',
    coat: COATS.black,
    pitchHz: 420,
    isAudioMissing: true,
    joinedDayOffset: 30,
    entriesByMeaning: { scared: [[0, '07:10', 'thunder']] },
  },
];

export async function createStressData(now: Date): Promise<ScenarioData> {
  const getTime = (minutesAgo: number) => subMinutes(now, minutesAgo).toISOString();
  const drafts: DraftFields[] = [
    {
      id: 'recording',
      source: 'mic',
      totalMs: RECORDING_MS,
      createdAt: getTime(5),
      capturedAt: getTime(6),
      isDateFromVideo: false,
    },
    {
      id: 'video',
      source: 'video',
      totalMs: 10 * 60_000,
      createdAt: getTime(30),
      capturedAt: getTime(3000),
      isDateFromVideo: true,
    },
  ];
  const [data, stream] = await Promise.all([
    buildScenario(CATS, LABEL_NAMES, now),
    encodeAac(synthesizeRoom(RECORDING_MS), SYNTHESIS_SAMPLE_RATE),
  ]);
  for (const draft of drafts) {
    data.files.push([getDraftPath(draft), await createM4aFile(stream, draft.totalMs)]);
  }
  return data;
}
