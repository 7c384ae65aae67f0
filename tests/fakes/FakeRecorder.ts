import type { Recorder, Recording } from '@/services/types';

import { type FakeFileSystem, RECORDER_CACHE_DIRECTORY } from './FakeFileSystem';
import { createAudioFile } from '../media/createMediaFile';

/** Elapsed time comes from `Date.now`, so Jest's fake timers drive it. */
export class FakeRecorder implements Recorder {
  /** The file of each recording. When null, it is real AAC as long as the recording. */
  fileBytes: Uint8Array | null = null;
  /** While set, `start` rejects with it. */
  startError: Error | null = null;
  levelDb = -20;
  startCount = 0;
  private readonly fileSystem: FakeFileSystem;
  /** The recording that holds the microphone, and when the device stops or stopped it. */
  private active: { endTime: number } | null = null;

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  /** True from `start` until `stop`, also after an interruption. */
  get isMicrophoneInUse(): boolean {
    return this.active !== null;
  }

  async start(maxDurationMs: number): Promise<Recording> {
    if (this.startError) throw this.startError;
    if (this.active) throw new Error('start was called during another recording');
    const path = `${RECORDER_CACHE_DIRECTORY}/recording-${++this.startCount}.m4a`;
    const startTime = Date.now();
    const recording = { endTime: startTime + maxDurationMs };
    this.active = recording;
    // The file is unreadable until the recorder finishes it.
    this.fileSystem.writeFile(path, new Uint8Array(32));

    const getStatus = () => {
      if (this.active !== recording) throw new Error('The recording was used after stop');
      return {
        isRecording: Date.now() < recording.endTime,
        elapsedMs: Math.min(Date.now(), recording.endTime) - startTime,
        levelDb: this.levelDb,
      };
    };
    const stop = async () => {
      const durationMs = getStatus().elapsedMs;
      this.active = null;
      const bytes =
        this.fileBytes ??
        (durationMs > 0 ? await createAudioFile({ durationMs }) : new Uint8Array());
      this.fileSystem.writeFile(path, bytes);
      return path;
    };
    return { getStatus, stop };
  }

  /** A call takes the microphone. As on a phone there is no event: only the status changes. */
  interrupt(): void {
    if (!this.active) throw new Error('interrupt was called with no recording');
    this.active.endTime = Math.min(this.active.endTime, Date.now());
  }

  restartProcess(): void {
    this.active = null;
  }
}
