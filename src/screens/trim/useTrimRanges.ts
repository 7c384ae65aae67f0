import { useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { getInitialSelection, getZoomedRange } from '@/domain/selection';
import type { Draft, TimeRange } from '@/domain/types';
import { usePlayback } from '@/hooks/usePlayback';
import { draftSelectionChanged } from '@/store/draftsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDraftSelection } from '@/store/selectors';
import { playHaptic } from '@/utils/haptics';

/**
 * The selection and the visible range. A drag changes the shared values on the UI thread, and
 * reports to React a few times a second and on release.
 */
export type TrimRanges = {
  totalMs: number;
  selection: TimeRange;
  visibleRange: TimeRange;
  sharedSelection: SharedValue<TimeRange>;
  sharedVisibleRange: SharedValue<TimeRange>;
  /** Reports a selection that a drag has not released yet. */
  reportSelection: (selection: TimeRange) => void;
  reportVisibleRange: (range: TimeRange) => void;
  /** Sets the selection, zooms to it, and keeps it for when the draft is opened again. */
  applySelection: (selection: TimeRange) => void;
};

export function useTrimRanges({ id: draftId, totalMs }: Draft): TrimRanges {
  const dispatch = useAppDispatch();
  const appliedSelection = useAppSelector((state) => selectDraftSelection(state, draftId));
  const playback = usePlayback();
  const [selection, setSelection] = useState(appliedSelection ?? getInitialSelection(totalMs));
  const [visibleRange, setVisibleRange] = useState(() => getZoomedRange(selection, totalMs));
  const sharedSelection = useSharedValue(selection);
  const sharedVisibleRange = useSharedValue(visibleRange);

  const reportSelection = (nextSelection: TimeRange) => {
    playback.stop();
    playHaptic('select');
    setSelection(nextSelection);
  };

  const applySelection = (nextSelection: TimeRange) => {
    const zoomedRange = getZoomedRange(nextSelection, totalMs);
    reportSelection(nextSelection);
    dispatch(draftSelectionChanged({ draftId, selection: nextSelection }));
    setVisibleRange(zoomedRange);
    sharedSelection.set(nextSelection);
    sharedVisibleRange.set(withTiming(zoomedRange, { duration: 220 }));
  };

  return {
    totalMs,
    selection,
    visibleRange,
    sharedSelection,
    sharedVisibleRange,
    reportSelection,
    reportVisibleRange: setVisibleRange,
    applySelection,
  };
}
