import * as SplashScreen from 'expo-splash-screen';

export { UnexpectedErrorScreen as ErrorBoundary } from '@/screens/launch/UnexpectedErrorScreen';
export { RootLayout as default } from '@/screens/launch/RootLayout';

// A deep link opens above the Timeline, so that it has a screen to go back to.
export const unstable_settings = { anchor: 'index' };

void SplashScreen.preventAutoHideAsync();
