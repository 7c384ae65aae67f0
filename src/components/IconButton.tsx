import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radius, TOUCH_TARGET } from '@/theme/metrics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: IconName;
  color: string;
  onPress: () => void;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  label,
  icon,
  color,
  onPress,
  size = TOUCH_TARGET,
  isDisabled,
  style,
}: Props): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { width: size, height: size }, style]}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
