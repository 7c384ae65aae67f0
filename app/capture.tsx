import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CaptureScreen } from '@/screens/capture/CaptureScreen';

export default function CaptureRoute(): ReactNode {
  const { start } = useLocalSearchParams<{ start?: string }>();
  return <CaptureScreen startsImmediately={start === 'now'} />;
}
