import { Stack } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { HeaderButton, HeaderButtonGroup } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import type { Clip, EntryLabels } from '@/domain/types';
import { validateEventTime, validateScene } from '@/domain/validation';
import { useFocusGuard } from '@/hooks/useFocusGuard';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import type { PlayableClip } from '@/playback/PlaybackController';
import { useAppSelector } from '@/store/hooks';
import { selectCat, selectMeaning } from '@/store/selectors';
import { DISCARD_CHANGES } from '@/utils/confirmations';
import { playHaptic } from '@/utils/haptics';

import { CatStep } from './CatStep';
import { ClipStrip } from './ClipStrip';
import { MeaningStep } from './MeaningStep';
import { SaveButton } from './SaveButton';
import { SceneStep } from './SceneStep';
import { StepIndicator } from './StepIndicator';

export const LABEL_STEPS = ['cat', 'meaning', 'scene'] as const;
export type LabelStep = (typeof LABEL_STEPS)[number];

type Props = {
  clip: Pick<Clip, 'waveform' | 'durationMs'>;
  playableClip: PlayableClip | null;
  /** An id that is empty, or that names no record, is not chosen yet. */
  labels: EntryLabels;
  firstStep: LabelStep;
  isDateFromVideo?: boolean;
  /** The `occurredAt` of the entry that is being edited. */
  storedTime?: string;
  /** For an existing entry: each step offers Save, and leaving asks first. */
  hasUnsavedChanges?: boolean;
  onChange: (changes: Partial<EntryLabels>) => void;
  onSave: () => Promise<void>;
  /** Leaves the flow after a save. */
  onSaved: () => void;
};

/** The three steps that label a draft or edit an entry's labels. */
export function LabelFlow({
  clip,
  playableClip,
  labels,
  firstStep,
  isDateFromVideo,
  storedTime,
  hasUnsavedChanges = false,
  onChange,
  onSave,
  onSaved,
}: Props): ReactNode {
  const { dialogs } = useServices();
  const navigateIfFocused = useFocusGuard();

  const { runTask, isPending, errorMessage } = useTask();
  const scrollView = useRef<ScrollView>(null);
  const firstIndex = LABEL_STEPS.indexOf(firstStep);
  const [stepIndex, setStepIndex] = useState(firstIndex);
  const [isAddingLabel, setIsAddingLabel] = useState(false);
  const cat = useAppSelector((state) => selectCat(state, labels.catId));
  const meaning = useAppSelector((state) => selectMeaning(state, labels.meaningId));

  const step = LABEL_STEPS[stepIndex];
  const sceneError = validateScene(labels.scene);
  const timeError = validateEventTime(labels.occurredAt, new Date(), storedTime);
  const isValid = {
    cat: cat !== undefined,
    meaning: meaning !== undefined && !isAddingLabel,
    scene: !sceneError && !timeError,
  };

  const showStep = (index: number) => {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0, animated: false });
    setIsAddingLabel(false);
    setStepIndex(index);
  };

  const releaseGuard = useLeaveGuard(stepIndex > firstIndex || hasUnsavedChanges, () => {
    if (stepIndex === firstIndex) return dialogs.confirm(DISCARD_CHANGES);
    showStep(stepIndex - 1);
    return false;
  });

  const handleSave = () =>
    runTask(async () => {
      await onSave();
      playHaptic('save');
      releaseGuard();
      navigateIfFocused(onSaved);
    });

  // The form is the last thing on its step, and the keyboard would cover it.
  const revealLabelForm = () => {
    if (isAddingLabel) scrollView.current?.scrollToEnd();
  };

  const isLastStep = step === 'scene';
  const renderSaveButton = () => (
    <HeaderButtonGroup>
      <HeaderButton label="Save" onPress={handleSave} />
    </HeaderButtonGroup>
  );

  return (
    <Screen
      ref={scrollView}
      onLayout={revealLabelForm}
      onContentSizeChange={revealLabelForm}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          {isLastStep ? (
            <SaveButton isDisabled={!isValid.scene} isPending={isPending} onPress={handleSave} />
          ) : (
            <Button
              label="Next"
              isDisabled={!isValid[step]}
              onPress={() => showStep(stepIndex + 1)}
            />
          )}
        </>
      }
    >
      <Stack.Screen
        options={{
          title: `Step ${stepIndex + 1} of ${LABEL_STEPS.length}`,
          headerRight: hasUnsavedChanges && !isLastStep ? renderSaveButton : undefined,
        }}
      />
      <StepIndicator stepIndex={stepIndex} stepCount={LABEL_STEPS.length} />
      <ClipStrip clip={clip} playableClip={playableClip} cat={cat} meaning={meaning} />
      {step === 'cat' && (
        <CatStep selectedId={labels.catId} onSelect={(catId) => onChange({ catId })} />
      )}
      {step === 'meaning' && (
        <MeaningStep
          catName={cat?.name}
          selectedId={labels.meaningId}
          onSelect={(meaningId) => onChange({ meaningId })}
          isAdding={isAddingLabel}
          onAddingChange={setIsAddingLabel}
        />
      )}
      {step === 'scene' && (
        <SceneStep
          labels={labels}
          sceneError={sceneError}
          timeError={timeError}
          isDateFromVideo={isDateFromVideo}
          onChange={onChange}
        />
      )}
    </Screen>
  );
}
