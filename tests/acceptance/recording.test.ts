import { fireEvent, screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createAudioFile } from '../media';
import {
  advanceTime,
  getButton,
  goBack,
  launchApp,
  press,
  relaunchApp,
  services,
  setAppState,
  skipTime,
} from './support/app';
import { createEntries, getSelection, MISO, recordMeow, startRecording } from './support/flows';

beforeEach(() => launchApp({ cats: [MISO], entries: createEntries(['hungry']) }));

describe('permission', () => {
  test('is not requested before the first Record', async () => {
    await press('New meow');

    expect(services.permissions.prompts).toEqual([]);
  });

  test('starts the recording as soon as it is granted', async () => {
    await startRecording();

    expect(services.permissions.prompts).toEqual(['microphone']);
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('is checked again on return from Settings', async () => {
    services.permissions.promptAnswer = 'denied';
    await startRecording();
    await press('Open Settings');

    services.permissions.statuses.microphone = 'granted';
    await setAppState('active');

    expect(services.permissions.openSettingsCount).toBe(1);
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });
});

test('a long press on the floating button records at once', async () => {
  fireEvent(getButton('New meow'), 'longPress');
  await advanceTime();

  expect(services.recorder.isMicrophoneInUse).toBe(true);
});

test('a double tap on Record does not stop the recording', async () => {
  await startRecording();
  await advanceTime(150);

  await press('Stop recording');

  expect(services.recorder.isMicrophoneInUse).toBe(true);
});

test('shows the elapsed time of 60 s', async () => {
  await startRecording();

  await advanceTime(1280);

  expect(screen.getByRole('timer')).toHaveTextContent('1.2/ 60 s');
});

test('keeps the screen awake while recording', async () => {
  const useKeepAwake = jest.spyOn(KeepAwake, 'useKeepAwake');

  await startRecording();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('stops playback before it records', async () => {
  await press(/^Play Miso/);

  await startRecording();

  expect(services.player.playingPaths).toEqual([]);
});

test('rejects a recording of 0.4 s as too short', async () => {
  await recordMeow(400);

  expect(screen.getByText('Too short')).toBeOnTheScreen();
  expect(services.fileSystem.getPaths('drafts')).toEqual([]);
});

test('accepts a recording of exactly 0.5 s', async () => {
  await recordMeow(500);

  expect(screen.getByText('selected of 0.5 s')).toBeOnTheScreen();
});

test('retries after a busy microphone', async () => {
  services.recorder.startError = new Error('busy');
  await startRecording();
  expect(screen.getByText("Couldn't start recording")).toBeOnTheScreen();

  services.recorder.startError = null;
  await press('Try again');

  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('explains an empty file from the recorder', async () => {
  services.recorder.fileBytes = new Uint8Array();

  await recordMeow(2000);

  expect(screen.getByText("Couldn't keep this recording")).toBeOnTheScreen();
});

test('the handles follow a file that is shorter than the timer showed', async () => {
  services.recorder.fileBytes = await createAudioFile({ durationMs: 2298 });

  await recordMeow(5000);

  expect(getSelection()).toEqual(['0.0 s', '2.2 s']);
});

test('keeps a recording whose first read fails', async () => {
  services.faults.schedule('fail', /^openReader/);

  await recordMeow(2000);

  expect(screen.getByText('selected of 2.0 s')).toBeOnTheScreen();
});

test('a retry after a failed write keeps the same recording', async () => {
  services.faults.schedule('fail', /^move/);
  await recordMeow(2000);

  await press('Try again');

  expect(screen.getByText('selected of 2.0 s')).toBeOnTheScreen();
  expect(services.recorder.startCount).toBe(1);
});

test.each(['Close', 'Record', 'Import from video'])(
  '%s asks before it drops a recording that could not be stored',
  async (buttonName) => {
    services.faults.schedule('fail', /^move/);
    await recordMeow(2000);

    await press(buttonName);

    expect(services.dialogs.pendingConfirmation?.title).toBe('Discard this meow?');
  },
);

test('does not keep recording when the app left the foreground during the start', async () => {
  AppState.currentState = 'background';

  await startRecording();

  expect(services.recorder.isMicrophoneInUse).toBe(false);
});

describe('8 s into a recording', () => {
  beforeEach(async () => {
    await startRecording();
    skipTime(8000);
  });

  test('a call opens Trim with those 8 s, and the microphone stays off', async () => {
    services.recorder.interrupt();
    await advanceTime(100);
    await setAppState('active');

    expect(screen.getByText('selected of 8.0 s')).toBeOnTheScreen();
    expect(services.recorder.isMicrophoneInUse).toBe(false);
  });

  test('leaving the app opens Trim with those 8 s', async () => {
    await setAppState('background');

    expect(screen.getByText('selected of 8.0 s')).toBeOnTheScreen();
  });

  test('leaving the screen releases the microphone and keeps a draft', async () => {
    await goBack();
    await advanceTime(500);

    expect(services.recorder.isMicrophoneInUse).toBe(false);
    expect(screen.getByText('1 unfinished meow')).toBeOnTheScreen();
  });

  test('the end of the process leaves a normal next launch', async () => {
    await relaunchApp();

    expect(getButton(/^Miso, Hungry/)).toBeOnTheScreen();
    expect(screen.queryByText(/unfinished/)).toBeNull();
  });
});
