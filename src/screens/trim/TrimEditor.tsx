import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { Envelope } from '@/audio/envelope';
import { AppText } from '@/components/AppText';
import { Playhead } from '@/components/waveform/Playhead';
import { centerRange, getLengthMs } from '@/domain/selection';
import { usePlaybackPosition, usePlaybackStatus } from '@/hooks/usePlayback';
import { GUTTER, radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatClock } from '@/utils/format';

import { EnvelopeBars } from './EnvelopeBars';
import { Overview } from './Overview';
import { SelectionFrame } from './SelectionFrame';
import { getTickTimes, getTrackTimeMs, getTrackX, TRACK_INSET } from './trackGeometry';
import { TrimHandle } from './TrimHandle';
import type { TrimRanges } from './useTrimRanges';

const TICK_LABEL_WIDTH = 48;

type Props = { clipId: string; envelope: Envelope; ranges: TrimRanges; height: number };
type TrackProps = Props & { trackWidth: number };

/** The overview strip, the zoomed waveform with its selection frame, and the ruler. */
export function TrimEditor(props: Props): ReactNode {
  const { clipId, envelope, ranges, height } = props;
  const { totalMs, selection, visibleRange, applySelection } = ranges;
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const trackWidth = width - 2 * TRACK_INSET;
  const isActive = usePlaybackStatus(clipId) !== 'idle';
  const isSelectionHidden =
    selection.endMs <= visibleRange.startMs || selection.startMs >= visibleRange.endMs;

  const tap = Gesture.Tap()
    .withTestId('waveform-tap')
    .enabled(isSelectionHidden)
    .runOnJS(true)
    .onEnd((event) => {
      const timeMs = getTrackTimeMs(event.x - TRACK_INSET, visibleRange, trackWidth);
      applySelection(centerRange(selection, timeMs, totalMs));
    });

  return (
    <View style={styles.editor}>
      <Overview envelope={envelope} ranges={ranges} width={width} />
      <View>
        <GestureDetector gesture={tap}>
          <View
            testID="trim-waveform"
            style={[styles.track, { height, backgroundColor: palette.cardInset }]}
          >
            <ZoomedBars
              key={`${visibleRange.startMs}-${visibleRange.endMs}`}
              {...props}
              trackWidth={trackWidth}
            />
            <SelectionFrame ranges={ranges} trackWidth={trackWidth} />
            <TrimHandle edge="start" ranges={ranges} trackWidth={trackWidth} />
            <TrimHandle edge="end" ranges={ranges} trackWidth={trackWidth} />
            {isSelectionHidden && (
              <AppText variant="chip" color={palette.accent} isCentered style={styles.hint}>
                Tap to move the selection here
              </AppText>
            )}
          </View>
        </GestureDetector>
        {isActive && <TrackPlayhead {...props} trackWidth={trackWidth} />}
      </View>
      <View aria-hidden style={styles.ruler}>
        {getTickTimes(visibleRange).map((timeMs) => (
          <AppText
            key={timeMs}
            variant="axis"
            isMuted
            isNumeric
            isCentered
            style={[styles.tick, { left: getTrackX(timeMs, visibleRange, trackWidth) }]}
          >
            {formatClock(timeMs)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Draws the visible range once, and transforms that drawing while a zoom or a drag is ahead of it. */
function ZoomedBars({ envelope, ranges, trackWidth, height }: TrackProps) {
  const palette = usePalette();
  const { visibleRange, sharedVisibleRange } = ranges;
  const transform = useAnimatedStyle(() => {
    const centerMs = (visibleRange.startMs + visibleRange.endMs) / 2;
    const translateX = getTrackX(centerMs, sharedVisibleRange.get(), trackWidth) - trackWidth / 2;
    const scaleX = getLengthMs(visibleRange) / getLengthMs(sharedVisibleRange.get());
    return { transform: [{ translateX }, { scaleX }] };
  });
  return (
    <Animated.View aria-hidden style={transform}>
      <EnvelopeBars
        envelope={envelope}
        {...visibleRange}
        width={trackWidth}
        height={height * 0.72}
        color={palette.text}
      />
    </Animated.View>
  );
}

function TrackPlayhead({ clipId, ranges: { sharedVisibleRange }, trackWidth }: TrackProps) {
  const positionMs = usePlaybackPosition(clipId);
  const x = useDerivedValue(
    () => TRACK_INSET + getTrackX(positionMs.get(), sharedVisibleRange.get(), trackWidth),
  );
  return <Playhead x={x} />;
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  track: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
    overflow: 'hidden',
  },
  hint: { position: 'absolute', bottom: spacing.xs },
  ruler: { height: 18, marginLeft: TRACK_INSET - TICK_LABEL_WIDTH / 2 },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH },
});
