import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteCat } from '@/actions/cats';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EntryList } from '@/components/entryList/EntryList';
import { HeaderButton, HeaderButtonGroup } from '@/components/HeaderButton';
import { PortraitHeading } from '@/components/PortraitHeading';
import { parseCalendarDate } from '@/domain/calendar';
import type { Cat } from '@/domain/types';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCalendar } from '@/hooks/useCalendar';
import { useConfirmedTask } from '@/hooks/useConfirmedTask';
import { usePlayback } from '@/hooks/usePlayback';
import { useScrollTitle } from '@/hooks/useScrollTitle';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCatEntries } from '@/store/selectors';
import { GUTTER, spacing } from '@/theme/metrics';
import { formatEntryCount } from '@/utils/format';

import { RankingCard } from './RankingCard';

const AVATAR_SIZE = 104;

export function CatProfileScreen({ cat }: { cat: Cat }): ReactNode {
  const dispatch = useAppDispatch();
  const playback = usePlayback();
  const runConfirmedTask = useConfirmedTask();
  const { formatDate } = useCalendar();
  const paddingBottom = useBottomInset();
  const scrollProps = useScrollTitle(cat.name, AVATAR_SIZE + spacing.xxl);
  const entries = useAppSelector((state) => selectCatEntries(state, cat.id));
  const countText = formatEntryCount(entries.length);

  const handleDelete = () => {
    const confirmation = {
      title: `Delete ${cat.name}?`,
      body: `This also deletes ${countText}, with their recordings. It can't be undone.`,
      confirmLabel: 'Delete',
    };
    runConfirmedTask(confirmation, async () => {
      playback.stop();
      await dispatch(deleteCat(cat.id));
      router.back();
    });
  };

  const renderActions = () => (
    <HeaderButtonGroup>
      <HeaderButton label="Delete" icon="delete" isDestructive onPress={handleDelete} />
      <HeaderButton
        label="Edit"
        icon="edit"
        onPress={() => router.navigate(`/cats/${cat.id}/edit`)}
      />
    </HeaderButtonGroup>
  );

  return (
    <>
      <Stack.Screen options={{ headerRight: renderActions }} />
      <EntryList
        {...scrollProps}
        entries={entries}
        hasCards
        paddingBottom={paddingBottom}
        header={
          <View style={styles.header}>
            <PortraitHeading
              cat={cat}
              avatarSize={AVATAR_SIZE}
              title={cat.name}
              subtitle={`Joined ${formatDate(parseCalendarDate(cat.joinedAt))} · ${countText}`}
            />
            {entries.length > 0 && <RankingCard catId={cat.id} entries={entries} />}
          </View>
        }
        emptyState={
          <EmptyState
            title="No meows yet"
            body={`After three entries, you'll see here what ${cat.name} most often says.`}
            expression="asleep"
          >
            <Button label="Record a meow" onPress={() => router.navigate('/capture')} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingHorizontal: GUTTER } });
