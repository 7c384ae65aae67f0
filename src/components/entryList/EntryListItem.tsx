import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/domain/types';
import { useCalendar } from '@/hooks/useCalendar';
import { GUTTER, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../AppText';
import { Separator } from '../Separator';
import { CardSegment } from './CardSegment';
import { EntryRow, ROW_TEXT_INSET } from './EntryRow';
import { RowHighlight } from './RowHighlight';
import { useRowMetrics } from './rowMetrics';

type Props = {
  entry: Entry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isHighlighted: boolean;
  hasCards: boolean;
};

/** An entry's row, below the header of its day when it is that day's first. */
export const EntryListItem = memo(function EntryListItem({
  entry,
  isFirstOfDay,
  isLastOfDay,
  isHighlighted,
  hasCards,
}: Props) {
  const palette = usePalette();
  const { formatDay } = useCalendar();
  const { dayHeaderHeight } = useRowMetrics();

  const row = (
    <View>
      {isHighlighted && <RowHighlight />}
      <EntryRow
        entry={entry}
        waveformBackground={hasCards ? palette.cardInset : palette.pageInset}
      />
      {!isLastOfDay && <Separator style={styles.separator} />}
    </View>
  );

  return (
    <View>
      {isFirstOfDay && (
        <View style={[styles.dayHeader, { height: dayHeaderHeight }]}>
          <AppText
            variant="subheading"
            role="heading"
            isMuted
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatDay(new Date(entry.occurredAt))}
          </AppText>
        </View>
      )}
      {hasCards ? (
        <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
          {row}
        </CardSegment>
      ) : (
        row
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  dayHeader: {
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.xs + 2,
  },
  separator: { position: 'absolute', left: ROW_TEXT_INSET, right: 0, bottom: 0 },
});
