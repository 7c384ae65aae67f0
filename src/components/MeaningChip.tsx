import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeaningStyle } from '@/theme/meaningStyle';
import { radius, spacing } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';

import { AppText } from './AppText';
import { Icon } from './Icon';

export const CHIP_VERTICAL_PADDING = 3;

type Props = { meaning: MeaningStyle; numberOfLines?: number };

export function MeaningChip({
  meaning: { name, icon, color },
  numberOfLines = 1,
}: Props): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} size={16} />
      <AppText variant="chip" color={color} numberOfLines={numberOfLines} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: CHIP_VERTICAL_PADDING,
    borderRadius: radius.inset,
  },
  name: { flexShrink: 1 },
});
