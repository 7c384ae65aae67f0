import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { discardDraft, trimDraft } from '@/actions/drafts';
import { findLoudestPart } from '@/audio/findLoudestPart';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { FieldError } from '@/components/FieldError';
import { HeaderButton, HeaderButtonGroup } from '@/components/HeaderButton';
import { PlayButton } from '@/components/PlayButton';
import { Screen } from '@/components/Screen';
import { MAX_CLIP_MS } from '@/domain/limits';
import { getInitialSelection, getLengthMs, validateSelection } from '@/domain/selection';
import type { Draft } from '@/domain/types';
import { useConfirmedTask } from '@/hooks/useConfirmedTask';
import { useFocusGuard } from '@/hooks/useFocusGuard';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { DISCARD_DRAFT } from '@/utils/confirmations';
import { PLAYBACK_FAILED } from '@/utils/errorMessages';
import { formatDuration } from '@/utils/format';

import { EdgeStepper } from './EdgeStepper';
import { EditorPlaceholder } from './EditorPlaceholder';
import { getWaveformHeight } from './trackGeometry';
import { TrimEditor } from './TrimEditor';
import { useEnvelope } from './useEnvelope';
import { useTrimRanges } from './useTrimRanges';

export function TrimScreen({ draft }: { draft: Draft }): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const navigateIfFocused = useFocusGuard();

  const { dialogs } = useServices();
  const runConfirmedTask = useConfirmedTask();
  const { runTask, isPending, errorMessage } = useTask();
  const envelopeState = useEnvelope(draft);
  const ranges = useTrimRanges(draft);
  const isShortScreen = useIsShortScreen();
  const waveformHeight = getWaveformHeight(useWindowDimensions().height);

  const { selection, applySelection } = ranges;
  const selectionError = validateSelection(selection);
  const envelope = envelopeState.status === 'ready' ? envelopeState.envelope : null;
  const clip = {
    id: `${draft.id}/selection`,
    path: draft.tempUri,
    range: selection,
    onFailure: () => dialogs.showMessage(PLAYBACK_FAILED),
  };

  const handleNext = () =>
    runTask(async () => {
      await dispatch(trimDraft(draft.id, selection));
      navigateIfFocused(() => router.navigate(`/drafts/${draft.id}/label`));
    });

  const handleDiscard = () =>
    runConfirmedTask(DISCARD_DRAFT, async () => {
      await dispatch(discardDraft(draft.id));
      navigateIfFocused(() => router.dismissTo('/'));
    });

  return (
    <Screen
      contentContainerStyle={styles.content}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <FieldError message={selectionError} isCentered />
          <Button
            label="Next"
            isDisabled={selectionError !== null}
            isPending={isPending}
            onPress={handleNext}
          />
        </>
      }
    >
      <Stack.Screen
        options={{
          headerLeft: () => (
            <HeaderButtonGroup>
              <HeaderButton label="Discard" isDestructive onPress={handleDiscard} />
            </HeaderButtonGroup>
          ),
          headerRight: () => (
            <HeaderButtonGroup>
              <HeaderButton label="Later" onPress={() => router.dismissTo('/')} />
            </HeaderButtonGroup>
          ),
        }}
      />
      <View accessible style={[styles.length, isShortScreen && styles.shortLength]}>
        <AppText
          variant={isShortScreen ? 'title' : 'timer'}
          isNumeric
          color={selectionError ? palette.destructive : palette.text}
        >
          {formatDuration(getLengthMs(selection))}
        </AppText>
        <AppText variant="secondary" isMuted isNumeric>
          selected of {formatDuration(draft.totalMs)}
        </AppText>
      </View>
      {envelope ? (
        <TrimEditor clipId={clip.id} envelope={envelope} ranges={ranges} height={waveformHeight} />
      ) : (
        <EditorPlaceholder
          progress={envelopeState.status === 'loading' ? envelopeState.progress : null}
          waveformHeight={waveformHeight}
        />
      )}
      <View style={styles.steppers}>
        <EdgeStepper edge="start" ranges={ranges} />
        <EdgeStepper edge="end" ranges={ranges} />
      </View>
      <View style={styles.controls}>
        <Button
          label="Loudest part"
          variant="neutral"
          isSmall
          isDisabled={!envelope}
          onPress={() => envelope && applySelection(findLoudestPart(envelope, draft.totalMs))}
          style={styles.shortcut}
        />
        <PlayButton
          clip={clip}
          subject="selection"
          color={palette.text}
          size={isShortScreen ? 48 : 64}
        />
        <Button
          label={draft.totalMs > MAX_CLIP_MS ? `First ${MAX_CLIP_MS / 1000} s` : 'Select all'}
          variant="neutral"
          isSmall
          onPress={() => applySelection(getInitialSelection(draft.totalMs))}
          style={styles.shortcut}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.xs },
  length: { alignItems: 'center', paddingVertical: spacing.sm },
  shortLength: { paddingVertical: 0 },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  shortcut: { flex: 1, paddingHorizontal: spacing.xs },
});
