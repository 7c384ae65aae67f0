import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { useMeaningStyle } from '@/hooks/useMeaningStyle';
import { MIN_ENTRY_COUNT, type RankedMeaning } from '@/statistics/rankMeanings';
import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatCount } from '@/utils/format';

type Props = { row: RankedMeaning; totalCount: number; isTied: boolean; onPress: () => void };

/** With too few entries, a row shows only its count. */
export function RankingRow({ row, totalCount, isTied, onPress }: Props): ReactNode {
  const palette = usePalette();
  const { name, icon, color } = useMeaningStyle(row.meaningId);
  const hasShare = totalCount >= MIN_ENTRY_COUNT;
  const hasTag = hasShare && isTied;
  const countText = hasShare
    ? `${row.entryCount} of ${totalCount}`
    : formatCount(row.entryCount, 'time');
  const label = [name, countText, hasShare && `${row.percentage}%`, hasTag && 'tied']
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable label={label} testID="ranking-row" onPress={onPress} style={styles.row}>
      <IconBadge icon={icon} color={color} size={38} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="subheading">{name}</AppText>
          {hasTag && (
            <View style={[styles.tag, { backgroundColor: palette.pageFill }]}>
              <AppText variant="axis" isMuted>
                Tied
              </AppText>
            </View>
          )}
          <View style={styles.figures}>
            <AppText variant="caption" isMuted isNumeric>
              {countText}
            </AppText>
            {hasShare && (
              <AppText variant="subheading" isNumeric>
                {row.percentage}%
              </AppText>
            )}
          </View>
        </View>
        {hasShare && <ProgressBar fraction={row.entryCount / totalCount} color={color} />}
      </View>
      <Icon name="forward" color={palette.unplayed} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, marginRight: -6 },
  content: { flex: 1, gap: 6, marginLeft: spacing.md, marginRight: spacing.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },

  tag: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.pill },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginLeft: 'auto' },
});
