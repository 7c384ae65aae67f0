import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';

import { InfoCard } from './InfoCard';

export function AboutScreen(): ReactNode {
  return (
    <Screen contentContainerStyle={{ flexGrow: 0 }}>
      <EmptyState title="Cat Meow Diary" body={`Version ${Constants.expoConfig?.version}`} />
      <InfoCard
        icon="info"
        title="A diary, not a translator"
        body="This app does not translate cat speech. It only records your own observations. If your cat seems unwell, ask a vet."
      />
      <ListGroup>
        <ListRow
          icon="privacy"
          title="Privacy policy"
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon="document"
          title="Open-source notices"
          onPress={() => router.navigate('/settings/notices')}
        />
      </ListGroup>
    </Screen>
  );
}
