import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { GUTTER, radius, shadows, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Shown in place of the label. */
  icon?: IconName;
  isDestructive?: boolean;
  /** For a button outside the native header. */
  isStandalone?: boolean;
};

export function HeaderButton({
  label,
  onPress,
  icon,
  isDestructive,
  isStandalone,
}: Props): ReactNode {
  const palette = usePalette();
  const color = isDestructive ? palette.destructive : palette.accent;
  // The iOS navigation bar draws its own background behind each item.
  const hasBackground = isStandalone || Platform.OS !== 'ios';

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        !icon && styles.textButton,
        hasBackground && { backgroundColor: palette.headerButton, boxShadow: shadows.control },
      ]}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <AppText color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

/** Lays out the buttons on one side of the native header. */
export function HeaderButtonGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  textButton: { paddingHorizontal: spacing.lg },
  group: {
    flexDirection: 'row',
    gap: spacing.sm,
    // The iOS and Android headers inset their items themselves.
    marginHorizontal: Platform.select({ native: 0, default: GUTTER }),
  },
});
