import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CatAvatar } from '@/components/CatAvatar';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useAppSelector } from '@/store/hooks';
import { selectCats } from '@/store/selectors';
import { GUTTER, radius, spacing } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';
import { playHaptic } from '@/utils/haptics';

import { StepTitle } from './StepTitle';

const GRID_GAP = 10;
const AVATAR_SIZE = 72;

type Props = { selectedId: string; onSelect: (catId: string) => void };

const openNewCat = () => router.navigate('/cats/new');

export function CatStep({ selectedId, onSelect }: Props): ReactNode {
  const palette = usePalette();
  const cats = useAppSelector(selectCats);
  const columnCount = useTextLayout().isCompact || cats.length < 4 ? 2 : 3;
  const gridWidth = useWindowDimensions().width - 2 * GUTTER;
  const width = Math.floor((gridWidth - GRID_GAP * (columnCount - 1)) / columnCount);

  // A cat that was added from this step is the one that the user means.
  const catCount = useRef(cats.length);
  useEffect(() => {
    if (cats.length > catCount.current) onSelect(cats[cats.length - 1].id);
    catCount.current = cats.length;
  }, [cats, onSelect]);

  if (cats.length === 0) {
    return (
      <EmptyState title="Who said it?" body="Add your cat to keep this meow. It only takes a name.">
        <Button label="Add cat" onPress={openNewCat} />
      </EmptyState>
    );
  }

  return (
    <>
      <StepTitle text="Who said it?" />
      <View role="radiogroup" style={styles.grid}>
        {cats.map((cat) => {
          const isSelected = cat.id === selectedId;
          const colors = isSelected
            ? { backgroundColor: getTint(palette.accent), borderColor: palette.accent }
            : { backgroundColor: palette.cardInset, borderColor: palette.cardInset };
          return (
            <Touchable
              key={cat.id}
              role="radio"
              aria-checked={isSelected}
              label={cat.name}
              onPress={() => {
                playHaptic('select');
                onSelect(cat.id);
              }}
              style={[styles.tile, { width }, colors]}
            >
              <CatAvatar cat={cat} size={AVATAR_SIZE} />
              <AppText variant="subheading" isCentered numberOfLines={2} style={styles.name}>
                {cat.name}
              </AppText>
              {isSelected && (
                <View style={[styles.check, { backgroundColor: palette.accent }]}>
                  <Icon name="check" color={palette.onFilled} size={16} />
                </View>
              )}
            </Touchable>
          );
        })}
        <Touchable
          label="Add cat"
          onPress={openNewCat}
          style={[styles.tile, styles.addTile, { width, borderColor: palette.unplayed }]}
        >
          <IconBadge icon="add" color={palette.accent} size={AVATAR_SIZE} />
          <AppText variant="subheading" color={palette.accent} isCentered>
            Add cat
          </AppText>
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
  name: { alignSelf: 'stretch' },
  check: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 3,
    borderRadius: radius.pill,
  },
});
