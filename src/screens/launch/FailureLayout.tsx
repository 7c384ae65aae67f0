import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import type { Message } from '@/services/types';
import { usePalette } from '@/theme/usePalette';

/** A full screen outside the navigator, for a failure that stops the app. */
export function FailureLayout({
  message,
  children,
}: {
  message: Message;
  children: ReactNode;
}): ReactNode {
  const palette = usePalette();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.page }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <EmptyState {...message} badge="warning">
          {children}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { flexGrow: 1 } });
