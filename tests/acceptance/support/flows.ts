import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Entry } from '@/domain/types';
import { TRACK_INSET } from '@/screens/trim/trackGeometry';
import { GUTTER } from '@/theme/metrics';

import {
  advanceTime,
  choose,
  getButton,
  launchApp,
  NOW,
  openSceneStep,
  press,
  services,
  skipTime,
  typeText,
} from './app';
import { createAudioFile, type Signal } from '../../media';
import { createCat, createEntry, seedDraft, type DiarySeed } from '../../support/records';

export const MISO = createCat();
export const TOFU = createCat({ name: 'Tofu', sortOrder: 1 });

export function getTimeAgo(hourCount: number): string {
  return new Date(NOW.getTime() - hourCount * 3_600_000).toISOString();
}

/** One entry for each meaning id, an hour apart, the first of them the newest. */
export function createEntries(meaningIds: string[], fields: Partial<Entry> = {}): Entry[] {
  return meaningIds.map((meaningId, index) =>
    createEntry({ meaningId, occurredAt: getTimeAgo(index + 1), ...fields }),
  );
}

export async function startRecording() {
  await press('New meow');
  fireEvent.press(getButton('Record'));
  await advanceTime(0);
}

export async function recordMeow(durationMs: number) {
  await startRecording();
  skipTime(durationMs);
  await press('Stop recording');
}

export async function importVideo(result: typeof services.mediaPicker.result) {
  services.mediaPicker.result = result;
  await press('New meow');
  await press('Import from video');
}

/** Launches the app with a stored draft, and opens it in Trim. */
export async function openDraft(
  seed: DiarySeed = { cats: [MISO] },
  { totalMs = 10_000, signal = undefined as Signal | undefined } = {},
) {
  seedDraft(services, { totalMs }, await createAudioFile({ durationMs: totalMs, signal }));
  await launchApp(seed);
  await press(/unfinished meow/);
}

/** Drags through each of `distances`, in points from the start, and releases. */
export async function dragGesture(testId: string, distances: number[]) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, absoluteX: 0, x: 0 },
      { state: State.ACTIVE, absoluteX: 0, x: 0 },
      ...distances.map((x) => ({ state: State.ACTIVE, absoluteX: x, x })),
      { state: State.END },
    ]),
  );
  await advanceTime(300);
}

/** Drags a part of the selection by `deltaMs`, while the waveform shows `visibleMs`. */
export function dragSelection(
  part: 'start-handle' | 'end-handle' | 'selection',
  deltaMs: number,
  visibleMs = 10_000,
) {
  const trackWidth = Dimensions.get('window').width - 2 * (GUTTER + TRACK_INSET);
  return dragGesture(`${part}-drag`, [(deltaMs / visibleMs) * trackWidth]);
}

export const getSlider = (name: string) => screen.getByRole('adjustable', { name });

export async function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function getSelection(): string[] {
  return ['Start handle', 'End handle'].map((name) => getSlider(name).props['aria-valuetext']);
}

/** From Trim to the last step. */
export async function chooseLabels({ cat = 'Miso', meaning = 'Hungry', scene = '' } = {}) {
  await press('Next');
  await choose(cat);
  await press('Next');
  await choose(meaning);
  await openSceneStep();
  typeText('Scene (optional)', scene);
}

export async function openProfile(name = 'Miso') {
  await press('Cats');
  await press(new RegExp(`^${name}, \\d+ entr`));
}

export async function openLabels() {
  await press('Settings');
  await press(/^Labels/);
}
