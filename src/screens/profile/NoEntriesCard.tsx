import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { setHomeFilter } from '@/actions/cats';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { IconBadge } from '@/components/IconBadge';
import type { Cat } from '@/domain/types';
import { useTask } from '@/hooks/useTask';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function NoEntriesCard({ cat }: { cat: Cat }): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { runTask, errorMessage } = useTask();

  // The label flow preselects the cat of the home filter.
  const openCapture = () =>
    runTask(async () => {
      await dispatch(setHomeFilter(cat.id));
      router.navigate('/capture');
    });

  return (
    <Card style={styles.card}>
      <IconBadge icon="chart" color={palette.accent} size={64} />
      <AppText variant="sectionTitle" role="heading" isCentered>
        No meows yet
      </AppText>
      <AppText isMuted isCentered>
        After three entries, you’ll see here what {cat.name} most often says.
      </AppText>
      <ErrorNotice message={errorMessage} />
      <Button label="Record a meow" onPress={openCapture} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: spacing.xl } });
