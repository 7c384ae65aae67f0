import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { TIME_STEP_MS } from '@/domain/limits';
import { getEdgeMs, moveEdge, type SelectionEdge } from '@/domain/selection';
import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatDuration } from '@/utils/format';

import type { TrimRanges } from './useTrimRanges';

/** The time of one edge, between buttons that move it by 0.1 s. */
export function EdgeStepper({
  edge,
  ranges,
}: {
  edge: SelectionEdge;
  ranges: TrimRanges;
}): ReactNode {
  const palette = usePalette();
  const { totalMs, selection, applySelection } = ranges;
  const edgeMs = getEdgeMs(selection, edge);
  const name = edge === 'start' ? 'Start' : 'End';

  const renderStepButton = (direction: 1 | -1) => {
    const nextSelection = moveEdge(selection, edge, edgeMs + direction * TIME_STEP_MS, totalMs);
    return (
      <IconButton
        label={`${name} ${direction > 0 ? 'later' : 'earlier'}`}
        icon={direction > 0 ? 'add' : 'subtract'}
        color={palette.accent}
        isDisabled={getEdgeMs(nextSelection, edge) === edgeMs}
        onPress={() => applySelection(nextSelection)}
      />
    );
  };

  return (
    <View style={[styles.stepper, { backgroundColor: palette.cardInset }]}>
      {renderStepButton(-1)}
      <View style={styles.value}>
        <AppText variant="caption" isMuted>
          {name}
        </AppText>
        <AppText variant="headline" isNumeric>
          {formatDuration(edgeMs)}
        </AppText>
      </View>
      {renderStepButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.inset,
  },
  value: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
