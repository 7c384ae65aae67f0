import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { setHomeFilter } from '@/actions/cats';
import { AppText } from '@/components/AppText';
import { CatAvatar } from '@/components/CatAvatar';
import { Touchable } from '@/components/Touchable';
import { ALL_CATS, type Cat, type HomeFilter } from '@/domain/types';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/store/hooks';
import { GUTTER, radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { getErrorMessage } from '@/utils/errorMessages';
import { playHaptic } from '@/utils/haptics';

type Props = { cats: readonly Cat[]; homeFilter: HomeFilter };

/** How much of the earlier chips stays visible to the left of the selected one. */
const LEADING_WIDTH = 120;

export function CatFilter({ cats, homeFilter }: Props): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const playback = usePlayback();
  const { dialogs } = useServices();
  const scrollView = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[homeFilter] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(selectedOffset - LEADING_WIDTH, 0) });
  }, [selectedOffset]);

  const selectFilter = (filter: HomeFilter) => {
    playHaptic('select');
    playback.stop();
    dispatch(setHomeFilter(filter)).catch((error) => dialogs.showMessage(getErrorMessage(error)));
  };

  const renderChip = (cat?: Cat) => {
    const filter = cat?.id ?? ALL_CATS;
    const name = cat?.name ?? 'All cats';
    const isSelected = filter === homeFilter;
    return (
      <Touchable
        key={filter}
        role="radio"
        aria-checked={isSelected}
        label={name}
        onPress={() => selectFilter(filter)}
        onLayout={({ nativeEvent: { layout } }) =>
          setChipOffsets((offsets) => ({ ...offsets, [filter]: layout.x }))
        }
        style={[
          styles.chip,
          cat && styles.catChip,
          { backgroundColor: isSelected ? palette.accent : palette.pageFill },
        ]}
      >
        {cat && <CatAvatar cat={cat} size={32} />}
        <AppText
          variant="control"
          color={isSelected ? palette.onFilled : palette.text}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
      </Touchable>
    );
  };

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {renderChip()}
      {cats.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  catChip: { paddingLeft: 6 },
  name: { flexShrink: 1 },
});
