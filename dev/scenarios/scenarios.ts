import { serializeDiary } from '@/storage/serialization';

import { generateDiary } from '../../benchmarks/generateDiary';
import type { ScenarioName } from '../types';
import type { ScenarioData } from './buildScenario';
import { createLargeData } from './large';
import { createSampleData } from './sample';
import { createStressData } from './stress';

type Scenario = {
  title: string;
  description: string;
  createData: (now: Date) => Promise<ScenarioData>;
};

async function createUnreadableData(now: Date): Promise<ScenarioData> {
  const values = serializeDiary(generateDiary(1, 10, now));
  return { values: values.map(([key, value]) => [key, value.slice(0, 40)]), files: [] };
}

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  default: {
    title: 'Your diary',
    description: 'Starts as a fresh install',
    createData: async () => ({ values: [], files: [] }),
  },
  sample: {
    title: 'Sample',
    description: 'Three cats and 50 entries',
    createData: createSampleData,
  },
  large: {
    title: 'Large',
    description: '20,000 entries over five years',
    createData: createLargeData,
  },
  stress: {
    title: 'Stress',
    description: 'Eight cats, long text, drafts',
    createData: createStressData,
  },
  unreadable: {
    title: 'Unreadable',
    description: 'A corrupt diary',
    createData: createUnreadableData,
  },
};
