import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { ENVELOPE_FRAME_MS, getPeaks } from '@/audio/envelope';
import type { Clip } from '@/domain/types';
import { usePlaybackPosition, usePlaybackStatus } from '@/hooks/usePlayback';
import { usePalette } from '@/theme/usePalette';

import { createBarsPath, getBarCount } from './barGeometry';
import { Bars } from './Bars';
import { Playhead } from './Playhead';

type Props = {
  clipId: string;
  clip: Pick<Clip, 'waveform' | 'durationMs'>;
  height: number;
  /** The color of the played bars. */
  color: string;
  /** The color of the bars while the clip is not active. By default, that of unplayed bars. */
  idleColor?: string;
  hasPlayhead?: boolean;
};

const BAR_HEIGHT_RATIO = 0.78;

/** A clip's stored peaks at the width of the parent, colored up to the playback position. */
export function ClipWaveform({
  clipId,
  clip,
  height,
  color,
  idleColor,
  hasPlayhead,
}: Props): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const isActive = usePlaybackStatus(clipId) !== 'idle';
  const barHeight = height * BAR_HEIGHT_RATIO;
  const { waveform, durationMs } = clip;

  const path = useMemo(() => {
    const range = { startMs: 0, endMs: waveform.length * ENVELOPE_FRAME_MS };
    const peaks = getPeaks(Float32Array.from(waveform), range, getBarCount(width));
    return createBarsPath(peaks, barHeight);
  }, [barHeight, waveform, width]);

  const bars = { path, width, height: barHeight };
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      <View style={styles.layer}>
        <Bars {...bars} color={(!isActive && idleColor) || palette.unplayed} />
      </View>
      {(isActive || hasPlayhead) && (
        <PlayedPart
          clipId={clipId}
          pixelsPerMs={width / durationMs}
          maxWidth={width}
          hasPlayhead={hasPlayhead}
        >
          <Bars {...bars} color={color} />
        </PlayedPart>
      )}
    </View>
  );
}

type PlayedPartProps = {
  clipId: string;
  pixelsPerMs: number;
  maxWidth: number;
  hasPlayhead?: boolean;
  children: ReactNode;
};

function PlayedPart({ clipId, pixelsPerMs, maxWidth, hasPlayhead, children }: PlayedPartProps) {
  const positionMs = usePlaybackPosition(clipId);
  const x = useDerivedValue(() => Math.min(positionMs.get() * pixelsPerMs, maxWidth));
  const clipStyle = useAnimatedStyle(() => ({ width: x.get() }));
  return (
    <>
      <Animated.View style={[styles.layer, clipStyle]}>{children}</Animated.View>
      {hasPlayhead && <Playhead x={x} />}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', overflow: 'hidden' },
});
