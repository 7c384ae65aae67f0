import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

/** The distance from the bottom of the screen to the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}
