import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as format from '@/utils/format';

import { advanceTime, getRowNames, launchApp, press, services, typeText } from './support/app';
import { createEntries, getTimeAgo, MISO } from './support/flows';
import { seedDiary, seedDraft } from '../support/records';

const SEED = { cats: [MISO], entries: createEntries(['hungry']) };

function corruptDiary() {
  seedDiary(services, SEED);
  const { values } = services.keyValueStore;
  for (const key of values.keys()) values.set(key, '{"broken');
}

test('an unreadable diary is explained and left unchanged', async () => {
  corruptDiary();
  const expectedValues = new Map(services.keyValueStore.values);

  await launchApp();
  await press('Try again');

  expect(screen.getByText("Couldn't open your diary")).toBeOnTheScreen();
  expect(services.keyValueStore.values).toEqual(expectedValues);
});

test('a retry opens the diary after a failed read', async () => {
  services.faults.schedule('fail', /^getAllKeys/);
  await launchApp(SEED);

  await press('Try again');

  expect(getRowNames()).toHaveLength(1);
});

test('an unreadable diary can be deleted', async () => {
  corruptDiary();
  await launchApp();

  await press('Delete all data');
  typeText('Type DELETE to confirm', 'DELETE');
  await press('Delete everything');

  expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
});

test('a draft older than 24 h is not offered', async () => {
  seedDraft(services, { createdAt: getTimeAgo(25) });
  seedDraft(services, { createdAt: getTimeAgo(23) });

  await launchApp(SEED);

  expect(screen.getByText('1 unfinished meow')).toBeOnTheScreen();
});

test('a rendering error shows a screen whose retry opens the diary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatDuration = jest.spyOn(format, 'formatDuration').mockImplementation(() => {
    throw new Error('injected rendering error');
  });
  await launchApp(SEED);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  formatDuration.mockRestore();
  consoleError.mockRestore();

  await press('Try again');

  expect(getRowNames()).toHaveLength(1);
});

test('a link from another app cannot start a recording', async () => {
  services.permissions.statuses.microphone = 'granted';

  await launchApp(SEED, '/capture?start=now');

  expect(screen).toHavePathname('/');
  expect(services.recorder.startCount).toBe(0);
});

test('a route to an unknown entry leads back to the diary', async () => {
  await launchApp(SEED);
  act(() => router.navigate('/entries/unknown'));
  await advanceTime();
  expect(screen.getByText('Entry not found')).toBeOnTheScreen();

  await press('Back to the diary');

  expect(getRowNames()).toHaveLength(1);
});
