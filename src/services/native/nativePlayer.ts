import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import type { Player, PlayerEvent } from '../types';
import { enqueueSessionTask, setSessionMode } from './audioSession';
import { resolveUri } from './nativeFileSystem';

const PROGRESS_INTERVAL_MS = 50;

export const nativePlayer: Player = {
  play(path, startMs, onEvent) {
    const playback = new Playback(startMs, onEvent);
    playback.load(resolveUri(path));
    return () => playback.release();
  },
};

/** One native player, from load to release. It is never paused, since it would resume by itself. */
class Playback {
  private player?: AudioPlayer;
  private phase: 'loading' | 'starting' | 'playing' | 'released' = 'loading';

  constructor(
    private readonly startMs: number,
    private readonly onEvent: (event: PlayerEvent) => void,
  ) {}

  load(uri: string): void {
    enqueueSessionTask(() => setSessionMode('playback'))
      .then(
        () => this.createPlayer(uri),
        // iOS refuses the audio session during a call, which is no fault of the file.
        () => this.finish({ type: 'interrupted' }),
      )
      .catch((error) => this.finish({ type: 'failed', error }));
  }

  release(): void {
    const { player } = this;
    this.player = undefined;
    this.phase = 'released';
    // On Android only pause() gives up the audio focus, and only remove() cancels the resume.
    player?.pause();
    player?.remove();
    player?.release();
  }

  private createPlayer(uri: string): void {
    if (this.phase === 'released') return;
    this.player = createAudioPlayer(
      { uri },
      // By default a pause deactivates the session 100 ms later, even under a new recording.
      { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
    );
    this.player.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
  }

  private handleStatus(status: AudioStatus): void {
    if (this.phase === 'released') return;

    if (status.error) {
      this.finish({ type: 'failed', error: new Error(status.error) });
    } else if (status.didJustFinish) {
      this.finish({ type: 'ended' });
    } else if (status.playing) {
      this.phase = 'playing';
      this.onEvent({ type: 'progress', positionMs: Math.round(status.currentTime * 1000) });
    } else if (this.phase === 'playing' && status.timeControlStatus === 'paused') {
      // The pause at the end of the file can arrive before didJustFinish.
      const remainingMs = (status.duration - status.currentTime) * 1000;
      this.finish({ type: remainingMs < PROGRESS_INTERVAL_MS ? 'ended' : 'interrupted' });
    } else if (this.phase === 'loading' && status.isLoaded) {
      this.phase = 'starting';
      // play() throws when iOS refuses the audio session.
      this.start().catch(() => this.finish({ type: 'interrupted' }));
    }
  }

  private async start(): Promise<void> {
    await this.player?.seekTo(this.startMs / 1000, 0, 0);
    this.player?.play();
  }

  private finish(event: PlayerEvent): void {
    if (this.phase === 'released') return;
    this.release();
    this.onEvent(event);
  }
}
