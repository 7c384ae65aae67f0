import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a role and a name, and dims while pressed or disabled. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.35 }]}
      {...props}
    />
  );
}
