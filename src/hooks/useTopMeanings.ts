import { useMemo } from 'react';

import { getTopMeaningIds } from '@/statistics/ties';
import { useAppSelector } from '@/store/hooks';
import { selectCatEntries, selectMeanings } from '@/store/selectors';
import { getMeaningStyle, type MeaningStyle } from '@/theme/meaningStyle';
import { usePalette } from '@/theme/usePalette';
import { formatTopMeanings } from '@/utils/format';

/** What the cat most often says, or null with too few entries. A tie has a neutral style. */
export function useTopMeanings(catId: string): MeaningStyle | null {
  const palette = usePalette();
  const meanings = useAppSelector(selectMeanings);
  const entries = useAppSelector((state) => selectCatEntries(state, catId));
  const topIds = useMemo(() => getTopMeaningIds(entries), [entries]);

  const styles = topIds.map((id) =>
    getMeaningStyle(
      meanings.find((meaning) => meaning.id === id)!,
      palette,
    ),
  );
  if (styles.length <= 1) return styles[0] ?? null;
  const name = formatTopMeanings(styles.map((style) => style.name));
  return { name, icon: 'chart', color: palette.secondaryText };
}
