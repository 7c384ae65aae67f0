import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CatAvatar } from '@/components/CatAvatar';
import { Icon } from '@/components/Icon';
import { MeaningChip } from '@/components/MeaningChip';
import { Touchable } from '@/components/Touchable';
import { parseCalendarDate } from '@/domain/calendar';
import type { Cat } from '@/domain/types';
import { useCalendar } from '@/hooks/useCalendar';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTopMeanings } from '@/hooks/useTopMeanings';
import { useAppSelector } from '@/store/hooks';
import { selectCatEntries } from '@/store/selectors';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatEntryCount } from '@/utils/format';

export function CatCard({ cat }: { cat: Cat }): ReactNode {
  const palette = usePalette();
  const { isCompact } = useTextLayout();
  const topMeanings = useTopMeanings(cat.id);
  const countText = formatEntryCount(
    useAppSelector((state) => selectCatEntries(state, cat.id).length),
  );
  const joinedText = `Joined ${useCalendar().formatDate(parseCalendarDate(cat.joinedAt))}`;
  const summaryText = topMeanings ? `, most often says ${topMeanings.name}` : '';

  return (
    <Touchable
      label={`${cat.name}, ${countText}, ${joinedText}${summaryText}`}
      onPress={() => router.navigate(`/cats/${cat.id}`)}
    >
      <Card style={styles.card}>
        <CatAvatar cat={cat} size={isCompact ? 56 : 76} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="sectionTitle">{cat.name}</AppText>
            <AppText variant="secondary" isMuted isNumeric>
              {countText}
            </AppText>
          </View>
          <AppText variant="secondary" isMuted>
            {joinedText}
          </AppText>
          {topMeanings && (
            <View style={styles.summary}>
              <MeaningChip meaning={topMeanings} numberOfLines={0} />
            </View>
          )}
        </View>
        <Icon name="forward" color={palette.unplayed} size={20} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },

  summary: { marginTop: 6 },
});
