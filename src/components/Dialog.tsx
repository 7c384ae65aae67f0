import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Card } from './Card';

type Props = {
  title?: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A centered card above the screen, open while it is mounted. */
export function Dialog({ title, onClose, footer, children }: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: palette.backdrop }]}
      >
        <Card
          onAccessibilityEscape={onClose}
          style={[
            styles.card,
            { marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER },
          ]}
        >
          {title && (
            <AppText variant="sectionTitle" role="heading">
              {title}
            </AppText>
          )}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer}
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  card: { width: '100%', maxWidth: 380, flexShrink: 1, gap: spacing.lg, padding: 20 },
  content: { gap: spacing.lg },
});
