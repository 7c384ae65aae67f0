import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/theme/icons';
import { GUTTER, radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';

type Props = {
  label: string;
  icon: IconName;
  color: string;
  onPress: () => void;
  children: ReactNode;
};

/** A tinted link above the Timeline's entries. */
export function Banner({ label, icon, color, onPress, children }: Props): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: getTint(color) }]}
    >
      <Icon name={icon} color={color} size={20} />
      <View style={styles.content}>{children}</View>
      <Icon name="forward" color={color} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.inset,
  },
  content: { flex: 1 },
});
