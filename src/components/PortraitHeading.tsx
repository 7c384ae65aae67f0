import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cat } from '@/domain/types';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { CatAvatar } from './CatAvatar';

type Props = { cat: Cat; avatarSize: number; title: string; subtitle: string };

/** A cat's avatar above a centered title. */
export function PortraitHeading({ cat, avatarSize, title, subtitle }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <CatAvatar cat={cat} size={avatarSize} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" isMuted isCentered>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  texts: { alignSelf: 'stretch', gap: 2 },
});
