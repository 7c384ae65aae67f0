import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/entryList/CardSegment';
import { PlayButton } from '@/components/PlayButton';
import { Touchable } from '@/components/Touchable';
import { ClipWaveform } from '@/components/waveform/ClipWaveform';
import type { Entry } from '@/domain/types';
import { useCalendar } from '@/hooks/useCalendar';
import { useEntryClip } from '@/hooks/useEntryClip';
import { useTextLayout } from '@/hooks/useTextLayout';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatDuration } from '@/utils/format';

const DATE_COLUMN_WIDTH = 102;

type Props = { entry: Entry; color: string; isFirst: boolean; isLast: boolean };

export const ClipRow = memo(function ClipRow({ entry, color, isFirst, isLast }: Props) {
  const palette = usePalette();
  const { fontScale } = useTextLayout();
  const { formatShortDay, formatTime } = useCalendar();
  const clip = useEntryClip(entry);
  const occurredAt = new Date(entry.occurredAt);
  const day = formatShortDay(occurredAt);
  const time = formatTime(occurredAt);
  const subject = `${day} at ${time}`;
  const duration = formatDuration(entry.durationMs);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        <Touchable
          label={`${subject}, ${clip ? duration : 'Audio missing'}`}
          onPress={() => router.navigate(`/entries/${entry.id}`)}
          style={styles.link}
        >
          <View style={{ width: DATE_COLUMN_WIDTH * fontScale, maxWidth: '75%' }}>
            <AppText variant="control">{day}</AppText>
            <AppText variant="caption" isMuted>
              {time} · {duration}
            </AppText>
          </View>
          <View style={styles.waveform}>
            {clip ? (
              <ClipWaveform
                clipId={entry.id}
                clip={entry}
                height={48}
                color={color}
                idleColor={color}
              />
            ) : (
              <AppText variant="caption" color={palette.destructive}>
                Audio missing
              </AppText>
            )}
          </View>
        </Touchable>
        <PlayButton clip={clip} subject={subject} color={color} idleColor={palette.pageFill} />
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  firstRow: { paddingTop: spacing.sm },
  lastRow: { paddingBottom: spacing.sm },
  link: { flex: 1, minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  waveform: { flex: 1 },
});
