import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, View, type ScrollViewProps } from 'react-native';

import type { Entry } from '@/domain/types';
import { useCalendar } from '@/hooks/useCalendar';
import { getDayIndexes } from '@/statistics/days';

import { EntryListItem } from './EntryListItem';
import { useRowMetrics } from './rowMetrics';

type Props = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
  /** Newest first. */
  entries: readonly Entry[];
  header: ReactNode;
  emptyState?: ReactElement;
  paddingBottom: number;
  /** Draws each day as a card, for a grouped page. */
  hasCards?: boolean;
  /** The list scrolls to this entry and highlights it. */
  highlightedEntryId?: string | null;
};

/** A virtualized list of entries, grouped by local day. */
export function EntryList(props: Props): ReactNode {
  // A time zone change moves the day boundaries, and with them the offset of every row.
  const utcOffset = useCalendar().today.getTimezoneOffset();
  return <DayGroupedList key={utcOffset} {...props} />;
}

function DayGroupedList({
  entries,
  header,
  emptyState,
  paddingBottom,
  hasCards = false,
  highlightedEntryId,
  ...scrollProps
}: Props): ReactNode {
  const list = useRef<FlatList<Entry>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { rowHeight, dayHeaderHeight } = useRowMetrics();

  const dayIndexes = useMemo(() => getDayIndexes(entries), [entries]);

  const isFirstOfDay = (index: number) => dayIndexes[index] !== dayIndexes[index - 1];

  const getItemLayout = (_: unknown, index: number) => {
    const length = rowHeight + (isFirstOfDay(index) ? dayHeaderHeight : 0);
    const bottom =
      headerHeight + (index + 1) * rowHeight + (dayIndexes[index] + 1) * dayHeaderHeight;
    return { index, length, offset: bottom - length };
  };

  const scrollToHighlight = () => {
    if (!highlightedEntryId) return;
    const index = entries.findIndex((entry) => entry.id === highlightedEntryId);
    if (index < 0) return;
    // The row above stays visible, for context.
    const offset = getItemLayout(entries, index).offset - rowHeight - dayHeaderHeight;
    list.current?.scrollToOffset({ offset: Math.max(offset, 0), animated: false });
  };
  const handleHighlightChange = useEffectEvent(scrollToHighlight);
  useEffect(() => handleHighlightChange(), [highlightedEntryId, headerHeight]);

  return (
    <FlatList
      ref={list}
      testID="entry-list"
      data={entries}
      keyExtractor={(entry) => entry.id}
      getItemLayout={getItemLayout}
      windowSize={7}
      renderItem={({ item, index }) => (
        <EntryListItem
          entry={item}
          isFirstOfDay={isFirstOfDay(index)}
          isLastOfDay={isFirstOfDay(index + 1)}
          isHighlighted={item.id === highlightedEntryId}
          hasCards={hasCards}
        />
      )}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      {...scrollProps}
    />
  );
}
