import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Meaning } from '@/domain/types';
import { getMeaningStyle } from '@/theme/meaningStyle';
import { radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';
import { playHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  meanings: readonly Meaning[];
  selectedId: string | null;
  onSelect: (meaningId: string) => void;
  /** Follows the last chip. */
  children?: ReactNode;
};

export function MeaningPicker({ meanings, selectedId, onSelect, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" style={styles.chips}>
      {meanings.map((meaning) => {
        const { name, icon, color } = getMeaningStyle(meaning, palette);
        const isSelected = meaning.id === selectedId;
        const contentColor = isSelected ? palette.onFilled : color;
        return (
          <Touchable
            key={meaning.id}
            role="radio"
            aria-checked={isSelected}
            label={name}
            onPress={() => {
              playHaptic('select');
              onSelect(meaning.id);
            }}
            style={[styles.chip, { backgroundColor: isSelected ? color : getTint(color) }]}
          >
            <Icon name={icon} color={contentColor} size={20} />
            <AppText variant="subheading" color={contentColor} style={styles.name}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
