import type { Entry } from '@/domain/types';
import type { PlayableClip } from '@/playback/PlaybackController';
import type { AppDispatch } from '@/store/createAppStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsAudioMissing } from '@/store/selectors';
import { audioMissingDetected } from '@/store/sessionSlice';

export function createEntryClip(entry: Entry, dispatch: AppDispatch): PlayableClip {
  return {
    id: entry.id,
    path: entry.audioUri,
    onFailure: () => dispatch(audioMissingDetected(entry.id)),
  };
}

/** The entry's clip, or null when its audio is missing. */
export function useEntryClip(entry: Entry): PlayableClip | null {
  const dispatch = useAppDispatch();
  const isAudioMissing = useAppSelector((state) => selectIsAudioMissing(state, entry.id));
  return isAudioMissing ? null : createEntryClip(entry, dispatch);
}
