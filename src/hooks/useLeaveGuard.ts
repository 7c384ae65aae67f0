import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import type { Confirmation } from '@/services/types';

export const DISCARD_CHANGES: Confirmation = {
  title: 'Discard your changes?',
  body: "What you changed here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * While `isEnabled`, each back button and gesture first asks `canLeave`. Returns a function that
 * turns the guard off at once, for leaving after a save.
 */
export function useLeaveGuard(
  isEnabled: boolean,
  canLeave: () => boolean | Promise<boolean>,
): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isReleased.current || (await canLeave())) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
