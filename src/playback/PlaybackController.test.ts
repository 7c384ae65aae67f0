import { PlaybackController, type PlayableClip } from './PlaybackController';
import { FakeFileSystem } from '../../tests/fakes/FakeFileSystem';
import { FakePlayer } from '../../tests/fakes/FakePlayer';

const CLIP_MS = 3000;
const MAX_GAP_MS = 1000;

let player: FakePlayer;
let playback: PlaybackController;

const createClip = (id: string): PlayableClip => ({ id, path: `${id}.m4a`, onFailure: jest.fn() });
const firstClip = createClip('first');
const secondClip = createClip('second');

const getPlayedPaths = () => player.history.map(({ path }) => path);

function playFor(clip: PlayableClip, durationMs: number) {
  playback.toggle(clip);
  jest.advanceTimersByTime(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  const fileSystem = new FakeFileSystem();
  for (const { path } of [firstClip, secondClip]) fileSystem.writeFile(path, Uint8Array.of(1));
  player = new FakePlayer(fileSystem);
  player.durationMs = CLIP_MS;
  playback = new PlaybackController(player);
});

afterEach(() => jest.useRealTimers());

describe('a single clip', () => {
  test('reports its position while it plays', () => {
    playFor(firstClip, 1000);

    expect(playback.getState()).toMatchObject({ isPlaying: true, positionMs: 1000 });
  });

  test('becomes inactive at its end', () => {
    playFor(firstClip, CLIP_MS);

    expect(playback.getState()).toBeNull();
  });

  test('pauses on a second toggle', () => {
    playFor(firstClip, 1000);

    playback.toggle(firstClip);

    expect(player.playingPaths).toEqual([]);
    expect(playback.getState()).toMatchObject({ isPlaying: false, positionMs: 1000 });
  });

  test('resumes from the paused position', () => {
    playFor(firstClip, 1000);
    playback.pause();

    playback.toggle(firstClip);

    expect(player.history.at(-1)).toEqual({ path: firstClip.path, startMs: 1000 });
  });

  test('replaces the clip that is playing', () => {
    playFor(firstClip, 1000);

    playback.toggle(secondClip);

    expect(player.playingPaths).toEqual([secondClip.path]);
  });

  test('is silent and inactive after stop', () => {
    playFor(firstClip, 1000);

    playback.stop();

    expect(player.playingPaths).toEqual([]);
    expect(playback.getState()).toBeNull();
  });

  test('stays paused after an interruption', () => {
    playFor(firstClip, 1000);

    player.interrupt();
    jest.advanceTimersByTime(60_000);

    expect(playback.getState()).toMatchObject({ isPlaying: false, positionMs: 1000 });
  });

  test('reports a file that fails to open and becomes inactive', () => {
    const missingClip = createClip('missing');

    playFor(missingClip, 100);

    expect(missingClip.onFailure).toHaveBeenCalledWith(expect.any(Error));
    expect(playback.getState()).toBeNull();
  });
});

describe('a clip with a range', () => {
  const selectionClip = { ...firstClip, range: { startMs: 500, endMs: 1500 } };

  test('starts at startMs', () => {
    playback.toggle(selectionClip);

    expect(player.history).toEqual([{ path: firstClip.path, startMs: 500 }]);
  });

  test('stops at endMs', () => {
    playFor(selectionClip, 950);
    expect(player.playingPaths).toEqual([firstClip.path]);

    jest.advanceTimersByTime(50);

    expect(player.playingPaths).toEqual([]);
  });
});

describe('a scrub', () => {
  test('is silent until it ends', () => {
    playFor(firstClip, 500);

    playback.scrubTo(firstClip, 2000);

    expect(player.playingPaths).toEqual([]);
  });

  test('resumes a playing clip from the last position', () => {
    playFor(firstClip, 500);

    playback.scrubTo(firstClip, 1000);
    playback.scrubTo(firstClip, 2000);
    playback.endScrub();

    expect(player.history.slice(1)).toEqual([{ path: firstClip.path, startMs: 2000 }]);
  });

  test('leaves an inactive clip paused at the new position', () => {
    playback.scrubTo(firstClip, 2000);
    playback.endScrub();

    expect(playback.getState()).toMatchObject({ isPlaying: false, positionMs: 2000 });
  });

  test('does not resume after a pause during the scrub', () => {
    playFor(firstClip, 500);
    playback.scrubTo(firstClip, 2000);

    playback.pause();
    playback.endScrub();

    expect(player.playingPaths).toEqual([]);
  });

  test('does not start playback because an earlier scrub was stopped before its end', () => {
    playFor(firstClip, 500);
    playback.scrubTo(firstClip, 2000);
    playback.stop();

    playback.scrubTo(secondClip, 1000);
    playback.endScrub();

    expect(player.playingPaths).toEqual([]);
  });
});

describe('playAll', () => {
  test('plays the clips in list order and then becomes inactive', () => {
    playback.playAll([secondClip, firstClip]);
    jest.runAllTimers();

    expect(getPlayedPaths()).toEqual([secondClip.path, firstClip.path]);
    expect(playback.getState()).toBeNull();
  });

  test('leaves a short gap between clips', () => {
    playback.playAll([firstClip, secondClip]);

    jest.advanceTimersByTime(CLIP_MS + 100);
    expect(player.playingPaths).toEqual([]);

    jest.advanceTimersByTime(MAX_GAP_MS - 100);
    expect(player.playingPaths).toEqual([secondClip.path]);
  });

  test('continues after a clip whose audio is missing', () => {
    playback.playAll([createClip('missing'), secondClip]);
    jest.advanceTimersByTime(MAX_GAP_MS);

    expect(player.playingPaths).toEqual([secondClip.path]);
  });

  test('plays nothing for an empty list', () => {
    playback.playAll([]);

    expect(playback.getState()).toBeNull();
  });

  test.each(['stop', 'pause'] as const)('plays no further clip after %s in a gap', (method) => {
    playback.playAll([firstClip, secondClip]);
    jest.advanceTimersByTime(CLIP_MS);

    playback[method]();
    jest.runAllTimers();

    expect(getPlayedPaths()).toEqual([firstClip.path]);
  });

  test('plays no further clip after an interruption', () => {
    playback.playAll([firstClip, secondClip]);

    player.interrupt();
    jest.runAllTimers();

    expect(getPlayedPaths()).toEqual([firstClip.path]);
  });

  test('is replaced by a clip that is played on its own', () => {
    playback.playAll([firstClip, secondClip]);

    playback.toggle(secondClip);
    jest.runAllTimers();

    expect(getPlayedPaths()).toEqual([firstClip.path, secondClip.path]);
  });
});

test('notifies a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = playback.subscribe(listener);

  playback.toggle(firstClip);
  unsubscribe();
  playback.stop();

  expect(listener).toHaveBeenCalledTimes(1);
});
