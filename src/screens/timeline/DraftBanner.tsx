import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { useAppSelector } from '@/store/hooks';
import { selectDrafts } from '@/store/selectors';
import { usePalette } from '@/theme/usePalette';
import { formatCount } from '@/utils/format';

import { Banner } from './Banner';

const EXPLANATION = 'Finish within 24 hours of capture.';

export function DraftBanner(): ReactNode {
  const palette = usePalette();
  const drafts = useAppSelector(selectDrafts);
  if (drafts.length === 0) return null;

  const title = formatCount(drafts.length, 'unfinished meow');
  return (
    <Banner
      label={`${title}. ${EXPLANATION}`}
      icon="trim"
      color={palette.accent}
      onPress={() => router.navigate(`/drafts/${drafts[0].id}/trim`)}
    >
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="caption" isMuted>
        {EXPLANATION}
      </AppText>
    </Banner>
  );
}
