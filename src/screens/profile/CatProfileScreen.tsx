import { router, Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { deleteCat } from '@/actions/cats';
import { EntryList } from '@/components/entryList/EntryList';
import { HeaderButton, HeaderButtonGroup } from '@/components/HeaderButton';
import { PortraitHeading } from '@/components/PortraitHeading';
import { parseCalendarDate } from '@/domain/calendar';
import type { Cat } from '@/domain/types';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCalendar } from '@/hooks/useCalendar';
import { useConfirmedTask } from '@/hooks/useConfirmedTask';
import { useFocusGuard } from '@/hooks/useFocusGuard';
import { usePlayback } from '@/hooks/usePlayback';
import { useScrollTitle } from '@/hooks/useScrollTitle';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCatEntries } from '@/store/selectors';
import { GUTTER, spacing } from '@/theme/metrics';
import { formatEntryCount } from '@/utils/format';

import { NoEntriesCard } from './NoEntriesCard';
import { RankingCard } from './RankingCard';

const AVATAR_SIZE = 104;

export function CatProfileScreen({ cat }: { cat: Cat }): ReactNode {
  const dispatch = useAppDispatch();
  const navigateIfFocused = useFocusGuard();

  const playback = usePlayback();
  const runConfirmedTask = useConfirmedTask();
  const { formatDate } = useCalendar();
  const paddingBottom = useBottomInset();
  const scrollProps = useScrollTitle(cat.name, AVATAR_SIZE + spacing.xxl);
  const entries = useAppSelector((state) => selectCatEntries(state, cat.id));
  const [isDeleting, setIsDeleting] = useState(false);
  const countText = formatEntryCount(entries.length);

  const handleDelete = () => {
    const confirmation = {
      title: `Delete ${cat.name}?`,
      body: `This also deletes ${countText}, with their recordings. It can't be undone.`,
      confirmLabel: 'Delete',
    };
    runConfirmedTask(confirmation, async () => {
      playback.stop();
      setIsDeleting(true);
      await dispatch(deleteCat(cat.id)).finally(() => setIsDeleting(false));
      navigateIfFocused(router.back);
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
      <Stack.Screen options={{ headerRight: isDeleting ? undefined : renderActions }} />
      {isDeleting ? (
        // Deleting thousands of entries takes seconds.
        <ActivityIndicator
          aria-label={`Deleting ${cat.name}`}
          size="large"
          style={styles.progress}
        />
      ) : (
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
              {entries.length > 0 ? (
                <RankingCard catId={cat.id} entries={entries} />
              ) : (
                <NoEntriesCard cat={cat} />
              )}
            </View>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
  header: { gap: spacing.lg, paddingHorizontal: GUTTER },
});
