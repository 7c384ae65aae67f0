import type { TimeRange } from '@/domain/types';
import type { FilePath, Player, PlayerEvent } from '@/services/types';

export type PlayableClip = {
  id: string;
  path: FilePath;
  /** The part of the file to play; by default, all of it. */
  range?: TimeRange;
  onFailure: (error: unknown) => void;
};

export type PlaybackState = {
  clip: PlayableClip;
  isPlaying: boolean;
  positionMs: number;
  /** The clips that follow `clip` in "Play all", or null for a single clip. */
  queue: readonly PlayableClip[] | null;
};

const QUEUE_GAP_MS = 400;

/**
 * The app's one active clip. A pause releases the native player and keeps the position, because a
 * paused native player resumes by itself after a call.
 */
export class PlaybackController {
  private state: PlaybackState | null = null;
  private release: (() => void) | null = null;
  private resumesAfterScrub = false;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly player: Player) {}

  getState = (): PlaybackState | null => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Pauses or resumes `clip` if it is the active one, and otherwise plays it. */
  toggle(clip: PlayableClip): void {
    if (this.state?.clip.id !== clip.id) this.playFromStart(clip, null);
    else if (this.state.isPlaying) this.pause();
    else this.play(this.state);
  }

  playAll([firstClip, ...queue]: readonly PlayableClip[]): void {
    if (firstClip) this.playFromStart(firstClip, queue);
    else this.stop();
  }

  /** Makes `clip` the active clip, silent at `positionMs` until `endScrub`. */
  scrubTo(clip: PlayableClip, positionMs: number): void {
    if (this.state?.isPlaying) this.resumesAfterScrub = true;
    this.pauseAt(clip, positionMs);
  }

  /** Resumes playback if the scrub interrupted it. */
  endScrub(): void {
    if (this.state && this.resumesAfterScrub) this.play(this.state);
    this.resumesAfterScrub = false;
  }

  pause(): void {
    this.resumesAfterScrub = false;
    if (this.state) this.pauseAt(this.state.clip, this.state.positionMs);
  }

  stop(): void {
    this.resumesAfterScrub = false;
    this.releasePlayer();
    this.setState(null);
  }

  private pauseAt(clip: PlayableClip, positionMs: number): void {
    this.releasePlayer();
    this.setState({ clip, isPlaying: false, positionMs, queue: null });
  }

  private playFromStart(clip: PlayableClip, queue: PlaybackState['queue']): void {
    this.play({ clip, queue, positionMs: clip.range?.startMs ?? 0 });
  }

  private play({ clip, queue, positionMs }: Omit<PlaybackState, 'isPlaying'>): void {
    const state = { clip, queue, positionMs, isPlaying: true };
    this.releasePlayer();
    this.release = this.player.play(clip.path, positionMs, (event) =>
      this.handleEvent(state, event),
    );
    this.setState(state);
  }

  private handleEvent(state: PlaybackState, event: PlayerEvent): void {
    switch (event.type) {
      case 'progress':
        if (event.positionMs >= (state.clip.range?.endMs ?? Infinity)) this.finishClip(state);
        else this.setState({ ...state, positionMs: event.positionMs });
        break;
      case 'interrupted':
        this.pause();
        break;
      case 'failed':
        state.clip.onFailure(event.error);
        this.finishClip(state);
        break;
      case 'ended':
        this.finishClip(state);
    }
  }

  private finishClip({ queue }: PlaybackState): void {
    if (!queue?.length) return this.stop();
    this.releasePlayer();
    const timer = setTimeout(() => this.playAll(queue), QUEUE_GAP_MS);
    this.release = () => clearTimeout(timer);
  }

  private releasePlayer(): void {
    this.release?.();
    this.release = null;
  }

  private setState(state: PlaybackState | null): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
