import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { EntryList } from '@/components/entryList/EntryList';
import { HeaderButton } from '@/components/HeaderButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useAppSelector } from '@/store/hooks';
import { selectCats, selectHomeFilter, selectTimelineEntries } from '@/store/selectors';
import { GUTTER, RECORD_BUTTON_SIZE, spacing } from '@/theme/metrics';

import { CatFilter } from './CatFilter';
import { CatSummary } from './CatSummary';
import { DraftBanner } from './DraftBanner';
import { FloatingCaptureButton } from './FloatingCaptureButton';
import { TimelineEmptyState } from './TimelineEmptyState';
import { useHighlightedEntryId } from './useHighlightedEntryId';

export function TimelineScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { isCompact } = useTextLayout();
  const cats = useAppSelector(selectCats);
  const homeFilter = useAppSelector(selectHomeFilter);
  const entries = useAppSelector(selectTimelineEntries);
  const highlightedEntryId = useHighlightedEntryId();
  const selectedCat = cats.find((cat) => cat.id === homeFilter);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText
          variant={isCompact ? 'sectionTitle' : 'largeTitle'}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          Cat Meow Diary
        </AppText>
        <HeaderButton
          label="Cats"
          icon="cat"
          isStandalone
          onPress={() => router.navigate('/cats')}
        />
        <HeaderButton
          label="Settings"
          icon="settings"
          isStandalone
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {cats.length > 0 && <CatFilter cats={cats} homeFilter={homeFilter} />}
      <EntryList
        key={homeFilter}
        entries={entries}
        highlightedEntryId={highlightedEntryId}
        header={
          <>
            <DraftBanner />
            {selectedCat && entries.length > 0 && <CatSummary cat={selectedCat} />}
          </>
        }
        emptyState={<TimelineEmptyState hasCats={cats.length > 0} selectedCat={selectedCat} />}
        paddingBottom={bottomInset + RECORD_BUTTON_SIZE + spacing.xl}
      />
      <FloatingCaptureButton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});
