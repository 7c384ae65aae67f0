import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FieldError } from '@/components/FieldError';
import { Separator } from '@/components/Separator';
import { TextField } from '@/components/TextField';
import type { EntryLabels } from '@/domain/types';
import { MAX_SCENE_LENGTH } from '@/domain/validation';
import { getRecentScenes } from '@/statistics/scenes';
import { useAppSelector } from '@/store/hooks';
import { selectCatEntries } from '@/store/selectors';
import { GUTTER, spacing } from '@/theme/metrics';

import { StepTitle } from './StepTitle';

type Props = {
  labels: EntryLabels;
  sceneError: string | null;
  timeError: string | null;
  isDateFromVideo?: boolean;
  onChange: (changes: Partial<EntryLabels>) => void;
};

export function SceneStep({
  labels,
  sceneError,
  timeError,
  isDateFromVideo,
  onChange,
}: Props): ReactNode {
  const entries = useAppSelector((state) => selectCatEntries(state, labels.catId));
  const recentScenes = useMemo(() => getRecentScenes(entries), [entries]);
  const occurredAt = new Date(labels.occurredAt);
  const setOccurredAt = (date: Date) => onChange({ occurredAt: date.toISOString() });

  return (
    <>
      <StepTitle text="Where and when?" />
      <TextField
        label="Scene (optional)"
        value={labels.scene}
        error={sceneError}
        maxCharacterCount={MAX_SCENE_LENGTH}
        placeholder="e.g. at the door"
        autoCapitalize="none"
        onChangeText={(scene) => onChange({ scene })}
      />
      {recentScenes.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.sceneRow}
          contentContainerStyle={styles.scenes}
        >
          {recentScenes.map((scene) => (
            <Button
              key={scene}
              label={scene}
              variant={scene === labels.scene ? 'filled' : 'neutral'}
              isSmall
              numberOfLines={1}
              onPress={() => onChange({ scene })}
              style={styles.scene}
            />
          ))}
        </ScrollView>
      )}
      <Separator />
      <View style={styles.dateFields}>
        <DateField label="Date" mode="date" value={occurredAt} onChange={setOccurredAt} />
        <DateField label="Time" mode="time" value={occurredAt} onChange={setOccurredAt} />
        <FieldError message={timeError} />
        {isDateFromVideo && (
          <AppText variant="caption" isMuted>
            Date from the video
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sceneRow: { flexGrow: 0, marginHorizontal: -GUTTER },
  scenes: { gap: spacing.sm, paddingHorizontal: GUTTER },
  scene: { maxWidth: 240 },
  dateFields: { gap: spacing.sm },
});
