import type { FilePath, Player, PlayerEvent } from '@/services/types';

import type { FakeFileSystem } from './FakeFileSystem';

const PROGRESS_INTERVAL_MS = 50;

type Playback = { path: FilePath; stop: () => void; finish: (event: PlayerEvent) => void };

/** Progress comes from an interval, so Jest's fake timers drive it. */
export class FakePlayer implements Player {
  /** The length of every file, whatever it contains. */
  durationMs = 3000;
  /** Each call of `play`, in order. */
  readonly history: { path: FilePath; startMs: number }[] = [];
  private readonly fileSystem: FakeFileSystem;
  private readonly playbacks = new Set<Playback>();

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  /** The files that are audible now. As on a phone, `play` does not stop another playback. */
  get playingPaths(): FilePath[] {
    return [...this.playbacks].map((playback) => playback.path);
  }

  play(path: FilePath, startMs: number, onEvent: (event: PlayerEvent) => void): () => void {
    this.history.push({ path, startMs });
    const hasFile = this.fileSystem.hasFile(path);
    let positionMs = startMs;
    const interval = setInterval(() => {
      positionMs += PROGRESS_INTERVAL_MS;
      if (!hasFile) playback.finish({ type: 'failed', error: new Error(`Cannot open "${path}"`) });
      else if (positionMs >= this.durationMs) playback.finish({ type: 'ended' });
      else onEvent({ type: 'progress', positionMs });
    }, PROGRESS_INTERVAL_MS);

    const playback: Playback = {
      path,
      stop: () => {
        clearInterval(interval);
        this.playbacks.delete(playback);
      },
      finish: (event) => {
        playback.stop();
        onEvent(event);
      },
    };
    this.playbacks.add(playback);
    return playback.stop;
  }

  /** A call or another app takes the audio. */
  interrupt(): void {
    for (const playback of [...this.playbacks]) playback.finish({ type: 'interrupted' });
  }

  restartProcess(): void {
    for (const playback of [...this.playbacks]) playback.stop();
  }
}
