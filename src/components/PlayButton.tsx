import type { ReactNode } from 'react';

import { usePlayback, usePlaybackStatus } from '@/hooks/usePlayback';
import type { PlayableClip } from '@/playback/PlaybackController';
import { usePalette } from '@/theme/usePalette';

import { IconButton } from './IconButton';

type Props = {
  /** Null when the audio is missing. */
  clip: PlayableClip | null;
  /** Completes the accessible name: "Play selection". */
  subject: string;
  /** The background while playing. */
  color: string;
  /** The background at rest. By default it is `color` too. */
  idleColor?: string;
  size?: number;
};

export function PlayButton({ clip, subject, color, idleColor, size }: Props): ReactNode {
  const palette = usePalette();
  const playback = usePlayback();
  const isPlaying = usePlaybackStatus(clip?.id ?? '') === 'playing';
  const isFilled = isPlaying || !idleColor;
  const restingIcon = clip ? 'play' : 'muted';

  return (
    <IconButton
      label={`${isPlaying ? 'Pause' : 'Play'} ${subject}`}
      icon={isPlaying ? 'pause' : restingIcon}
      color={isFilled ? palette.onFilled : palette.text}
      size={size}
      isDisabled={!clip}
      onPress={() => clip && playback.toggle(clip)}
      style={{ backgroundColor: isFilled ? color : idleColor }}
    />
  );
}
