import { clear, createStore, del, get, set, setMany } from 'idb-keyval';

import type { FilePath, KeyValueStore } from '@/services/types';

import { createKeyValueStore } from '../services/keyValueStore';
import { PreviewFileSystem, type StoredFile } from '../services/PreviewFileSystem';
import type { ScenarioName } from '../types';
import { SCENARIOS } from './scenarios';

type InitialFiles = Map<FilePath, StoredFile>;
type ScenarioStorage = { keyValueStore: KeyValueStore; fileSystem: PreviewFileSystem };

// One record per scenario. Structured cloning stores a blob that many paths share only once.
const initialFileStore = createStore('initial-files', 'records');

export async function loadScenario(name: ScenarioName): Promise<ScenarioStorage> {
  const valueStore = createStore(`${name}-values`, 'records');
  const fileChangeStore = createStore(`${name}-file-changes`, 'records');

  async function seedScenario(): Promise<InitialFiles> {
    const now = new Date();
    const { values, files } = await SCENARIOS[name].createData(now);
    const initialFiles = new Map(
      files.map(([path, blob]) => [path, { blob, modifiedTime: now.getTime() }]),
    );
    await Promise.all([clear(valueStore), clear(fileChangeStore)]);
    await setMany(values, valueStore);
    // Written last, because its presence marks the scenario as seeded.
    await set(name, initialFiles, initialFileStore);
    return initialFiles;
  }

  const initialFiles = (await get<InitialFiles>(name, initialFileStore)) ?? (await seedScenario());
  return {
    keyValueStore: createKeyValueStore(valueStore),
    fileSystem: await PreviewFileSystem.load(initialFiles, fileChangeStore),
  };
}

export async function resetScenario(name: ScenarioName): Promise<void> {
  await del(name, initialFileStore);
  location.assign(`/?scenario=${name}`);
}
