import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TitledScreen } from '@/components/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectCats } from '@/store/selectors';
import { spacing } from '@/theme/metrics';

import { CatCard } from './CatCard';

export function CatsScreen(): ReactNode {
  const cats = useAppSelector(selectCats);
  return (
    <TitledScreen
      title="Cats"
      contentContainerStyle={{ gap: spacing.md }}
      footer={<Button label="Add cat" onPress={() => router.navigate('/cats/new')} />}
    >
      {cats.length === 0 && (
        <EmptyState
          title="No cats yet"
          body="Each cat gets its own profile, with its meows and what it most often says."
          expression="asleep"
        />
      )}
      {cats.map((cat) => (
        <CatCard key={cat.id} cat={cat} />
      ))}
    </TitledScreen>
  );
}
