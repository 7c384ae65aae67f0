import { Platform } from 'react-native';

import type { PlayerEvent } from '../types';
import { audioDevice, beginCall, endCall, resetAudioDevice } from './mocks/expoAudio';
import { Paths, resetDisk } from './mocks/expoFileSystem';
import { nativePlayer } from './nativePlayer';
import { nativeRecorder } from './nativeRecorder';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expoAudio'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function requestPlayback(startMs = 0) {
  const events: PlayerEvent[] = [];
  const stop = nativePlayer.play('audio/1.m4a', startMs, (event) => events.push(event));
  return { events, stop };
}

async function loadPlayback(startMs = 0) {
  const playback = requestPlayback(startMs);
  await flushPromises();
  return { ...playback, player: audioDevice.players[0] };
}

async function startPlayback(startMs = 0) {
  const playback = await loadPlayback(startMs);
  playback.player.emitStatus();
  await flushPromises();
  playback.events.length = 0;
  return playback;
}

beforeEach(() => {
  resetAudioDevice();
  resetDisk();
});

test('starts at startMs with no seek tolerance', async () => {
  const { player } = await startPlayback(2000);

  expect(player).toMatchObject({ isPlaying: true, currentTime: 2, seekTolerances: [0, 0] });
});

test('keeps the session active and asks for a status every 50 ms', async () => {
  const { player } = await loadPlayback();

  expect(player.options).toEqual({ keepAudioSessionActive: true, updateInterval: 50 });
});

test('follows the documents directory to its new absolute path', async () => {
  Paths.document = 'file:///updated/documents';

  const { player } = await loadPlayback();

  expect(player.uri).toBe('file:///updated/documents/audio/1.m4a');
});

test('is audible with the silent switch on after a recording', async () => {
  await (await nativeRecorder.start(1000)).stop();

  await startPlayback();

  expect(audioDevice.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

test('does not stop a recording that starts right after the playback was cancelled', async () => {
  requestPlayback().stop();

  const recording = await nativeRecorder.start(1000);
  await flushPromises();

  expect(recording.getStatus().isRecording).toBe(true);
});

test('reports the position in milliseconds', async () => {
  const { player, events } = await startPlayback();

  player.emitStatus({ currentTime: 1.2504 });

  expect(events).toEqual([{ type: 'progress', positionMs: 1250 }]);
});

test('reports no position from before the seek', async () => {
  const { player, events } = await loadPlayback(2000);

  player.emitStatus();
  await flushPromises();

  expect(events).toEqual([{ type: 'progress', positionMs: 2000 }]);
});

test('reports the end of the file', async () => {
  const { player, events } = await startPlayback();

  player.emitStatus({ playing: false, didJustFinish: true });

  expect(events).toEqual([{ type: 'ended' }]);
});

test('reports one end when a paused status precedes didJustFinish', async () => {
  const { player, events } = await startPlayback();

  player.emitStatus({ playing: false, timeControlStatus: 'paused', currentTime: 2.99 });
  player.emitStatus({ playing: false, didJustFinish: true });

  expect(events).toEqual([{ type: 'ended' }]);
});

test('does not treat buffering as an interruption', async () => {
  const { player, events } = await startPlayback();

  player.emitStatus({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

  expect(events).toEqual([]);
});

test('reports a load failure that arrives in the status', async () => {
  const { player, events } = await loadPlayback();

  player.emitStatus({ isLoaded: false, error: 'Source error' });

  expect(events).toEqual([{ type: 'failed', error: new Error('Source error') }]);
});

test('reports a pause that the app did not request', async () => {
  const { events } = await startPlayback();

  beginCall();

  expect(events).toEqual([{ type: 'interrupted' }]);
});

test('stays silent after the call ends', async () => {
  const { player } = await startPlayback();
  beginCall();

  endCall();

  expect(player.isPlaying).toBe(false);
});

describe('the stop function', () => {
  test('releases the player and the audio focus', async () => {
    const { player, stop } = await startPlayback();

    stop();

    expect([player.isReleased, audioDevice.hasAudioFocus]).toEqual([true, false]);
  });

  test('does not call a released player the second time', async () => {
    const { stop } = await startPlayback();
    stop();

    expect(stop).not.toThrow();
  });

  test('drops a status that was already queued', async () => {
    const { player, events, stop } = await startPlayback();
    stop();

    player.emitStatus({ playing: true });

    expect(events).toEqual([]);
  });

  test('prevents the player from being created', async () => {
    requestPlayback().stop();

    await flushPromises();

    expect(audioDevice.players).toEqual([]);
  });

  test('prevents play() after a pending seek', async () => {
    const { player, stop } = await loadPlayback();
    const play = jest.spyOn(player, 'play');
    player.emitStatus();

    stop();
    await flushPromises();

    expect(play).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  test('reports a refused audio mode as an interruption, not as a bad file', async () => {
    beginCall();

    const { events } = await loadPlayback();

    expect(events).toEqual([{ type: 'interrupted' }]);
  });

  test('reports a call that begins while the file loads as an interruption', async () => {
    const { player, events } = await loadPlayback();
    beginCall();

    player.emitStatus();
    await flushPromises();

    expect(events).toEqual([{ type: 'interrupted' }]);
  });
}
