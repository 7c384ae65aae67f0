import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { getErrorMessage } from '@/utils/errorMessages';

import { FailureLayout } from './FailureLayout';

export function UnexpectedErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <FailureLayout message={getErrorMessage(error)}>
      <Button label="Try again" onPress={retry} />
      <AppText variant="caption" isMuted isCentered selectable numberOfLines={3}>
        {error.message}
      </AppText>
    </FailureLayout>
  );
}
