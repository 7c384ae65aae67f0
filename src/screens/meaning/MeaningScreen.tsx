import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import type { Cat } from '@/domain/types';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCalendar } from '@/hooks/useCalendar';
import { useMeaningStyle } from '@/hooks/useMeaningStyle';
import { getMeaningReport } from '@/statistics/meaningReport';
import { PERIOD_NAMES, type Period } from '@/statistics/periods';
import { useAppSelector } from '@/store/hooks';
import { selectCatEntries } from '@/store/selectors';
import { GUTTER, spacing } from '@/theme/metrics';
import { formatDuration } from '@/utils/format';

import { ClipRow } from './ClipRow';
import { PlayAllButton } from './PlayAllButton';
import { HourCard, SceneCard, WeekCard } from './ReportCards';

type Props = { cat: Cat; meaningId: string; period: Period };

export function MeaningScreen({ cat, meaningId, period }: Props): ReactNode {
  const { today } = useCalendar();
  const paddingBottom = useBottomInset();
  const { name, icon, color } = useMeaningStyle(meaningId);
  const catEntries = useAppSelector((state) => selectCatEntries(state, cat.id));
  const report = useMemo(
    () => getMeaningReport(catEntries, meaningId, period, today),
    [catEntries, meaningId, period, today],
  );
  const entries = report?.entries ?? [];

  const header = report && (
    <View style={styles.header}>
      <View style={styles.heading}>
        <IconBadge icon={icon} color={color} size={56} />
        <View style={styles.titles}>
          <AppText variant="title" role="heading">
            {name}
          </AppText>
          <AppText variant="secondary" isMuted>
            {entries.length} of {report.totalCount} · about{' '}
            {formatDuration(report.medianDurationMs)}
          </AppText>
          <AppText variant="secondary" isMuted>
            {period === 'all' ? PERIOD_NAMES.all : `Last ${PERIOD_NAMES[period]}`}
          </AppText>
        </View>
        <PlayAllButton entries={entries} color={color} />
      </View>
      <HourCard report={report} color={color} />
      <WeekCard report={report} color={color} />
      {report.usualScenes.length > 0 && <SceneCard scenes={report.usualScenes} />}
      <AppText variant="subheading" role="heading" isMuted style={styles.listTitle}>
        How it sounds
      </AppText>
    </View>
  );

  return (
    <>
      <Stack.Screen options={{ title: cat.name }} />
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        windowSize={7}
        renderItem={({ item, index }) => (
          <ClipRow
            entry={item}
            color={color}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            title="No meows here"
            body={`${cat.name} has no “${name}” entries in this period.`}
            expression="asleep"
          />
        }
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  titles: { flexGrow: 1000, maxWidth: '75%' },
  listTitle: { marginTop: spacing.xs },
});
