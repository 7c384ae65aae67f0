import type { AppStore } from '@/store/createAppStore';
import {
  selectCats,
  selectDrafts,
  selectEntries,
  selectHomeFilter,
  selectLaunchState,
  selectMeanings,
} from '@/store/selectors';

import { type App, captureWarnings, HOUR_MS, launchStore, NOW } from './harness';
import { launchScenarioApp, WRITE_SCENARIOS, type WriteScenario } from './writeScenarios';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Fault } from '../fakes/FaultInjector';

const GENERATED_ID_PATTERN = /0{8}-0{4}-4000-8000-\d{12}/g;

type FaultyRun = App & { error: unknown; operation: string };

function getRecords(store: AppStore) {
  const state = store.getState();
  return {
    cats: selectCats(state),
    meanings: selectMeanings(state),
    entries: selectEntries(state),
    homeFilter: selectHomeFilter(state),
    drafts: selectDrafts(state),
  };
}

/** The records and the lasting files after a relaunch. A retry generates other ids. */
async function relaunchAndSnapshot(services: FakeServices): Promise<unknown> {
  const records = getRecords(await launchStore(services));
  const files = ['audio', 'photos', 'drafts']
    .flatMap((directory) => services.fileSystem.getPaths(directory))
    .map((path) => [path, services.fileSystem.readFile(path).join()]);
  return JSON.parse(JSON.stringify({ records, files }).replace(GENERATED_ID_PATTERN, 'id'));
}

async function getFaultFreeSnapshot(scenario: WriteScenario): Promise<unknown> {
  const app = await launchScenarioApp();
  await app.store.dispatch(await scenario(app));
  return relaunchAndSnapshot(app.services);
}

/** Runs `scenario` on a new device once for each of its operations, with `fault` at that one. */
async function injectAtEachOperation(
  scenario: WriteScenario,
  faults: Fault[],
  check: (run: FaultyRun) => Promise<void>,
): Promise<void> {
  for (const fault of faults) {
    for (let index = 0; ; index++) {
      jest.setSystemTime(NOW);
      const app = await launchScenarioApp();
      const action = await scenario(app);
      const injector = app.services.faults;
      injector.reset();
      injector.schedule(fault, index);
      const [result] = await Promise.allSettled([app.store.dispatch(action)]);
      if (injector.hasPendingFault) {
        expect(index).toBeGreaterThan(0);
        break;
      }
      const operation = injector.operations[index];
      injector.reset();
      try {
        await check({ ...app, operation, error: result.status === 'rejected' && result.reason });
      } catch (cause) {
        throw new Error(`Fault "${fault}" at operation ${index} (${operation})\n${cause}`);
      }
    }
  }
}

const ALL_FAULTS: Fault[] = ['fail', 'terminate', 'fillDisk'];

beforeEach(captureWarnings);

describe.each(Object.entries(WRITE_SCENARIOS))('a fault during "%s"', (name, scenario) => {
  test('leaves a diary that opens, with no reference to a missing record', () =>
    injectAtEachOperation(scenario, ALL_FAULTS, async ({ services }) => {
      const store = await launchStore(services);
      const { cats, meanings, entries } = getRecords(store);

      expect(selectLaunchState(store.getState())).toEqual({ status: 'ready' });
      for (const entry of entries) {
        expect(cats.map(({ id }) => id)).toContain(entry.catId);
        expect(meanings.map(({ id }) => id)).toContain(entry.meaningId);
      }
    }));

  test('leaves exactly the files that records name, once drafts have expired', () =>
    injectAtEachOperation(scenario, ALL_FAULTS, async ({ services }) => {
      jest.setSystemTime(NOW.getTime() + 25 * HOUR_MS);
      const { cats, entries } = getRecords(await launchStore(services));
      const namedPaths = [
        ...entries.map((entry) => entry.audioUri),
        ...cats.flatMap((cat) => cat.photoUri ?? []),
      ].sort();

      const paths = services.fileSystem.getPaths();
      // "Delete all data" deletes files before records.
      if (name === 'delete all data') expect(namedPaths).toEqual(expect.arrayContaining(paths));
      else expect(paths).toEqual(namedPaths);
    }));

  test('takes effect once, when acknowledged or when retried after a relaunch', async () => {
    const expected = await getFaultFreeSnapshot(scenario);
    await injectAtEachOperation(scenario, ALL_FAULTS, async ({ services, error }) => {
      const store = await launchStore(services);
      if (error) await store.dispatch(await scenario({ services, store }));

      expect(await relaunchAndSnapshot(services)).toEqual(expected);
    });
  });

  test('takes effect once when retried in the same process', async () => {
    const expected = await getFaultFreeSnapshot(scenario);
    await injectAtEachOperation(scenario, ['fail', 'fillDisk'], async (run) => {
      if (run.error) await run.store.dispatch(await scenario(run));

      expect(await relaunchAndSnapshot(run.services)).toEqual(expected);
    });
  });

  test('leaves the store in agreement with storage by the next write', () =>
    injectAtEachOperation(scenario, ['fail', 'fillDisk'], async (run) => {
      await run.store.dispatch(await WRITE_SCENARIOS['edit a cat'](run));
      const records = getRecords(run.store);

      expect(getRecords(await launchStore(run.services))).toEqual(records);
    }));

  test('is reported as disk_full on a full disk', () =>
    injectAtEachOperation(scenario, ['fillDisk'], async ({ error }) => {
      if (error) expect(error).toMatchObject({ code: 'disk_full' });
    }));

  test('is reported with another code on a disk with space', () =>
    injectAtEachOperation(scenario, ['fail'], async ({ error, operation }) => {
      const isRead = /^(openReader|read) /.test(operation);
      const code = isRead ? expect.stringMatching(/_unreadable$/) : 'write_failed';
      if (error) expect(error).toMatchObject({ code });
    }));
});
