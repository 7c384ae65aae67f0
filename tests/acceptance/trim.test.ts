import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createBurst } from '../media';
import {
  advanceTime,
  answerConfirmation,
  getButton,
  press,
  relaunchApp,
  services,
} from './support/app';
import {
  adjustSlider,
  dragGesture,
  dragSelection,
  getSelection,
  MISO,
  openDraft,
  recordMeow,
} from './support/flows';

describe('a 10 s draft', () => {
  beforeEach(() => openDraft());

  test('starts fully selected', () => {
    expect(getSelection()).toEqual(['0.0 s', '10.0 s']);
  });

  test('snaps a handle to 0.1 s', async () => {
    await dragSelection('start-handle', 1234);

    expect(getSelection()).toEqual(['1.2 s', '10.0 s']);
  });

  test('stops the handles 0.1 s apart', async () => {
    await dragSelection('start-handle', 20_000);

    expect(getSelection()).toEqual(['9.9 s', '10.0 s']);
  });

  test('moves the selection with a drag between the handles', async () => {
    await dragSelection('end-handle', -3000);

    await dragSelection('selection', 2000);

    expect(getSelection()).toEqual(['2.0 s', '9.0 s']);
  });

  test('steps an edge by 0.1 s', async () => {
    await press('Start later');
    await press('End earlier');

    expect(getSelection()).toEqual(['0.1 s', '9.9 s']);
  });

  test('lets a screen reader adjust each handle', async () => {
    await adjustSlider('Start handle', 'increment');
    await adjustSlider('End handle', 'decrement');

    expect(getSelection()).toEqual(['0.1 s', '9.9 s']);
  });

  test('restores the selection with Select all', async () => {
    await dragSelection('start-handle', 4000);

    await press('Select all');

    expect(getSelection()).toEqual(['0.0 s', '10.0 s']);
  });

  test('plays only the selection', async () => {
    await dragSelection('start-handle', 1000);
    await dragSelection('end-handle', -8000);

    await press('Play selection');
    await advanceTime(1000);

    expect(services.player.history.map((playback) => playback.startMs)).toEqual([1000]);
    expect(services.player.playingPaths).toEqual([]);
  });

  test('keeps the selection after going back from labelling', async () => {
    await dragSelection('start-handle', 2000);
    await press('Next');

    await press('Back');

    expect(getSelection()).toEqual(['2.0 s', '10.0 s']);
  });

  test('keeps the selection when the draft is closed and opened again', async () => {
    await dragSelection('start-handle', 2000);

    await press('Later');
    await press(/unfinished meow/);

    expect(getSelection()).toEqual(['2.0 s', '10.0 s']);
  });

  test('deletes the file after Discard is confirmed', async () => {
    await press('Discard');
    await answerConfirmation(true);

    expect(screen.getByText('Record a meow')).toBeOnTheScreen();
    expect(services.fileSystem.getPaths()).toEqual([]);
  });

  test('keeps the draft when Discard is cancelled', async () => {
    await press('Discard');
    await answerConfirmation(false);

    expect(services.fileSystem.getPaths('drafts')).toHaveLength(1);
  });

  test('shows "Not enough space" and stays open when the disk is full', async () => {
    services.faults.isDiskFull = true;

    await press('Next');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(getSelection()).toEqual(['0.0 s', '10.0 s']);
  });

  test('is offered again, after a newer draft, at the next launch', async () => {
    await press('Later');
    await recordMeow(2000);

    await relaunchApp();
    await press(/^2 unfinished meows/);

    expect(screen.getByText('selected of 2.0 s')).toBeOnTheScreen();
  });
});

test('Loudest part selects the call with 0.2 s on each side', async () => {
  await openDraft({ cats: [MISO] }, { signal: createBurst(4020, 4980) });

  await press('Loudest part');

  expect(getSelection()).toEqual(['3.8 s', '5.2 s']);
});

describe('a 10-minute draft', () => {
  beforeEach(() => openDraft({ cats: [MISO] }, { totalMs: 600_000 }));

  test('disables Next for a selection over 60 s', async () => {
    await press('End later');

    expect(screen.getByText('Select 60 s or less.')).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('moves the selection to a tap on a distant part, and back with "First 60 s"', async () => {
    await dragGesture('overview-drag', [10_000]);
    act(() => fireGestureHandler(getByGestureTestId('waveform-tap'), [{ x: 10_000 }]));
    await advanceTime();
    expect(getSelection()).toEqual(['9:00.0', '10:00.0']);

    await press('First 60 s');

    expect(getSelection()).toEqual(['0.0 s', '60.0 s']);
  });
});
