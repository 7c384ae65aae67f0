import { useSyncExternalStore, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/Button';
import type { Entry } from '@/domain/types';
import { createEntryClip } from '@/hooks/useEntryClip';
import { usePlayback } from '@/hooks/usePlayback';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsAudioMissing } from '@/store/selectors';

export function PlayAllButton({
  entries,
  color,
}: {
  entries: readonly Entry[];
  color: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const playback = usePlayback();
  const playableEntries = useAppSelector(
    (state) => entries.filter((entry) => !selectIsAudioMissing(state, entry.id)),
    shallowEqual,
  );
  const isPlayingAll = useSyncExternalStore(playback.subscribe, () => !!playback.getState()?.queue);

  const playAll = () =>
    playback.playAll(playableEntries.map((entry) => createEntryClip(entry, dispatch)));

  return (
    <Button
      label={isPlayingAll ? 'Stop' : 'Play all'}
      icon={isPlayingAll ? 'stop' : 'play'}
      color={color}
      isSmall
      isDisabled={playableEntries.length === 0}
      onPress={isPlayingAll ? () => playback.stop() : playAll}
      style={{ flexGrow: 1, minWidth: 108 }}
    />
  );
}
