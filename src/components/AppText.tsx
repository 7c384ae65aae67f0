import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type TextVariant } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Uses tabular digits. */
  isNumeric?: boolean;
};

export function AppText({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  isNumeric,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[
        styles.text,
        typography[variant].style,
        { color: color ?? (isMuted ? palette.secondaryText : palette.text) },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long word wrap inside a row.
  text: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
