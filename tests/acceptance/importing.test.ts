import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';

import { createVideoFile, SILENCE } from '../media';
import {
  advanceTime,
  getButton,
  goBack,
  launchApp,
  press,
  services,
  skipTime,
} from './support/app';
import { chooseLabels, importVideo, MISO } from './support/flows';

const UNREADABLE = "Couldn't read this video";

beforeEach(() => launchApp({ cats: [MISO] }));

test.each([
  [
    'silent samples',
    () => createVideoFile({ durationMs: 1000, signal: SILENCE }),
    'This video has no sound',
    /hear your cat/,
  ],
  ['0.4 s of audio', () => createVideoFile({ durationMs: 400 }), 'Too short', /half a second/],
  ['a corrupt file', async () => new Uint8Array(500).fill(7), UNREADABLE, /damaged/],
  [
    'PCM audio',
    () => createVideoFile({ durationMs: 1000, audioCodecs: ['pcm-s16'], layout: 'mov' }),
    UNREADABLE,
    /sound format \(PCM\)/,
  ],
  [
    'a picker failure',
    async () => new AppError('video_unavailable', 'rejected'),
    UNREADABLE,
    /download it/,
  ],
])('explains %s and leaves no file', async (_, createResult, expectedTitle, expectedBody) => {
  await importVideo(await createResult());

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedBody)).toBeOnTheScreen();
  expect(services.fileSystem.getPaths()).toEqual([]);
});

test('shows no message when the picker is cancelled', async () => {
  await importVideo(null);

  expect(screen.getByText('Catch a meow')).toBeOnTheScreen();
});

test('shows the explainer when the library is denied', async () => {
  services.permissions.promptAnswer = 'denied';

  await importVideo(null);

  expect(screen.getByText('Photo library is off')).toBeOnTheScreen();
  expect(services.mediaPicker.history).toEqual([]);
});

test("uses the video's date as the event time", async () => {
  await importVideo(
    await createVideoFile({ durationMs: 2000, createdAt: new Date('2024-10-04T14:24:39Z') }),
  );

  await chooseLabels();

  expect(getButton('Date, Oct 4, 2024')).toBeOnTheScreen();
  expect(screen.getByText('Date from the video')).toBeOnTheScreen();
});

test('Cancel ends the extraction and leaves no file', async () => {
  const decoding = createDeferred<Float32Array[]>();
  jest.spyOn(services.audioDecoder, 'decode').mockReturnValueOnce(decoding.promise);
  await importVideo(await createVideoFile({ durationMs: 2000 }));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await press('Cancel');
  decoding.resolve([new Float32Array(32_000).fill(0.5)]);
  await advanceTime();

  expect(screen.getByText('Catch a meow')).toBeOnTheScreen();
  expect(services.fileSystem.getPaths()).toEqual([]);
});

test('opens one picker for a double tap', async () => {
  await press('New meow');
  const button = getButton('Import from video');

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(services.mediaPicker.history).toEqual(['video']);
});

describe('a slow picker', () => {
  let finishPick: () => Promise<void>;

  beforeEach(async () => {
    const video = await createVideoFile({ durationMs: 2000 });
    const pick = createDeferred<Uint8Array>();
    await importVideo(pick.promise);
    finishPick = async () => {
      pick.resolve(video);
      await advanceTime();
    };
  });

  test('opens Trim when it answers after 90 s', async () => {
    skipTime(90_000);
    expect(screen.getByText('Opening the video')).toBeOnTheScreen();

    await finishPick();

    expect(screen.getByText('selected of 2.0 s')).toBeOnTheScreen();
  });

  test('has its copy deleted when it answers after the screen was left', async () => {
    await goBack();

    await finishPick();

    expect(screen.getByText('Record a meow')).toBeOnTheScreen();
    expect(services.fileSystem.getPaths()).toEqual([]);
  });
});

function createDeferred<T>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
