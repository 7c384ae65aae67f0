import { useNavigation } from 'expo-router';

/**
 * Returns a function that runs `navigate` only while this screen is on top. After an `await`, the
 * user may have left it, and `router.back()` would close another screen.
 */
export function useFocusGuard(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
