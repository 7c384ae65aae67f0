import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { PlayButton } from '@/components/PlayButton';
import { ClipWaveform } from '@/components/waveform/ClipWaveform';
import { clampValue } from '@/domain/selection';
import type { Entry } from '@/domain/types';
import { useEntryClip } from '@/hooks/useEntryClip';
import { usePlayback, usePlaybackPosition } from '@/hooks/usePlayback';
import { useSteppedTime } from '@/hooks/useSteppedTime';
import type { PlayableClip } from '@/playback/PlaybackController';
import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { getAdjustableProps } from '@/utils/adjustable';
import { formatDuration } from '@/utils/format';

const WAVEFORM_HEIGHT = 124;
const WAVEFORM_PADDING = spacing.md;
const ADJUSTMENT_COUNT = 5;

type Props = { entry: Entry; color: string };

export function PlayerCard({ entry, color }: Props): ReactNode {
  const palette = usePalette();
  const clip = useEntryClip(entry);
  if (clip) return <Scrubber entry={entry} clip={clip} color={color} />;
  return (
    <Card style={styles.missing}>
      <IconBadge icon="muted" color={palette.destructive} size={56} />
      <AppText variant="headline">Audio missing</AppText>
      <AppText variant="secondary" isMuted isCentered>
        This recording can’t be played. Its labels still count, and you can edit them.
      </AppText>
    </Card>
  );
}

function Scrubber({ entry, clip, color }: Props & { clip: PlayableClip }) {
  const palette = usePalette();
  const playback = usePlayback();
  const positionMs = useSteppedTime(usePlaybackPosition(entry.id));
  const [width, setWidth] = useState(0);
  const { durationMs } = entry;

  const scrubToTime = (timeMs: number) => playback.scrubTo(clip, clampValue(timeMs, 0, durationMs));
  const scrubToTouch = ({ x }: { x: number }) =>
    scrubToTime(((x - WAVEFORM_PADDING) / (width - 2 * WAVEFORM_PADDING)) * durationMs);
  const endScrub = () => playback.endScrub();

  const drag = Gesture.Pan()
    .withTestId('scrubber-drag')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(scrubToTouch)
    .onEnd(endScrub);
  const tap = Gesture.Tap().runOnJS(true).onStart(scrubToTouch).onEnd(endScrub);

  const adjustableProps = getAdjustableProps(
    'Playback position',
    `${formatDuration(positionMs)} of ${formatDuration(durationMs)}`,
    (direction) => {
      scrubToTime(positionMs + (direction * durationMs) / ADJUSTMENT_COUNT);
      endScrub();
    },
  );

  return (
    <Card>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          {...adjustableProps}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={[styles.waveform, { backgroundColor: palette.cardInset }]}
        >
          <ClipWaveform
            clipId={entry.id}
            clip={entry}
            height={WAVEFORM_HEIGHT}
            color={color}
            idleColor={color}
            hasPlayhead
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <AppText variant="secondary" isMuted isNumeric style={styles.time}>
          {formatDuration(positionMs)}
        </AppText>
        <PlayButton clip={clip} subject="clip" color={color} size={56} />
        <AppText variant="secondary" isMuted isNumeric style={[styles.time, styles.duration]}>
          {formatDuration(durationMs)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  waveform: { paddingHorizontal: WAVEFORM_PADDING, borderRadius: radius.inset },
  controls: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
  duration: { textAlign: 'right' },
});
