import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/theme/usePalette';

export function Separator({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[{ height: StyleSheet.hairlineWidth, backgroundColor: palette.separator }, style]}
    />
  );
}
