import { AppError } from '@/domain/AppError';
import { MAX_RECORDING_MS } from '@/domain/limits';
import type { FilePath, Recorder, Recording, RecordingStatus } from '@/services/types';

const POLL_INTERVAL_MS = 50;

// A file can be shorter than the recorder's timer, so recording continues past the limit and the
// draft is cut to it. The device's own limit applies only when JavaScript timers stall.
const STOP_AT_MS = MAX_RECORDING_MS + 300;
const DEVICE_LIMIT_MS = MAX_RECORDING_MS + 1000;

export type RecordedAudio = { path: FilePath; startedAt: Date };

type Options = {
  /** Aborting stops the recording and keeps its audio. */
  signal: AbortSignal;
  onStart: () => void;
  onStatus: (status: RecordingStatus) => void;
};

async function startRecording(recorder: Recorder): Promise<Recording> {
  try {
    return await recorder.start(DEVICE_LIMIT_MS);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('microphone_failed', 'Recorder.start rejected', { cause });
  }
}

function pollUntilEnd(recording: Recording, { signal, onStatus }: Options): Promise<void> {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      const status = recording.getStatus();
      if (status.isRecording && status.elapsedMs < STOP_AT_MS) onStatus(status);
      else endPolling();
    }, POLL_INTERVAL_MS);

    function endPolling() {
      clearInterval(timer);
      resolve();
    }

    // Android suspends timers in the background, so an abort must not wait for the next poll.
    if (signal.aborted) endPolling();
    else signal.addEventListener('abort', endPolling);
  });
}

/** Records until `signal` aborts, the limit is reached or the system interrupts the recorder. */
export async function recordAudio(recorder: Recorder, options: Options): Promise<RecordedAudio> {
  const recording = await startRecording(recorder);
  const startedAt = new Date();
  options.onStart();
  await pollUntilEnd(recording, options);
  return { path: await recording.stop(), startedAt };
}
