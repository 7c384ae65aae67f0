import { Platform } from 'react-native';

import { audioDevice, beginCall, endCall, resetAudioDevice } from './mocks/expoAudio';
import { nativeRecorder } from './nativeRecorder';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expoAudio'));

const isIos = Platform.OS === 'ios';

async function startRecording() {
  const recording = await nativeRecorder.start(60_500);
  return { recording, recorder: audioDevice.recorders.at(-1)! };
}

beforeEach(() => {
  resetAudioDevice();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('requests mono AAC at 44.1 kHz with the platform options flattened', async () => {
  const { recorder } = await startRecording();

  expect(recorder.options).toMatchObject({
    extension: '.m4a',
    sampleRate: 44_100,
    numberOfChannels: 1,
    isMeteringEnabled: true,
    ...(isIos
      ? { outputFormat: 'aac ' }
      : { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'mic' }),
  });
});

test('passes the limit in seconds', async () => {
  const { recorder } = await startRecording();

  expect(recorder.limitSeconds).toBe(60.5);
});

test('sets every field of the recording mode', async () => {
  await startRecording();

  expect(audioDevice.mode).toEqual({
    allowsRecording: true,
    allowsBackgroundRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
});

test('reports the elapsed time and the level', async () => {
  const { recording, recorder } = await startRecording();
  recorder.recordedMs = 1200;

  expect(recording.getStatus()).toEqual({ isRecording: true, elapsedMs: 1200, levelDb: -20 });
});

test('keeps the elapsed time when the recorder stops by itself and reports 0', async () => {
  const { recording, recorder } = await startRecording();
  recorder.recordedMs = 60_450;
  recording.getStatus();

  recorder.finish();

  expect(recording.getStatus()).toMatchObject({ isRecording: false, elapsedMs: 60_450 });
});

test('resolves to the file after the recorder stopped by itself', async () => {
  const { recording, recorder } = await startRecording();
  recorder.finish();

  await expect(recording.stop()).resolves.toBe('file:///cache/recording-0.m4a');
});

test('resolves to the file when the recorder finishes twice', async () => {
  const { recording, recorder } = await startRecording();
  const expectedUri = recorder.uri;
  recorder.finish();
  recorder.finish();

  await expect(recording.stop()).resolves.toBe(expectedUri);
});

test('releases the recorder on stop', async () => {
  const { recording, recorder } = await startRecording();

  await recording.stop();

  expect(recorder.isReleased).toBe(true);
});

test('releases the recorder when the native stop rejects', async () => {
  const { recording, recorder } = await startRecording();
  jest.spyOn(recorder, 'stop').mockRejectedValue(new Error('No activity'));

  await expect(recording.stop()).rejects.toThrow('No activity');

  expect(recorder.isReleased).toBe(true);
});

test('keeps a new recording running when the previous one is still stopping', async () => {
  const previous = await startRecording();

  const [, { recording }] = await Promise.all([previous.recording.stop(), startRecording()]);

  expect(recording.getStatus().isRecording).toBe(true);
});

describe('a call 8 s into a recording', () => {
  async function startInterruptedRecording() {
    const result = await startRecording();
    result.recorder.recordedMs = 8000;
    beginCall();
    return result;
  }

  test('shows in the status', async () => {
    const { recording } = await startInterruptedRecording();

    expect(recording.getStatus()).toMatchObject({ isRecording: false, elapsedMs: 8000 });
  });

  test('does not lose the file', async () => {
    const { recording } = await startInterruptedRecording();

    await expect(recording.stop()).resolves.toBe('file:///cache/recording-0.m4a');
  });

  test('leaves the microphone off afterwards', async () => {
    const { recording, recorder } = await startInterruptedRecording();
    await recording.stop();

    endCall();

    expect(recorder.state).toBe('stopped');
  });
});

describe('a busy microphone', () => {
  beforeEach(() => {
    audioDevice.isMicrophoneBusy = true;
  });

  test('rejects with microphone_failed', async () => {
    await expect(startRecording()).rejects.toMatchObject({ code: 'microphone_failed' });
  });

  test('releases the recorder', async () => {
    await Promise.allSettled([startRecording()]);

    expect(audioDevice.recorders[0].isReleased).toBe(true);
  });

  test('does not prevent a retry', async () => {
    await Promise.allSettled([startRecording()]);
    audioDevice.isMicrophoneBusy = false;

    const { recording } = await startRecording();

    expect(recording.getStatus().isRecording).toBe(true);
  });
});

if (isIos) {
  test('selects the built-in microphone over a headset', async () => {
    await startRecording();

    expect(audioDevice.inputUid).toBe('built-in');
  });

  test('restores the playback mode on stop', async () => {
    const { recording } = await startRecording();

    await recording.stop();

    expect(audioDevice.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  });
} else {
  test('does not set the audio mode on stop, which would turn on the speakerphone', async () => {
    const { recording } = await startRecording();
    audioDevice.modeChangeCount = 0;

    await recording.stop();

    expect(audioDevice.modeChangeCount).toBe(0);
  });

  test('reports silence when the status has no metering', async () => {
    const { recording, recorder } = await startRecording();

    recorder.finish();

    expect(recording.getStatus().levelDb).toBe(-160);
  });
}
