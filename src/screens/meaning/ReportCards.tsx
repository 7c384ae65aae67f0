import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useCalendar } from '@/hooks/useCalendar';
import { WEEK_COUNT, type DayPart } from '@/statistics/distributions';
import type { MeaningReport } from '@/statistics/meaningReport';
import type { SceneCount } from '@/statistics/scenes';
import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatCount, formatEntryCount } from '@/utils/format';

import { BarChart } from './BarChart';

const DAY_PART_TITLES: Record<DayPart, string> = {
  night: 'Mostly at night',
  morning: 'Mostly in the morning',
  afternoon: 'Mostly in the afternoon',
  evening: 'Mostly in the evening',
};

type Props = { report: MeaningReport; color: string };

export function HourCard({ report: { hourCounts, majorityDayPart }, color }: Props): ReactNode {
  const { formatHour } = useCalendar();
  const descriptions = hourCounts.flatMap((count, hour) =>
    count > 0 ? `${formatHour(hour)}: ${formatEntryCount(count)}` : [],
  );
  return (
    <Card>
      <AppText variant="headline" role="heading">
        {majorityDayPart ? DAY_PART_TITLES[majorityDayPart] : 'Time of day'}
      </AppText>
      <BarChart
        counts={hourCounts}
        color={color}
        axisLabels={[0, 6, 12, 18, 24].map(formatHour)}
        description={`By hour. ${descriptions.join('. ')}`}
      />
    </Card>
  );
}

export function WeekCard({ report: { weekCounts, firstOccurredAt }, color }: Props): ReactNode {
  const { formatShortDate } = useCalendar();
  const descriptions = weekCounts.map(
    ({ start, entryCount }) => `From ${formatShortDate(start)}: ${formatEntryCount(entryCount)}`,
  );
  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText variant="headline" role="heading">
          Last {WEEK_COUNT} weeks
        </AppText>
        <AppText variant="caption" isMuted>
          First logged {formatShortDate(new Date(firstOccurredAt))}
        </AppText>
      </View>
      <BarChart
        counts={weekCounts.map((week) => week.entryCount)}
        color={color}
        axisLabels={[formatShortDate(weekCounts[0].start), 'Last 7 days']}
        description={`By week. ${descriptions.join('. ')}`}
      />
    </Card>
  );
}

export function SceneCard({ scenes }: { scenes: SceneCount[] }): ReactNode {
  const palette = usePalette();
  return (
    <Card>
      <AppText variant="headline" role="heading">
        Usual scenes
      </AppText>
      <View style={styles.scenes}>
        {scenes.map(({ scene, entryCount }) => (
          <View
            key={scene}
            accessible
            aria-label={`${scene}, ${formatCount(entryCount, 'time')}`}
            style={[styles.scene, { backgroundColor: palette.pageFill }]}
          >
            <AppText variant="control">
              {scene} · {entryCount}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  scenes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scene: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card - spacing.xs,
  },
});
