import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';

/** A step's question. It is announced, because a step change is not a screen change. */
export function StepTitle({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <AppText variant="title" role="heading" style={{ marginTop: spacing.sm }}>
      {text}
    </AppText>
  );
}
