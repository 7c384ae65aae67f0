import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessageAnnouncement } from '@/hooks/useAnnouncement';
import type { Message } from '@/services/types';
import { radius, spacing } from '@/theme/metrics';
import { getTint } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A failed operation, shown beside the button that retries it. */
export function ErrorNotice({ message }: { message: Message | null }): ReactNode {
  const palette = usePalette();
  useMessageAnnouncement(message);
  if (!message) return null;
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: getTint(palette.destructive) }]}
    >
      <Icon name="warning" color={palette.destructive} size={20} />
      <View style={styles.texts}>
        <AppText variant="subheading">{message.title}</AppText>
        <AppText variant="secondary">{message.body}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.inset,
  },
  texts: { flex: 1 },
});
