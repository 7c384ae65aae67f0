import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import type { Cat } from '@/domain/types';
import { useTopMeanings } from '@/hooks/useTopMeanings';
import { usePalette } from '@/theme/usePalette';

import { Banner } from './Banner';

/** One line that says what the selected cat most often says, and opens its profile. */
export function CatSummary({ cat }: { cat: Cat }): ReactNode {
  const palette = usePalette();
  const topMeanings = useTopMeanings(cat.id);
  const prefix = topMeanings ? 'Most often says: ' : 'Not enough meows yet to see a pattern';

  return (
    <Banner
      label={prefix + (topMeanings?.name ?? '')}
      icon={topMeanings?.icon ?? 'chart'}
      color={topMeanings?.color ?? palette.secondaryText}
      onPress={() => router.navigate(`/cats/${cat.id}`)}
    >
      <AppText variant="control">
        {prefix}
        {topMeanings && (
          <AppText variant="subheading" color={topMeanings.color}>
            {topMeanings.name}
          </AppText>
        )}
      </AppText>
    </Banner>
  );
}
