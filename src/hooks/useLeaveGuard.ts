import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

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
