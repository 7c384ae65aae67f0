import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useScrollTitle } from '@/hooks/useScrollTitle';
import { GUTTER, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

import { AppText } from './AppText';

type Props = ScrollViewProps & {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
};

/** The scrolling body of a screen that has the native header. */
export function Screen({ footer, contentContainerStyle, ...scrollProps }: Props): ReactNode {
  const headerHeight = useHeaderHeight();
  const paddingBottom = useBottomInset();
  // The keyboard covers the home indicator, so the footer needs no room for it then.
  const keyboardOffset = headerHeight - useSafeAreaInsets().bottom;
  return (
    // Android is edge-to-edge, so the keyboard does not resize the window on either platform.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom },
          contentContainerStyle,
        ]}
        {...scrollProps}
      />
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

/** A screen whose large title moves into the header when it scrolls out of view. */
export function TitledScreen({ title, children, ...props }: Props & { title: string }): ReactNode {
  const scrollProps = useScrollTitle(title, typography.largeTitle.style.lineHeight);
  return (
    <Screen {...scrollProps} {...props}>
      <AppText variant="largeTitle" role="heading">
        {title}
      </AppText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
});
