import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a card that spans several rows of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactNode {
  const backgroundColor = usePalette().card;
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, { backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { marginHorizontal: GUTTER },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
