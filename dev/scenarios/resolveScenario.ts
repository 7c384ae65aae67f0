import type { ScenarioName } from '../types';
import { SCENARIOS } from './scenarios';

const STORAGE_KEY = 'scenario';

/**
 * The scenario that the URL names. The router drops the query when it navigates, so a reload or a
 * history traversal keeps the tab's previous scenario.
 */
export function resolveScenario(): ScenarioName {
  const [navigationEntry] = performance.getEntriesByType('navigation');
  const isNewVisit = (navigationEntry as PerformanceNavigationTiming).type === 'navigate';
  const previousName = isNewVisit ? null : sessionStorage.getItem(STORAGE_KEY);
  const name = new URLSearchParams(location.search).get('scenario') ?? previousName ?? 'default';

  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`scenario (${name}) is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  sessionStorage.setItem(STORAGE_KEY, name);
  return name as ScenarioName;
}
