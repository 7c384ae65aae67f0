import { setAudioModeAsync } from 'expo-audio';

let lastTask: Promise<unknown> = Promise.resolve();

/**
 * Runs `task` after all earlier tasks have settled. On iOS the playback mode stops every recorder,
 * so the end of one recording must not overlap the start of the next.
 */
export function enqueueSessionTask<T>(task: () => Promise<T>): Promise<T> {
  const result = lastTask.then(task, task);
  lastTask = result;
  return result;
}

export function setSessionMode(mode: 'playback' | 'recording'): Promise<void> {
  // iOS resets each omitted field to its default.
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    allowsBackgroundRecording: false,
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
