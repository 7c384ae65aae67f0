import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addLabel } from '@/actions/labels';
import { AppText } from '@/components/AppText';
import { LabelNameForm } from '@/components/LabelNameForm';
import { MeaningPicker } from '@/components/MeaningPicker';
import { Touchable } from '@/components/Touchable';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectMeanings } from '@/store/selectors';
import { radius, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { StepTitle } from './StepTitle';

type Props = {
  catName: string | undefined;
  selectedId: string;
  onSelect: (meaningId: string) => void;
  /** Whether the form for a new label is open. */
  isAdding: boolean;
  onAddingChange: (isAdding: boolean) => void;
};

export function MeaningStep({
  catName = 'your cat',
  selectedId,
  onSelect,
  isAdding,
  onAddingChange,
}: Props): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const meanings = useAppSelector(selectMeanings);

  const handleSelect = (meaningId: string) => {
    onAddingChange(false);
    onSelect(meaningId);
  };

  return (
    <>
      <StepTitle text={`What did ${catName} mean?`} />
      <MeaningPicker meanings={meanings} selectedId={selectedId} onSelect={handleSelect}>
        {!isAdding && (
          <Touchable
            label="New label"
            onPress={() => onAddingChange(true)}
            style={[styles.addChip, { borderColor: palette.unplayed }]}
          >
            <AppText variant="subheading" color={palette.accent}>
              + New label
            </AppText>
          </Touchable>
        )}
      </MeaningPicker>
      {isAdding && (
        <LabelNameForm
          submitLabel="Add"
          onSubmit={async (name) => handleSelect((await dispatch(addLabel(name))).id)}
          onUseExisting={handleSelect}
          onCancel={() => onAddingChange(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addChip: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
