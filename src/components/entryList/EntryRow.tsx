import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Entry } from '@/domain/types';
import { useCalendar } from '@/hooks/useCalendar';
import { useEntryClip } from '@/hooks/useEntryClip';
import { useMeaningStyle } from '@/hooks/useMeaningStyle';
import { usePlaybackStatus } from '@/hooks/usePlayback';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useAppSelector } from '@/store/hooks';
import { selectCat } from '@/store/selectors';
import { GUTTER, radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatDuration } from '@/utils/format';

import { AppText } from '../AppText';
import { CatAvatar } from '../CatAvatar';
import { MeaningChip } from '../MeaningChip';
import { PlayButton } from '../PlayButton';
import { Touchable } from '../Touchable';
import { ROW_LINE_GAP, useRowMetrics } from './rowMetrics';
import { ClipWaveform } from '../waveform/ClipWaveform';

const AVATAR_SIZE = 44;
const WAVEFORM_HEIGHT = 60;

/** The distance from the row's left edge to its text. */
export const ROW_TEXT_INSET = GUTTER + AVATAR_SIZE + spacing.md;

type Props = { entry: Entry; waveformBackground: string };

export function EntryRow({ entry, waveformBackground }: Props): ReactNode {
  const palette = usePalette();
  const { isCompact } = useTextLayout();
  const { rowHeight } = useRowMetrics();
  const cat = useAppSelector((state) => selectCat(state, entry.catId));
  const meaning = useMeaningStyle(entry.meaningId);
  const clip = useEntryClip(entry);
  const isActive = usePlaybackStatus(entry.id) !== 'idle';
  const time = useCalendar().formatTime(new Date(entry.occurredAt));
  if (!cat) return null;

  const duration = clip ? formatDuration(entry.durationMs) : 'Audio missing';
  const timing = (
    <View style={isCompact ? styles.inlineTiming : styles.stackedTiming}>
      <AppText variant="caption" isMuted isNumeric numberOfLines={1} style={styles.time}>
        {' '}
        {time}
      </AppText>
      <AppText
        variant="caption"
        isNumeric
        numberOfLines={1}
        color={clip ? palette.secondaryText : palette.destructive}
      >
        {duration}
      </AppText>
    </View>
  );

  return (
    <>
      <View style={[styles.row, { height: rowHeight }]}>
        <Touchable
          label={[cat.name, meaning.name, entry.scene, time, duration].filter(Boolean).join(', ')}
          onPress={() => router.navigate(`/entries/${entry.id}`)}
          testID="entry-row"
          style={styles.link}
        >
          <CatAvatar cat={cat} size={AVATAR_SIZE} />
          <View style={styles.labels}>
            <MeaningChip meaning={meaning} />
            {entry.scene !== '' && (
              <AppText variant="secondary" isMuted numberOfLines={1}>
                {entry.scene}
              </AppText>
            )}
            {isCompact && timing}
          </View>
          {!isCompact && timing}
        </Touchable>
        <PlayButton
          clip={clip}
          subject={`${cat.name}, ${meaning.name}, ${time}`}
          color={meaning.color}
          idleColor={palette.pageFill}
        />
      </View>
      {isActive && (
        <Expansion>
          <View style={[styles.waveform, { backgroundColor: waveformBackground }]}>
            <ClipWaveform
              clipId={entry.id}
              clip={entry}
              height={WAVEFORM_HEIGHT}
              color={meaning.color}
              hasPlayhead
            />
          </View>
        </Expansion>
      )}
    </>
  );
}

function Expansion({ children }: { children: ReactNode }) {
  const height = useSharedValue(0);
  useEffect(
    () => height.set(withTiming(WAVEFORM_HEIGHT + spacing.lg, { duration: 180 })),
    [height],
  );
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return <Animated.View style={[styles.expansion, heightStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: GUTTER },
  link: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
  },
  labels: { flex: 1, gap: ROW_LINE_GAP, marginLeft: spacing.md },
  stackedTiming: { alignItems: 'flex-end', gap: 2, marginLeft: spacing.xs },
  inlineTiming: { flexDirection: 'row', gap: spacing.sm },
  time: { flexShrink: 1 },
  expansion: { overflow: 'hidden', paddingLeft: ROW_TEXT_INSET, paddingRight: GUTTER },
  waveform: { marginTop: spacing.xs, paddingHorizontal: spacing.md, borderRadius: radius.inset },
});
