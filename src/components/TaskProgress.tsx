import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

/** The progress of a long operation, as a bar and a percentage. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const palette = usePalette();
  const percentage = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <ProgressBar fraction={fraction} color={palette.accent} trackColor={palette.separator} />
      <AppText variant="secondary" isMuted isNumeric isCentered>
        {percentage}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { width: 220, gap: spacing.sm } });
