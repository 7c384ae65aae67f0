import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BAR_WIDTH } from './barGeometry';

type Props = { path: string; width: number; height: number; color: string };

export const Bars = memo(function Bars({ path, width, height, color }: Props) {
  return (
    <Svg width={width} height={height} style={{ minWidth: width }}>
      <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
});
