import { useState, type ReactNode } from 'react';

import { deleteAllData } from '@/actions/deleteAllData';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { FormActions } from '@/components/FormActions';
import { TextField } from '@/components/TextField';
import { getComparisonKey } from '@/domain/text';
import { useTask } from '@/hooks/useTask';
import { useAppDispatch } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';

const CONFIRMATION_WORD = 'DELETE';

type Props = {
  /** What will be deleted: "3 cats and 50 entries". */
  contents: string;
  onClose: () => void;
  onDeleted?: () => void;
};

export function DeleteAllDialog({ contents, onClose, onDeleted }: Props): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { runTask, isPending, errorMessage } = useTask();
  const [word, setWord] = useState('');
  const isConfirmed = getComparisonKey(word) === getComparisonKey(CONFIRMATION_WORD);

  const handleDelete = () =>
    runTask(async () => {
      await dispatch(deleteAllData());
      onClose();
      onDeleted?.();
    });

  return (
    <Dialog title="Delete all data?" onClose={onClose}>
      <AppText variant="secondary" isMuted>
        This deletes {contents}, with every recording, photo, label and unfinished meow. There is no
        other copy, so it can’t be undone.
      </AppText>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={word}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setWord}
      />
      <FormActions
        label="Delete everything"
        color={palette.destructive}
        isDisabled={!isConfirmed}
        isPending={isPending}
        errorMessage={errorMessage}
        onPress={handleDelete}
        onCancel={onClose}
      />
    </Dialog>
  );
}
