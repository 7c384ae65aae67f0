import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});
