import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';

const MIN_REGULAR_WIDTH = 350;

type TextLayout = {
  fontScale: number;
  /** True on a narrow screen or with large text, where rows stack their parts vertically. */
  isCompact: boolean;
};

export function useTextLayout(): TextLayout {
  const { width, fontScale } = useWindowDimensions();
  return {
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isCompact: width / fontScale < MIN_REGULAR_WIDTH,
  };
}
