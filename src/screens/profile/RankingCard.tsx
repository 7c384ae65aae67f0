import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Separator } from '@/components/Separator';
import { Touchable } from '@/components/Touchable';
import { getMeaningName } from '@/domain/meanings';
import type { Entry } from '@/domain/types';
import { useCalendar } from '@/hooks/useCalendar';
import { filterByPeriod, PERIOD_NAMES, type Period } from '@/statistics/periods';
import { MIN_ENTRY_COUNT, rankMeanings, type RankedMeaning } from '@/statistics/rankMeanings';
import { getHiddenTies, isTied, TOP_ROW_COUNT } from '@/statistics/ties';
import { useAppSelector } from '@/store/hooks';
import { selectMeanings } from '@/store/selectors';
import { radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatCount } from '@/utils/format';

import { PeriodPicker } from './PeriodPicker';
import { RankingRow } from './RankingRow';

type Props = { catId: string; entries: readonly Entry[] };

/** "Most often says". */
export function RankingCard({ catId, entries }: Props): ReactNode {
  const palette = usePalette();
  const { today } = useCalendar();
  const [period, setPeriod] = useState<Period>('all');
  const [isExpanded, setIsExpanded] = useState(false);
  const periodEntries = useMemo(
    () => filterByPeriod(entries, period, today),
    [entries, period, today],
  );
  const ranking = useMemo(() => rankMeanings(periodEntries), [periodEntries]);

  const totalCount = periodEntries.length;
  const hasEnoughEntries = totalCount >= MIN_ENTRY_COUNT;
  const rows = isExpanded ? ranking : ranking.slice(0, TOP_ROW_COUNT);
  const hasTies = hasEnoughEntries && rows.some((row) => isTied(row, ranking));
  const toggleLabel = isExpanded
    ? `Show top ${TOP_ROW_COUNT}`
    : `Show all ${ranking.length} meanings`;

  return (
    <Card>
      <AppText variant="sectionTitle" role="heading">
        Most often says
      </AppText>
      <PeriodPicker period={period} onChange={setPeriod} />
      {!hasEnoughEntries && <TooFewEntries totalCount={totalCount} period={period} />}
      {rows.length > 0 && (
        <View>
          {rows.map((row) => (
            <RankingRow
              key={row.meaningId}
              row={row}
              totalCount={totalCount}
              isTied={isTied(row, ranking)}
              onPress={() =>
                router.navigate(`/cats/${catId}/meanings/${row.meaningId}?period=${period}`)
              }
            />
          ))}
        </View>
      )}
      {hasTies && (
        <View style={styles.notes}>
          {!isExpanded && <HiddenTies rows={getHiddenTies(ranking)} />}
          <AppText variant="caption" isMuted>
            Tied meanings are listed most recent first.
          </AppText>
        </View>
      )}
      {ranking.length > TOP_ROW_COUNT && (
        <View style={styles.footer}>
          <Separator />
          <Touchable
            label={toggleLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <AppText color={palette.accent}>{toggleLabel}</AppText>
          </Touchable>
        </View>
      )}
    </Card>
  );
}

function HiddenTies({ rows }: { rows: RankedMeaning[] }) {
  const meanings = useAppSelector(selectMeanings);
  if (rows.length === 0) return null;
  const names = rows.map((row) => getMeaningName(meanings.find(({ id }) => id === row.meaningId)!));
  return (
    <AppText variant="secondary">
      Also {formatCount(rows[0].entryCount, 'time')}: {names.join(', ')}
    </AppText>
  );
}

function TooFewEntries({ totalCount, period }: { totalCount: number; period: Period }) {
  const palette = usePalette();
  const isEmpty = totalCount === 0;
  return (
    <View style={[styles.notice, { backgroundColor: palette.cardInset }]}>
      <AppText variant="subheading" isCentered>
        {isEmpty ? `No meows in the last ${PERIOD_NAMES[period]}` : 'Not enough meows yet'}
      </AppText>
      <AppText variant="secondary" isMuted isCentered>
        {isEmpty
          ? 'Choose a longer period to see earlier ones.'
          : `Log ${MIN_ENTRY_COUNT - totalCount} more to see percentages.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
  notice: { gap: 2, padding: spacing.lg, borderRadius: radius.inset },
  footer: { marginBottom: -spacing.md },
  toggle: { minHeight: TOUCH_TARGET + spacing.xs, justifyContent: 'center' },
});
