import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { loadDiary } from '@/actions/launch';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLaunchState } from '@/store/selectors';
import { materialFont } from '@/theme/icons';
import { textFonts } from '@/theme/typography';

import { AppStack } from './AppStack';
import { UnreadableDiaryScreen } from './UnreadableDiaryScreen';

const FONTS = { ...textFonts, [materialFont.name]: materialFont.font };

/** Keeps the splash screen up until the fonts and the diary have loaded. */
export function RootLayout(): ReactNode {
  const dispatch = useAppDispatch();
  const launchState = useAppSelector(selectLaunchState);
  // Without its fonts the app still works, in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = launchState.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    void dispatch(loadDiary());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <>
      <StatusBar style="auto" />
      {launchState.status === 'failed' ? (
        <UnreadableDiaryScreen errorCode={launchState.errorCode} />
      ) : (
        <AppStack />
      )}
    </>
  );
}
