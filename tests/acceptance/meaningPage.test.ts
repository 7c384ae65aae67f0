import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  choose,
  getButton,
  launchApp,
  press,
  relaunchApp,
  services,
} from './support/app';
import { MISO, openProfile } from './support/flows';
import { createEntry } from '../support/records';

const HUNGRY_ENTRIES = [
  createEntry({ occurredAt: '2027-01-10T07:10:00.000Z', durationMs: 1000, scene: 'By the bowl' }),
  createEntry({ occurredAt: '2027-01-09T07:50:00.000Z', durationMs: 1100, scene: 'by the bowl' }),
  createEntry({ occurredAt: '2026-10-28T19:00:00.000Z', durationMs: 4000, scene: 'kitchen' }),
];
const AUDIO_PATHS = HUNGRY_ENTRIES.map((entry) => entry.audioUri);

const getPlayedPaths = () => services.player.history.map((playback) => playback.path);

async function openMeaningPage(period = 'All time') {
  await openProfile();
  await choose(period);
  await press(/^Hungry, /);
}

beforeEach(() => {
  services.player.durationMs = 200;
  return launchApp({
    cats: [MISO],
    entries: [...HUNGRY_ENTRIES, createEntry({ meaningId: 'angry' })],
  });
});

test('shows the count and the median duration', async () => {
  await openMeaningPage();

  expect(screen.getByText('3 of 4 · about 1.1 s')).toBeOnTheScreen();
});

test('names the period and counts within it', async () => {
  await openMeaningPage('7 days');

  expect(screen.getByText('2 of 2 · about 1.1 s')).toBeOnTheScreen();
  expect(screen.getByText('Time of day')).toBeOnTheScreen();
  expect(screen.getAllByText('Last 7 days')).toHaveLength(2);
});

test('ignores the period for the date first logged', async () => {
  await openMeaningPage('7 days');

  expect(screen.getByText('First logged Oct 28, 2026')).toBeOnTheScreen();
});

test('names the usual part of the day', async () => {
  await openMeaningPage();

  expect(screen.getByText('Mostly in the morning')).toBeOnTheScreen();
});

test('describes both charts to a screen reader', async () => {
  await openMeaningPage();

  expect(screen.getByLabelText('By hour. 07: 2 entries. 19: 1 entry')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^By week\..* From Jan 4: 2 entries$/)).toBeOnTheScreen();
});

test('shows a usual scene in its latest spelling', async () => {
  await openMeaningPage();

  expect(screen.getByText('By the bowl · 2')).toBeOnTheScreen();
  expect(screen.queryByText(/kitchen/)).toBeNull();
});

test('Play all plays the clips in list order and skips missing audio', async () => {
  services.fileSystem.removeFile(AUDIO_PATHS[1]);
  await relaunchApp();
  await openMeaningPage();

  await press('Play all');
  await advanceTime(2000);

  expect(getPlayedPaths()).toEqual([AUDIO_PATHS[0], AUDIO_PATHS[2]]);
  expect(getButton('Play all')).toBeOnTheScreen();
});

test('Stop ends Play all', async () => {
  await openMeaningPage();
  await press('Play all');

  await press('Stop');
  await advanceTime(2000);

  expect(getPlayedPaths()).toEqual([AUDIO_PATHS[0]]);
});

test('a row opens Entry detail', async () => {
  await openMeaningPage();

  await press(/^Yesterday at 07:50/);

  expect(screen).toHavePathname(`/entries/${HUNGRY_ENTRIES[1].id}`);
});
