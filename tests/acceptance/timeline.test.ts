import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  choose,
  getButton,
  getRowNames,
  launchApp,
  press,
  relaunchApp,
  services,
  setAppState,
  skipTime,
} from './support/app';
import { createEntries, MISO, TOFU } from './support/flows';
import { createEntry } from '../support/records';
import { setTimeZone } from '../support/timeZone';

const getDayHeaders = () =>
  screen
    .getAllByRole('heading')
    .slice(1)
    .map((heading) => heading.props.children);

const launchWithTimes = (times: string[]) =>
  launchApp({
    cats: [MISO],
    entries: times.map((time) => createEntry({ occurredAt: `${time}:00.000Z` })),
  });

test('invites a recording when a cat has no entries', async () => {
  await launchApp({ cats: [MISO, TOFU], entries: createEntries(['hungry']) });

  await choose('Tofu');

  expect(screen.getByText('Record a meow')).toBeOnTheScreen();
});

describe('day headers', () => {
  test('group the entries by local day, newest first', async () => {
    await launchWithTimes([
      '2026-12-31T10:00',
      '2027-01-10T00:00',
      '2027-01-09T23:59',
      '2027-01-09T08:00',
      '2027-01-08T10:00',
    ]);

    expect(getDayHeaders()).toEqual([
      'Today',
      'Yesterday',
      'Friday, January 8',
      'Thursday, December 31, 2026',
    ]);
  });

  test('refresh on return to the foreground', async () => {
    await launchWithTimes(['2027-01-10T08:00']);

    skipTime(24 * 3_600_000);
    await setAppState('active');

    expect(getDayHeaders()).toEqual(['Yesterday']);
  });

  test('refresh at midnight while the app is open', async () => {
    await launchWithTimes(['2027-01-10T08:00']);

    skipTime(12 * 3_600_000);
    await advanceTime(10_000);

    expect(getDayHeaders()).toEqual(['Yesterday']);
  });

  test('agree with the row times after a time zone change', async () => {
    await launchWithTimes(['2027-01-10T11:00', '2027-01-10T03:00']);

    setTimeZone('America/New_York');
    await setAppState('active');

    expect(getDayHeaders()).toEqual(['Today', 'Yesterday']);
    expect(getRowNames()).toEqual(['Miso, Hungry, 06:00, 3.0 s', 'Miso, Hungry, 22:00, 3.0 s']);
  });
});

describe('playback', () => {
  const entries = createEntries(['hungry', 'angry']);
  const [hungryPath, angryPath] = entries.map((entry) => entry.audioUri);

  beforeEach(async () => {
    await launchApp({ cats: [MISO], entries });
    await press(/^Play Miso, Hungry/);
  });

  test('plays one clip at a time', async () => {
    await press(/^Play Miso, Angry/);

    expect(services.player.playingPaths).toEqual([angryPath]);
  });

  test('returns to Play at the end of the clip', async () => {
    await advanceTime(3000);

    expect(getButton(/^Play Miso, Hungry/)).toBeOnTheScreen();
  });

  test('stays paused after a call and after returning to the app', async () => {
    await act(async () => services.player.interrupt());
    await setAppState('active');
    await advanceTime(500);

    expect(services.player.playingPaths).toEqual([]);
    expect(getButton(/^Play Miso, Hungry/)).toBeOnTheScreen();
  });

  test('resumes from where leaving the app paused it', async () => {
    await advanceTime(950);
    await setAppState('background');

    await press(/^Play Miso, Hungry/);

    expect(services.player.history.at(-1)).toEqual({ path: hungryPath, startMs: 1000 });
  });

  test('stops when the screen is left', async () => {
    await press('Settings');

    expect(services.player.playingPaths).toEqual([]);
  });

  test('shows "Audio missing" when a file fails to open', async () => {
    services.fileSystem.removeFile(angryPath);

    await press(/^Play Miso, Angry/);

    expect(getRowNames()[1]).toBe('Miso, Angry, 10:00, Audio missing');
  });

  test('is disabled for a file that is missing at launch', async () => {
    services.fileSystem.removeFile(angryPath);

    await relaunchApp();

    expect(getButton(/^Play Miso, Angry/)).toBeDisabled();
  });
});

test('clips play and photos show after the documents directory moves', async () => {
  const cat = { ...MISO, photoUri: 'photos/miso.jpg' };
  await launchApp({ cats: [cat], entries: createEntries(['hungry']) });
  const getPhotoUri = () =>
    screen.getAllByTestId('cat-photo', { includeHiddenElements: true })[0].props.source.uri;
  const oldUri = getPhotoUri();

  services.fileSystem.relocateDocuments();
  await relaunchApp();
  await press(/^Play Miso/);
  await advanceTime(200);

  expect(services.player.playingPaths).toHaveLength(1);
  expect(getPhotoUri()).not.toBe(oldUri);
});
