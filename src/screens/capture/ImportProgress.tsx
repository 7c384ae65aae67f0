import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { TaskProgress } from '@/components/TaskProgress';
import { usePalette } from '@/theme/usePalette';

/** `progress` is null while the picker copies the video, which reports none. */
export function ImportProgress({ progress }: { progress: number | null }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const palette = usePalette();

  if (progress === null) {
    return (
      <EmptyState title="Opening the video" body="A long video can take a minute." badge="video">
        <ActivityIndicator aria-label="Opening the video" color={palette.accent} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Getting the sound"
      body="Only the sound is kept. The video stays as it is."
      badge="video"
    >
      <TaskProgress label="Import progress" fraction={progress} />
    </EmptyState>
  );
}
