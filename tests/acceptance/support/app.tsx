import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/AppProviders';

import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { prepareDecoder } from '../../media/decodeAac';
import { seedDiary, type DiarySeed } from '../../support/records';
import { setTimeZone } from '../../support/timeZone';

/** A Sunday. Each test starts at this time, in UTC, with a 24-hour clock. */
export const NOW = new Date('2027-01-10T12:00:00.000Z');

/** The fake phone of the current test. */
export let services: FakeServices;

/** Called once for each React commit. */
export const onCommit = jest.fn();

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeAll(prepareDecoder);

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: NOW });
  services = createFakeServices();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => jest.clearAllMocks());

/** Lets `durationMs` pass, and renders what follows from it. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` ends, and can start more asynchronous work.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Moves the clock without running the timers in between, which is quicker for a long wait. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Opens the real routes. Without `seed`, the phone holds what earlier steps left on it. */
export async function launchApp(seed?: DiarySeed, initialUrl = '/') {
  if (seed) seedDiary(services, seed);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <AppProviders services={services}>{children}</AppProviders>
      </Profiler>
    ),
  });
  // The first paint, then the launch checks.
  await advanceTime();
  await advanceTime();
}

/** Ends the process without letting the app write anything more, and launches it again. */
export async function relaunchApp() {
  services.restartProcess();
  jest.clearAllTimers();
  services.faults.schedule('terminate', 0);
  screen.unmount();
  await advanceTime();
  services.restartProcess();
  await launchApp();
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

/** The Android back button, and the iOS back gesture. */
export async function goBack() {
  act(() => router.back());
  await advanceTime();
}

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export async function press(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await advanceTime();
}

/** Presses a button that opens the last label step, and waits until its Save is enabled. */
export async function openSceneStep(name: string | RegExp = 'Next') {
  await press(name);
  await advanceTime(400);
}

export async function choose(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pickDate(mode: 'date' | 'time', timestamp: string) {
  fireEvent(screen.getByTestId(`${mode}-picker`), 'pick', new Date(timestamp));
}

export async function answerConfirmation(isConfirmed: boolean) {
  services.dialogs.answerConfirmation(isConfirmed);
  await advanceTime();
}

/** The accessible names of the visible rows, in order. */
export function getRowNames(testId: 'entry-row' | 'ranking-row' = 'entry-row'): string[] {
  return screen.queryAllByTestId(testId).map((row) => row.props.accessibilityLabel);
}
