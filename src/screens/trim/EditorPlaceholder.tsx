import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TaskProgress } from '@/components/TaskProgress';
import { radius, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** The height of the editor's overview and ruler, with their gaps. */
const EDITOR_EXTRA_HEIGHT = 78;

/** `progress` is null when the waveform could not be computed. */
type Props = { progress: number | null; waveformHeight: number };

export function EditorPlaceholder({ progress, waveformHeight }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.placeholder,
        { minHeight: waveformHeight + EDITOR_EXTRA_HEIGHT, backgroundColor: palette.cardInset },
      ]}
    >
      <AppText variant="secondary" isMuted isCentered>
        {progress === null
          ? "Couldn't draw this sound. You can still play it and set its start and end below."
          : 'Drawing the sound'}
      </AppText>
      {progress !== null && <TaskProgress label="Drawing the sound" fraction={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.inset,
  },
});
