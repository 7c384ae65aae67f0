import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { GUTTER, spacing, TOUCH_TARGET } from '@/theme/metrics';

import { AppText } from './AppText';

/** Room for two round buttons on each side, so that the title stays centered. */
const SIDE_WIDTH = GUTTER + 2 * TOUCH_TARGET + spacing.sm;

export function HeaderTitle({ text }: { text: string }): ReactNode {
  const maxWidth = useWindowDimensions().width - 2 * SIDE_WIDTH;
  if (text === '') return null;
  return (
    <AppText
      variant="headline"
      role="heading"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ maxWidth }}
    >
      {text}
    </AppText>
  );
}
