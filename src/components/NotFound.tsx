import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** `subject` starts the title: "Entry not found". */
export function NotFound({ subject }: { subject: string }): ReactNode {
  return (
    <Screen>
      <EmptyState title={`${subject} not found`} body="It may have been deleted." badge="search">
        <Button label="Back to the diary" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
