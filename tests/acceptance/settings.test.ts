import { screen } from '@testing-library/react-native';

import {
  answerConfirmation,
  choose,
  getButton,
  getRowNames,
  launchApp,
  press,
  relaunchApp,
  services,
  typeText,
} from './support/app';
import { createEntries, MISO, openLabels, openProfile, TOFU } from './support/flows';
import { createLabel } from '../support/records';

beforeEach(() =>
  launchApp({
    cats: [MISO, TOFU],
    labels: [createLabel(), createLabel({ name: 'Unused' })],
    entries: [
      ...createEntries(['door', 'door', 'hungry']),
      ...createEntries(['door'], { catId: 'tofu' }),
    ],
  }),
);

async function returnToTimeline() {
  await press('Back');
  await press('Back');
}

describe('labels', () => {
  beforeEach(openLabels);

  test('show their usage over all cats', () => {
    expect(screen.getByText('3 entries')).toBeOnTheScreen();
    expect(screen.getByText('0 entries')).toBeOnTheScreen();
  });

  test('a rename that changes only the letter case shows on the entries', async () => {
    await press('Rename Door');
    typeText('Label name', 'DOOR');
    await press('Save');
    await returnToTimeline();

    expect(getRowNames().filter((name) => name.includes('DOOR'))).toHaveLength(3);
  });

  test('an unused label is removed', async () => {
    await press('Delete Unused');
    await answerConfirmation(true);

    expect(screen.queryByText('Unused')).toBeNull();
  });

  test('a used label moves its entries, and the statistics follow', async () => {
    await press('Delete Door');
    expect(screen.getByText('Move 3 entries to…')).toBeOnTheScreen();
    await choose('Hungry');
    await press('Move and delete');
    await returnToTimeline();
    await openProfile();

    expect(getRowNames('ranking-row')).toEqual(['Hungry, 3 of 3, 100%']);
  });
});

describe('Delete all data', () => {
  beforeEach(async () => {
    await press('Settings');
    await press('Delete all data');
  });

  test('states the counts', () => {
    expect(screen.getByText(/This deletes 2 cats and 4 entries/)).toBeOnTheScreen();
  });

  test('is disabled for another word', () => {
    typeText('Type DELETE to confirm', 'delet');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  test('wipes records and files for the word in any letter case', async () => {
    typeText('Type DELETE to confirm', ' Delete ');
    await press('Delete everything');
    expect(screen.getByText('Add your first cat')).toBeOnTheScreen();

    await relaunchApp();

    expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
    expect(services.fileSystem.getPaths()).toEqual([]);
  });
});

test.each([[['Settings']], [['Settings', 'About']]])(
  'the privacy policy opens from %j',
  async (buttonNames) => {
    for (const name of [...buttonNames, 'Privacy policy']) await press(name);

    expect(screen.getByText('Nothing is collected or uploaded')).toBeOnTheScreen();
  },
);

test('About states that the app does not translate', async () => {
  await press('Settings');
  await press('About');

  expect(screen.getByText(/does not translate cat speech/)).toBeOnTheScreen();
});

test('the notices include the LGPL and MPL components', async () => {
  for (const name of ['Settings', 'About', 'Open-source notices']) await press(name);

  expect(screen.getByText(/^FFmpeg/)).toBeOnTheScreen();
  expect(screen.getByText('mediabunny')).toBeOnTheScreen();
});
