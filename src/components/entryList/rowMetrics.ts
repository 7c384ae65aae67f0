import { useTextLayout } from '@/hooks/useTextLayout';
import { typography } from '@/theme/typography';

import { CHIP_VERTICAL_PADDING } from '../MeaningChip';

export const ROW_LINE_GAP = 3;
const ROW_VERTICAL_PADDING = 11;
const DAY_HEADER_VERTICAL_PADDING = 24;

type RowMetrics = { rowHeight: number; dayHeaderHeight: number };

/** Fixed heights for the current text size, so that the list can scroll to any row directly. */
export function useRowMetrics(): RowMetrics {
  const { fontScale, isCompact } = useTextLayout();
  const { chip, secondary, subheading } = typography;
  const chipHeight = chip.style.lineHeight * fontScale + 2 * CHIP_VERTICAL_PADDING;
  const lineHeight = secondary.style.lineHeight * fontScale + ROW_LINE_GAP;
  return {
    rowHeight: Math.ceil(chipHeight + lineHeight * (isCompact ? 2 : 1) + 2 * ROW_VERTICAL_PADDING),
    dayHeaderHeight: Math.ceil(
      subheading.style.lineHeight * fontScale + DAY_HEADER_VERTICAL_PADDING,
    ),
  };
}
