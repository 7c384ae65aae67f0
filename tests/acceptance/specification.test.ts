import { screen } from '@testing-library/react-native';

import { createVideoFile } from '../media';
import {
  advanceTime,
  answerConfirmation,
  choose,
  getButton,
  getRowNames,
  launchApp,
  press,
  relaunchApp,
  services,
  skipTime,
  typeText,
} from './support/app';
import {
  chooseLabels,
  createEntries,
  dragSelection,
  importVideo,
  MISO,
  openDraft,
  openLabels,
  openProfile,
  recordMeow,
  startRecording,
  TOFU,
} from './support/flows';
import { createLabel } from '../support/records';

const FOUR_ENTRIES = createEntries(['angry', 'hungry', 'hungry', 'hungry']);

test('check 1: the first launch asks for a cat and for no sign-in', async () => {
  await launchApp();

  expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
  expect(screen.queryByText(/sign|log in|account/i)).toBeNull();
});

test('check 2: a cat added with a library photo is listed with 0 entries', async () => {
  services.mediaPicker.result = Uint8Array.of(9, 9);
  await launchApp();

  await press('Add cat');
  await press('Choose from library');
  typeText('Name', 'Miso');
  await press('Save');
  await press('Cats');

  expect(getButton('Miso, 0 entries, Joined Jan 10, 2027')).toBeOnTheScreen();
  expect(services.fileSystem.getPaths('photos')).toHaveLength(1);
});

test('check 3: recording stops by itself and Trim opens with 60.0 s', async () => {
  await launchApp({ cats: [MISO] });

  await startRecording();
  skipTime(59_000);
  await advanceTime(2000);

  expect(screen.getByText('selected of 60.0 s')).toBeOnTheScreen();
  expect(services.recorder.isMicrophoneInUse).toBe(false);
});

test('check 4: a draft trimmed to 2.0-5.5 s is saved first with 3.5 s', async () => {
  await openDraft({ cats: [MISO, TOFU], entries: createEntries(['sleepy'], { catId: 'tofu' }) });

  await dragSelection('start-handle', 2000);
  await dragSelection('end-handle', -4500);
  await chooseLabels({ scene: 'by the bowl' });
  await press('Save');

  expect(getRowNames()[0]).toBe('Miso, Hungry, by the bowl, 12:00, 3.5 s');
  await press('Cats');
  expect(getButton(/^Miso, 1 entry,/)).toBeOnTheScreen();
});

test('check 5: Next is disabled for a selection of 0.3 s', async () => {
  await openDraft();

  await dragSelection('end-handle', -9700);

  expect(screen.getByText('Select at least 0.5 s.')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

test('check 6: a video without audio shows a message and creates no draft', async () => {
  await launchApp({ cats: [MISO] });

  await importVideo(await createVideoFile({ durationMs: 2000, audioCodecs: [] }));

  expect(screen.getByText('This video has no sound')).toBeOnTheScreen();
  expect(services.fileSystem.getPaths()).toEqual([]);
});

test('check 7: "door" is refused as a duplicate of "Door"', async () => {
  await launchApp({ labels: [createLabel()] });
  await openLabels();

  await press('Add label');
  typeText('Label name', 'door');
  await press('Add');

  expect(screen.getByText('“Door” already exists.')).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getAllByRole('button', { name: /^Rename/ })).toHaveLength(1);
});

test('check 8: the profile ranks Hungry 75% above Angry 25%', async () => {
  await launchApp({ cats: [MISO], entries: FOUR_ENTRIES });

  await openProfile();

  expect(getRowNames('ranking-row')).toEqual(['Hungry, 3 of 4, 75%', 'Angry, 1 of 4, 25%']);
});

test('check 9: the filter persists across a relaunch', async () => {
  const entries = [...FOUR_ENTRIES, ...createEntries(['sleepy'], { catId: 'tofu' })];
  await launchApp({ cats: [MISO, TOFU], entries });

  await choose('Tofu');
  await relaunchApp();

  expect(screen.getByRole('radio', { name: 'Tofu' })).toBeChecked();
  expect(getRowNames()).toEqual(['Tofu, Sleepy, 11:00, 3.0 s']);
});

test('check 10: deleting a cat states its 4 entries and removes them with their audio', async () => {
  await launchApp({ cats: [MISO, TOFU], entries: FOUR_ENTRIES });
  await openProfile();

  await press('Delete');
  expect(services.dialogs.pendingConfirmation?.body).toContain('4 entries');
  await answerConfirmation(true);
  await press('Back');

  expect(screen.getByText('Record a meow')).toBeOnTheScreen();
  expect(services.fileSystem.getPaths('audio')).toEqual([]);
});

test('check 11: a denied microphone shows the explainer, and import still works', async () => {
  services.permissions.statuses.microphone = 'denied';
  services.mediaPicker.result = await createVideoFile({ durationMs: 2000 });
  await launchApp({ cats: [MISO] });

  await startRecording();
  expect(getButton('Open Settings')).toBeOnTheScreen();
  await press('Import from video');

  expect(screen.getByText('selected of 2.0 s')).toBeOnTheScreen();
});

test('check 12: recording, labelling and playing make no network request', async () => {
  const request = jest.fn();
  const networkGlobals = { fetch: request, XMLHttpRequest: request, WebSocket: request };
  Object.assign(globalThis, networkGlobals);
  await launchApp({ cats: [MISO] });

  await recordMeow(2000);
  await chooseLabels();
  await press('Save');
  await press(/^Play Miso/);

  expect(services.player.playingPaths).toEqual(services.fileSystem.getPaths('audio'));
  expect(services.player.playingPaths).toHaveLength(1);
  expect(request).not.toHaveBeenCalled();
});
