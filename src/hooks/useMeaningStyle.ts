import { useAppSelector } from '@/store/hooks';
import { selectMeaning } from '@/store/selectors';
import { getMeaningStyle, type MeaningStyle } from '@/theme/meaningStyle';
import { usePalette } from '@/theme/usePalette';

import { useRetainedValue } from './useRetainedValue';

/** The name, icon and color of a meaning that exists when the component mounts. */
export function useMeaningStyle(meaningId: string): MeaningStyle {
  const meaning = useRetainedValue(useAppSelector((state) => selectMeaning(state, meaningId)));
  return getMeaningStyle(meaning!, usePalette());
}
