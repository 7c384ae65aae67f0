import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { Cat } from '@/domain/types';

type Props = { hasCats: boolean; selectedCat: Cat | undefined };

export function TimelineEmptyState({ hasCats, selectedCat }: Props): ReactNode {
  if (!hasCats) {
    return (
      <EmptyState
        title="Add your first cat"
        body="Record a meow, note what it meant, and learn how your cat sounds. Everything stays on this phone."
      >
        <Button label="Add cat" onPress={() => router.navigate('/cats/new')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Record a meow"
      body={`Tap the red button when ${selectedCat?.name ?? 'your cat'} has something to say. Hold it to start recording at once.`}
      expression="meowing"
      badge="microphone"
    />
  );
}
