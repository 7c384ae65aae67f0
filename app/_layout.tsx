import * as SplashScreen from 'expo-splash-screen';

export { UnexpectedErrorScreen as ErrorBoundary } from '@/screens/launch/UnexpectedErrorScreen';
export { RootLayout as default } from '@/screens/launch/RootLayout';

// The Timeline is always at the bottom of the stack.
export const unstable_settings = { anchor: 'index' };

void SplashScreen.preventAutoHideAsync();
