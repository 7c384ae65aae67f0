import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function NoEntriesCard({ catName }: { catName: string }): ReactNode {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <IconBadge icon="chart" color={palette.accent} size={64} />
      <AppText variant="sectionTitle" role="heading" isCentered>
        No meows yet
      </AppText>
      <AppText isMuted isCentered>
        After three entries, you’ll see here what {catName} most often says.
      </AppText>
      <Button label="Record a meow" onPress={() => router.navigate('/capture')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: spacing.xl } });
