import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  answerConfirmation,
  choose,
  getButton,
  getRowNames,
  goBack,
  launchApp,
  openSceneStep,
  press,
  relaunchApp,
  services,
  typeText,
} from './support/app';
import { adjustSlider, createEntries, dragGesture, getSlider, MISO, TOFU } from './support/flows';

const [ENTRY] = createEntries(['hungry'], { scene: 'by the bowl' });
const SCRUBBER = 'Playback position';

async function changeMeaningToAngry() {
  await press('Meaning, Hungry');
  await choose('Angry');
  await press('Save');
}

beforeEach(async () => {
  await launchApp({ cats: [MISO, TOFU], entries: [ENTRY] });
  await press(/^Miso, Hungry/);
});

test('shows the cat, meaning, scene, date and duration', () => {
  expect(screen.getByText('Today at 11:00 · 3.0 s')).toBeOnTheScreen();
  for (const name of ['Cat, Miso', 'Meaning, Hungry', 'Scene, by the bowl']) {
    expect(getButton(name)).toBeOnTheScreen();
  }
});

test('continues playing from where the scrubber is released', async () => {
  fireEvent(getSlider(SCRUBBER), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await press('Play clip');

  await dragGesture('scrubber-drag', [40, 150]);

  expect(services.player.history.map((playback) => playback.startMs)).toEqual([0, 1500]);
});

test('lets a screen reader adjust the scrubber', async () => {
  await adjustSlider(SCRUBBER, 'increment');
  await advanceTime();

  expect(getSlider(SCRUBBER).props['aria-valuetext']).toBe('0.6 s of 3.0 s');
});

test('edits the labels through the three steps', async () => {
  await press('Edit labels');
  await choose('Tofu');
  await press('Next');
  await choose('Scared');
  await openSceneStep();
  typeText('Scene (optional)', 'thunder');
  await press('Save');

  await relaunchApp();

  expect(getRowNames()).toEqual(['Tofu, Scared, thunder, 11:00, 3.0 s']);
});

test('saves one changed label from its own step', async () => {
  await changeMeaningToAngry();

  expect(getButton('Meaning, Angry')).toBeOnTheScreen();
});

test('asks before it discards changed labels', async () => {
  await press('Meaning, Hungry');
  await choose('Angry');

  await goBack();
  await answerConfirmation(true);

  expect(getButton('Meaning, Hungry')).toBeOnTheScreen();
});

test('deletes the entry and its audio after a confirmation', async () => {
  await press('Play clip');

  await press('Delete');
  await answerConfirmation(true);

  expect(screen.getByText('Record a meow')).toBeOnTheScreen();
  expect(services.fileSystem.getPaths()).toEqual([]);
  expect(services.player.playingPaths).toEqual([]);
});

test('reports a failed deletion and keeps the entry', async () => {
  services.faults.schedule('fail', /^setItem/);

  await press('Delete');
  await answerConfirmation(true);

  expect(services.dialogs.messages.map((message) => message.title)).toEqual([
    "Couldn't save the change",
  ]);
  expect(services.fileSystem.getPaths('audio')).toEqual([ENTRY.audioUri]);
});

describe('an entry with missing audio', () => {
  beforeEach(async () => {
    services.fileSystem.removeFile(ENTRY.audioUri);
    await relaunchApp();
    await press(/^Miso, Hungry/);
  });

  test('cannot be played', () => {
    expect(screen.getByText('Audio missing')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play clip' })).toBeNull();
  });

  test('can be edited', async () => {
    await changeMeaningToAngry();

    expect(getButton('Meaning, Angry')).toBeOnTheScreen();
  });
});

test('can be relabelled after the clock was set back before its time', async () => {
  jest.setSystemTime(new Date('2027-01-09T12:00:00Z'));

  await changeMeaningToAngry();

  expect(getButton('Meaning, Angry')).toBeOnTheScreen();
});
