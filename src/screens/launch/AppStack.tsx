import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { runLaunchChecks } from '@/actions/launch';
import { HeaderButton, HeaderButtonGroup } from '@/components/HeaderButton';
import { HeaderTitle } from '@/components/HeaderTitle';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { usePlayback } from '@/hooks/usePlayback';
import { useAppDispatch } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';

const getSurfaceOptions = (backgroundColor: string) => ({
  headerStyle: { backgroundColor },
  contentStyle: { backgroundColor },
});

const renderBackButton = () => (
  <HeaderButtonGroup>
    <HeaderButton label="Back" icon="back" onPress={() => router.back()} />
  </HeaderButtonGroup>
);

export function AppStack(): ReactNode {
  const palette = usePalette();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  usePlaybackLifecycle();
  useLaunchChecks();

  // A swipe must not close a screen that holds a recording, or compete with a trim handle.
  const captureOptions = { ...getSurfaceOptions(palette.card), gestureEnabled: false };

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{
          ...getSurfaceOptions(palette.groupedPage),
          title: '',
          headerTitleAlign: 'center',
          headerTitle: ({ children }) => <HeaderTitle text={children} />,
          headerShadowVisible: false,
          headerBackVisible: false,
          headerLeft: renderBackButton,
          // Only a swipe from the edge goes back, so that it does not compete with a scrubber.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="index"
          options={{ ...getSurfaceOptions(palette.page), headerShown: false }}
        />
        {/* Without a transition, a second tap at the same position reaches the record button. */}
        <Stack.Screen
          name="capture"
          options={{ ...captureOptions, title: 'New meow', animation: 'none' }}
        />
        <Stack.Screen
          name="drafts/[draftId]/trim"
          options={{ ...captureOptions, title: 'Trim', animation: 'fade' }}
        />
        <Stack.Screen name="drafts/[draftId]/label" options={captureOptions} />
        <Stack.Screen name="entries/[entryId]/index" options={{ title: 'Entry' }} />
        <Stack.Screen name="entries/[entryId]/edit" options={captureOptions} />
        <Stack.Screen name="cats/new" options={{ title: 'New cat' }} />
        <Stack.Screen name="settings/about" options={{ title: 'About' }} />
        <Stack.Screen name="cats/[catId]/edit" options={{ title: 'Edit cat' }} />
      </Stack>
    </ThemeProvider>
  );
}

/** Stops playback when the screen changes, and pauses it when the app leaves the foreground. */
function usePlaybackLifecycle() {
  const playback = usePlayback();
  const pathname = usePathname();
  useEffect(() => () => playback.stop(), [pathname, playback]);
  useAppStateChange((isActive) => {
    if (!isActive) playback.pause();
  });
}

/** Runs the checks that list directories, after the first paint. */
function useLaunchChecks() {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const timer = setTimeout(() => void dispatch(runLaunchChecks()));
    return () => clearTimeout(timer);
  }, [dispatch]);
}
