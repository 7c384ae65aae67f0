import * as fc from 'fast-check';

import { deleteEntry, saveEntry, updateEntryLabels } from '@/actions/entries';
import { createBuiltinMeanings } from '@/domain/meanings';
import type { Entry } from '@/domain/types';
import { serializeDiary } from '@/storage/serialization';
import { selectEntries } from '@/store/selectors';

import {
  type App,
  HOUR_MS,
  LABELS,
  launchApp,
  launchStore,
  NOW,
  recordTrimmedDraft,
} from './harness';
import { createCat, createEntry } from '../support/records';

const catId = '5b0f6c1e-8d52-4a7b-9c3e-2f1a7d9e4b60';
const cats = [createCat({ id: catId })];
const labels = { ...LABELS, catId };

/** In timeline order, with random UUIDs and the longest peaks. */
function createEntries(entryCount: number, scene = 'by the bowl'): Entry[] {
  const waveform = new Array<number>(100).fill(0.55);
  const ids = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { seed: 1, numRuns: entryCount });
  return ids.map((id, index) => {
    const occurredAt = new Date(NOW.getTime() - index * HOUR_MS).toISOString();
    return createEntry({ id, catId, scene, occurredAt, waveform });
  });
}

describe('with 20,000 entries', () => {
  const entries = createEntries(20_000);
  let app: App;
  beforeEach(async () => {
    app = await launchApp({ cats, entries });
  });

  const getWrites = () => app.services.faults.operations.filter((text) => /^setItem/.test(text));

  test("every entry survives a write and a relaunch under Android's limits", async () => {
    await app.store.dispatch(deleteEntry(entries[0].id));

    const store = await launchStore(app.services);

    expect(
      JSON.stringify(selectEntries(store.getState())) === JSON.stringify(entries.slice(1)),
    ).toBe(true);
  });

  test('a save writes one value', async () => {
    const draft = await recordTrimmedDraft(app);

    await app.store.dispatch(saveEntry(draft.id, labels));

    expect(getWrites()).toHaveLength(1);
  });

  test('an edit writes one value', async () => {
    await app.store.dispatch(updateEntryLabels(entries[500].id, labels));

    expect(getWrites()).toHaveLength(1);
  });

  test('a deletion writes one value', async () => {
    await app.store.dispatch(deleteEntry(entries[500].id));

    expect(getWrites()).toHaveLength(1);
  });
});

test('each value is below 1 MiB with 100,000 entries whose scenes have 100 emoji', () => {
  const entries = createEntries(100_000, '🐈'.repeat(100));
  const meanings = createBuiltinMeanings(NOW.toISOString());

  const values = serializeDiary({ cats, meanings, entries, homeFilter: 'all' });

  expect(Math.max(...values.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2 ** 20);
});
