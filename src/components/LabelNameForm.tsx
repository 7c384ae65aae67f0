import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { getMeaningName } from '@/domain/meanings';
import type { Meaning } from '@/domain/types';
import { findMeaningByName, MAX_LABEL_NAME_LENGTH, validateLabelName } from '@/domain/validation';
import { useTask } from '@/hooks/useTask';
import { useAppSelector } from '@/store/hooks';
import { selectMeanings } from '@/store/selectors';

import { Button } from './Button';
import { FormActions } from './FormActions';
import { TextField } from './TextField';

// With `autoFocus`, Android shows no keyboard in a dialog, whose window has no focus yet.
const FOCUS_DELAY_MS = 200;

type Props = {
  /** The label to rename. */
  label?: Meaning;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
  /** When set, a duplicate name offers the meaning that already has it. */
  onUseExisting?: (meaningId: string) => void;
  onCancel: () => void;
};

export function LabelNameForm({
  label,
  submitLabel,
  onSubmit,
  onUseExisting,
  onCancel,
}: Props): ReactNode {
  const { runTask, isPending, errorMessage } = useTask();
  const otherMeanings = useAppSelector(selectMeanings).filter(({ id }) => id !== label?.id);
  const [name, setName] = useState(label?.name ?? '');
  const [nameError, setNameError] = useState<string | null>(null);
  const duplicate = nameError ? findMeaningByName(name, otherMeanings) : undefined;

  const input = useRef<TextInput>(null);
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const handleSubmit = () => {
    const error = validateLabelName(name, otherMeanings);
    setNameError(error);
    if (!error) void runTask(() => onSubmit(name));
  };

  return (
    <>
      <TextField
        label="Label name"
        value={name}
        error={nameError}
        maxCharacterCount={MAX_LABEL_NAME_LENGTH}
        placeholder="e.g. Playtime"
        ref={input}
        submitBehavior="submit"
        onChangeText={(text) => {
          setName(text);
          setNameError(null);
        }}
        onSubmitEditing={handleSubmit}
      />
      {duplicate && onUseExisting && (
        <Button
          label={`Use “${getMeaningName(duplicate)}”`}
          variant="neutral"
          icon="check"
          isSmall
          onPress={() => onUseExisting(duplicate.id)}
        />
      )}
      <FormActions
        label={submitLabel}
        isPending={isPending}
        errorMessage={errorMessage}
        onPress={handleSubmit}
        onCancel={onCancel}
      />
    </>
  );
}
