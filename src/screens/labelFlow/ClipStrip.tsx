import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CatAvatar } from '@/components/CatAvatar';
import { PlayButton } from '@/components/PlayButton';
import { ClipWaveform } from '@/components/waveform/ClipWaveform';
import type { Cat, Clip, Meaning } from '@/domain/types';
import type { PlayableClip } from '@/playback/PlaybackController';
import { getMeaningStyle } from '@/theme/meaningStyle';
import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatDuration } from '@/utils/format';

type Props = {
  clip: Pick<Clip, 'waveform' | 'durationMs'>;
  playableClip: PlayableClip | null;
  cat: Cat | undefined;
  meaning: Meaning | undefined;
};

/** The clip that is being labelled, with the labels chosen so far. */
export function ClipStrip({ clip, playableClip, cat, meaning }: Props): ReactNode {
  const palette = usePalette();
  const meaningColor = meaning && getMeaningStyle(meaning, palette).color;
  const color = meaningColor ?? palette.accent;
  return (
    <View style={[styles.strip, { backgroundColor: palette.cardInset }]}>
      {cat && <CatAvatar cat={cat} size={40} />}
      <View style={styles.waveform}>
        <ClipWaveform
          clipId={playableClip?.id ?? ''}
          clip={clip}
          height={44}
          color={color}
          idleColor={meaningColor}
        />
      </View>
      <AppText variant="secondary" isMuted isNumeric>
        {formatDuration(clip.durationMs)}
      </AppText>
      <PlayButton clip={playableClip} subject="clip" color={color} idleColor={palette.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
  },
  waveform: { flex: 1 },
});
