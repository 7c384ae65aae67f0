import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type AudioRecorder,
  type NativeAudioModule,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

import { AppError } from '@/domain/AppError';

import type { Recorder, Recording } from '../types';
import { enqueueSessionTask, setSessionMode } from './audioSession';

const SILENCE_DB = -160;

const OPTIONS = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MAX },
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'mic' },
} satisfies Partial<RecordingOptions>;

export const nativeRecorder: Recorder = {
  start: (maxDurationMs) => enqueueSessionTask(() => startRecorder(maxDurationMs)),
};

async function startRecorder(maxDurationMs: number): Promise<Recording> {
  let recorder: AudioRecorder | undefined;
  try {
    await setSessionMode('recording');
    recorder = createRecorder();
    await recorder.prepareToRecordAsync();
    if (Platform.OS === 'ios') selectBuiltInMicrophone(recorder);
    recorder.record({ forDuration: maxDurationMs / 1000 });
    // iOS does not throw when the microphone is busy.
    if (!recorder.isRecording) throw new Error('isRecording is false after record()');
    return createRecording(recorder);
  } catch (cause) {
    recorder?.release();
    await restorePlaybackMode();
    throw new AppError('microphone_failed', 'Failed to start the recorder', { cause });
  }
}

function createRecorder(): AudioRecorder {
  // The native constructor reads the platform's options from the top level.
  const { ios, android, ...commonOptions } = OPTIONS;
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  const audioModule: NativeAudioModule = AudioModule;
  return new audioModule.AudioRecorder({ ...commonOptions, ...platformOptions });
}

// iOS prefers a connected headset, which is far from the cat and limited to speech frequencies.
function selectBuiltInMicrophone(recorder: AudioRecorder): void {
  const input = recorder.getAvailableInputs().find(({ type }) => type === 'MicrophoneBuiltIn');
  if (input) recorder.setInput(input.uid);
}

function createRecording(recorder: AudioRecorder): Recording {
  const path = recorder.uri;
  if (!path) throw new Error('uri is empty after prepareToRecordAsync()');
  let elapsedMs = 0;

  return {
    getStatus() {
      const { durationMillis, metering } = recorder.getStatus();
      // durationMillis is 0 once the recorder has stopped by itself.
      elapsedMs = Math.max(elapsedMs, durationMillis);
      // On iOS, the status can still report isRecording after the system paused the recorder.
      return { isRecording: recorder.isRecording, elapsedMs, levelDb: metering ?? SILENCE_DB };
    },
    stop: () =>
      enqueueSessionTask(async () => {
        try {
          await recorder.stop();
          return path;
        } finally {
          recorder.release();
          await restorePlaybackMode();
        }
      }),
  };
}

async function restorePlaybackMode(): Promise<void> {
  // Android has no recording mode, and setting any mode would turn on a call's speakerphone.
  if (Platform.OS !== 'ios') return;
  try {
    await setSessionMode('playback');
  } catch (error) {
    // iOS can refuse during a call. The recording is complete, and the player sets the mode again.
    console.warn('Failed to restore the playback audio mode', error);
  }
}
