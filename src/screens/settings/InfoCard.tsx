import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import type { Message } from '@/services/types';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export type Info = Message & { icon: IconName };

export function InfoCard({ icon, title, body }: Info): ReactNode {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={icon} color={palette.accent} size={36} />
        <AppText variant="headline" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText isMuted>{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
