import { buildScenario, type CatDefinition, type ScenarioData } from './buildScenario';
import { COATS } from './portraits';

// A clear top meaning, then a tie that continues past the third row.
const MISO: CatDefinition = {
  id: 'miso',
  name: 'Miso',
  coat: COATS.ginger,
  pitchHz: 520,
  joinedDayOffset: 1034,
  entriesByMeaning: {
    hungry: [
      [0, '07:42', 'by the bowl'],
      [1, '07:31', 'kitchen'],
      [4, '06:48', 'by the bowl'],
      [6, '18:35', 'kitchen'],
      [9, '07:15', 'by the bowl'],
      [12, '05:52', 'on my pillow'],
      [15, '07:26', 'by the bowl'],
      [19, '17:50', 'kitchen'],
      [31, '06:37', 'by the bowl'],
      [38, '08:09', 'by the bowl'],
      [59, '18:12', ''],
      [74, '07:05', 'by the bowl'],
    ],
    greeting: [
      [1, '18:20', 'when I came home'],
      [8, '18:44', 'when I came home'],
      [22, '17:58', 'in the hallway'],
      [45, '19:03', 'when I came home'],
    ],
    sleepy: [
      [2, '22:41', 'on the radiator'],
      [11, '14:16', 'on the sofa'],
      [27, '23:02', 'on the radiator'],
      [52, '21:37', 'on the radiator'],
    ],
    wants_attention: [
      [5, '11:24', 'during a video call'],
      [17, '15:08', 'during a video call'],
      [35, '20:45', 'while I was reading'],
      [66, '10:51', ''],
    ],
    bird: [
      [3, '09:17', 'kitchen window'],
      [13, '10:02', 'kitchen window'],
      [41, '08:46', 'bedroom window'],
    ],
    angry: [[24, '16:30', 'Tofu took the box']],
  },
};

// A tie at the top.
const TOFU: CatDefinition = {
  id: 'tofu',
  name: 'Tofu',
  coat: COATS.white,
  pitchHz: 690,
  joinedDayOffset: 556,
  entriesByMeaning: {
    wants_attention: [
      [0, '06:15', 'on my keyboard'],
      [3, '20:12', 'on my keyboard'],
      [7, '21:05', 'while I was cooking'],
      [16, '19:47', 'on my keyboard'],
      [33, '20:31', 'outside the bathroom'],
      [55, '22:10', 'outside the bathroom'],
    ],
    sleepy: [
      [1, '13:10', 'in the laundry basket'],
      [5, '14:42', 'in the laundry basket'],
      [14, '12:55', 'in a patch of sun'],
      [26, '15:20', 'in the laundry basket'],
      [47, '13:38', 'in a patch of sun'],
      [70, '23:14', 'under the duvet'],
    ],
    wants_water: [
      [2, '08:03', 'at the bathroom tap'],
      [10, '22:26', 'at the bathroom tap'],
      [29, '07:49', 'at the bathroom tap'],
      [62, '16:11', 'in the sink'],
    ],
    hungry: [
      [18, '18:05', 'heard a can open'],
      [43, '07:20', 'kitchen'],
    ],
    scared: [[20, '11:33', 'the vacuum cleaner']],
    unwell: [[36, '03:18', 'after a hairball']],
  },
};

// Too few entries for percentages.
const NORI: CatDefinition = {
  id: 'nori',
  name: 'Nori',
  coat: COATS.black,
  pitchHz: 400,
  joinedDayOffset: 9,
  entriesByMeaning: {
    wants_to_go_out: [[0, '06:58', 'at the balcony door']],
    hunting_excitement: [[1, '14:03', 'pigeon on the railing']],
  },
};

export function createSampleData(now: Date): Promise<ScenarioData> {
  return buildScenario([MISO, TOFU, NORI], { bird: 'Bird at window' }, now);
}
