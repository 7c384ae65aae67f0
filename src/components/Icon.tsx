import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { icons, materialFont, type IconName } from '@/theme/icons';

type Props = { name: IconName; color: string; size?: number };

const WEIGHT = { ios: 'semibold', android: materialFont } as const;

// An SF Symbol fills its frame, while a Material Symbol includes padding. A Material Symbol is
// also text, which the system's text size would enlarge beyond the frame.
const getGlyphSize = (size: number) =>
  Platform.OS === 'ios' ? size * 0.8 : size / PixelRatio.getFontScale();

export function Icon({ name, color, size = 24 }: Props): ReactNode {
  const [sfSymbol, materialSymbol] = icons[name];
  const frame = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <View aria-hidden style={frame}>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={getGlyphSize(size)}
        tintColor={color}
        weight={WEIGHT}
        style={Platform.OS === 'ios' ? undefined : frame}
      />
    </View>
  );
}
