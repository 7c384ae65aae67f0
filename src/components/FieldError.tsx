import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';

type Props = { message: string | null | undefined; isCentered?: boolean };

export function FieldError({ message, isCentered }: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color={palette.destructive} isCentered={isCentered}>
      {message}
    </AppText>
  );
}
