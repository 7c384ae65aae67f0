import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { IconName } from '@/theme/icons';
import { radius } from '@/theme/metrics';
import { illustrationColors as colors } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';

export type CatExpression = 'awake' | 'meowing' | 'asleep';

type Props = { size: number; expression?: CatExpression; badge?: IconName };

export function CatIllustration({ size, expression = 'awake', badge }: Props): ReactNode {
  const palette = usePalette();
  const badgeSize = Math.round(size * 0.32);
  return (
    <View aria-hidden>
      <View style={styles.portrait}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <G strokeLinecap="round" strokeLinejoin="round">
            <Path d="M0 0h100v100H0z" fill={colors.background} />
            <Path d="M22 104q0-30 28-30t28 30z" fill={colors.fur} />
            <Path
              d="M19 50l3-30 23 13zM81 50l-3-30-23 13z"
              fill={colors.fur}
              stroke={colors.fur}
              strokeWidth={5}
            />
            <Path d="M24.5 39l1.3-12 10 6.5zM75.5 39l-1.3-12-10 6.5z" fill={colors.ear} />
            <Ellipse cx={50} cy={57} rx={34} ry={27} fill={colors.fur} />
            <Path d="M50 33v9M42 34l1 6M58 34l-1 6" stroke={colors.stripe} strokeWidth={3} />
            <Ellipse cx={50} cy={69} rx={15} ry={11} fill={colors.muzzle} />
            <Path
              d="M29 65l-17-2M29 70l-16 3M71 65l17-2M71 70l16 3"
              stroke={colors.muzzle}
              strokeWidth={1.2}
            />
            <Eyes expression={expression} />
            {expression === 'meowing' ? (
              <Ellipse cx={50} cy={73.5} rx={4.2} ry={4.6} fill={colors.mouth} />
            ) : (
              <Path
                d="M50 67q-1 6-7 4M50 67q1 6 7 4"
                stroke={colors.mouth}
                strokeWidth={1.5}
                fill="none"
              />
            )}
            <Path d="M46.5 63h7L50 67z" fill={colors.nose} stroke={colors.nose} strokeWidth={1.5} />
          </G>
        </Svg>
      </View>
      {badge && (
        <View
          style={[
            styles.badge,
            { width: badgeSize, height: badgeSize, backgroundColor: palette.accent },
          ]}
        >
          <Icon name={badge} color={palette.onFilled} size={Math.round(badgeSize * 0.56)} />
        </View>
      )}
    </View>
  );
}

const CLOSED_EYE_PATHS = {
  meowing: 'M31 56q5-7 10 0M59 56q5-7 10 0',
  asleep: 'M31 54q5 5 10 0M59 54q5 5 10 0',
};

function Eyes({ expression }: { expression: CatExpression }) {
  if (expression !== 'awake') {
    return (
      <Path d={CLOSED_EYE_PATHS[expression]} stroke={colors.eye} strokeWidth={2.4} fill="none" />
    );
  }
  return [36, 64].map((x) => (
    <G key={x}>
      <Ellipse cx={x} cy={54} rx={4.2} ry={5} fill={colors.eye} />
      <Circle cx={x + 1.5} cy={52} r={1.4} fill={colors.muzzle} />
    </G>
  ));
}

const styles = StyleSheet.create({
  portrait: { borderRadius: radius.pill, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
