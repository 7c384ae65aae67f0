import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radius } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';

import { Icon } from './Icon';

type Props = { icon: IconName; color: string; size: number };

/** An icon on a tinted circle. */
export function IconBadge({ icon, color, size }: Props): ReactNode {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
