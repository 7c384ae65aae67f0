import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { PlaybackController } from '@/playback/PlaybackController';

export type PlaybackStatus = 'idle' | 'playing' | 'paused';

// Slightly longer than the interval between the player's progress events.
const PROGRESS_ANIMATION = { duration: 70, easing: Easing.linear };

export const PlaybackContext = createContext<PlaybackController | null>(null);

export function usePlayback(): PlaybackController {
  return use(PlaybackContext)!;
}

/** Causes a render only when the status of this clip changes. */
export function usePlaybackStatus(clipId: string): PlaybackStatus {
  const playback = usePlayback();
  return useSyncExternalStore(playback.subscribe, () => {
    const state = playback.getState();
    if (state?.clip.id !== clipId) return 'idle';
    return state.isPlaying ? 'playing' : 'paused';
  });
}

/** The clip's position in milliseconds, or 0 when it is not active. Causes no render. */
export function usePlaybackPosition(clipId: string): SharedValue<number> {
  const playback = usePlayback();
  const positionMs = useSharedValue(0);

  useEffect(() => {
    let wasPlaying = false;
    const updatePosition = () => {
      const state = playback.getState();
      const clipState = state?.clip.id === clipId ? state : null;
      const targetMs = clipState?.positionMs ?? 0;
      const isPlaying = clipState?.isPlaying ?? false;
      positionMs.set(isPlaying && wasPlaying ? withTiming(targetMs, PROGRESS_ANIMATION) : targetMs);
      wasPlaying = isPlaying;
    };
    updatePosition();
    return playback.subscribe(updatePosition);
  }, [clipId, playback, positionMs]);

  return positionMs;
}
