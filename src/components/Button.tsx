import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'neutral' | 'plain';
  /** The background of a filled button, or the text color of another. */
  color?: string;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  color,
  icon,
  isSmall,
  isDisabled,
  isPending,
  numberOfLines,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const [backgroundColor, contentColor] = {
    filled: [color ?? palette.accent, palette.onFilled],
    neutral: [palette.cardFill, color ?? palette.text],
    plain: ['transparent', color ?? palette.accent],
  }[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isPending}
      style={[styles.button, isSmall && styles.small, { backgroundColor }, style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && <Icon name={icon} color={contentColor} size={20} />}
      <AppText
        variant={isSmall ? 'control' : 'headline'}
        color={contentColor}
        isCentered
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
