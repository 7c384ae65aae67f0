import { fireEvent, screen } from '@testing-library/react-native';

import * as entryClip from '@/hooks/useEntryClip';
import * as haptics from '@/utils/haptics';

import { advanceTime, getRowNames, launchApp, onCommit, press, services } from './support/app';
import {
  createEntries,
  dragGesture,
  getSelection,
  MISO,
  openDraft,
  startRecording,
} from './support/flows';

const mockOnMediabunnyLoad = jest.fn();
jest.mock('mediabunny', () => {
  mockOnMediabunnyLoad();
  return jest.requireActual('mediabunny');
});

const createSeed = (entryCount: number) => ({
  cats: [MISO],
  entries: createEntries(Array(entryCount).fill('hungry')),
});

// A module is evaluated once per test file, so this test is the first.
test('launch does not evaluate mediabunny', async () => {
  await launchApp(createSeed(3));

  expect(mockOnMediabunnyLoad).not.toHaveBeenCalled();
});

test('launch lists the audio directory only after the rows are rendered', async () => {
  const rowCountsAtListing: number[] = [];
  const listDirectory = services.fileSystem.list.bind(services.fileSystem);
  jest.spyOn(services.fileSystem, 'list').mockImplementation((directory) => {
    if (directory === 'audio') rowCountsAtListing.push(getRowNames().length);
    return listDirectory(directory);
  });

  await launchApp(createSeed(3));

  expect(rowCountsAtListing).toEqual([3]);
});

test.each([200, 20_000])('a diary of %i entries mounts at most 100 rows', async (entryCount) => {
  await launchApp(createSeed(entryCount));
  const list = screen.getByTestId('entry-list');

  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(list, 'contentSizeChange', 390, entryCount * 70);
  for (let batchIndex = 0; batchIndex < 15; batchIndex++) await advanceTime(100);

  expect(getRowNames().length).toBeGreaterThan(10);
  expect(getRowNames().length).toBeLessThanOrEqual(100);
});

test('playback renders only the playing row', async () => {
  const seed = createSeed(5);
  await launchApp(seed);
  const useEntryClip = jest.spyOn(entryClip, 'useEntryClip');

  await press('Play Miso, Hungry, 10:00');
  await advanceTime(1000);

  expect(useEntryClip.mock.calls.map(([entry]) => entry.id)).toEqual([seed.entries[1].id]);
});

test('recording renders once per 0.1 s of the timer, not per frame', async () => {
  await launchApp({ cats: [MISO] });
  await startRecording();
  await advanceTime(500);
  onCommit.mockClear();

  for (let frameIndex = 0; frameIndex < 60; frameIndex++) await advanceTime(16);

  expect(onCommit.mock.calls.length).toBeLessThanOrEqual(10);
});

test('a handle drag reports to React at intervals, not per frame', async () => {
  await openDraft();
  const playHaptic = jest.spyOn(haptics, 'playHaptic');

  await dragGesture(
    'start-handle-drag',
    Array.from({ length: 60 }, (_, frameIndex) => 5 * frameIndex),
  );

  expect(getSelection()[0]).not.toBe('0.0 s');
  // Each report plays one haptic: the first movement, and the release.
  expect(playHaptic).toHaveBeenCalledTimes(2);
});
