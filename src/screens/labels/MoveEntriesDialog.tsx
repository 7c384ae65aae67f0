import { useState, type ReactNode } from 'react';

import { deleteLabel } from '@/actions/labels';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { FormActions } from '@/components/FormActions';
import { MeaningPicker } from '@/components/MeaningPicker';
import type { Meaning } from '@/domain/types';
import { useTask } from '@/hooks/useTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectMeanings } from '@/store/selectors';
import { usePalette } from '@/theme/usePalette';
import { formatEntryCount } from '@/utils/format';

type Props = { label: Meaning; entryCount: number; onClose: () => void };

/** Deletes a label that is in use, after the user picks another meaning for its entries. */
export function MoveEntriesDialog({ label, entryCount, onClose }: Props): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const { runTask, isPending, errorMessage } = useTask();
  const otherMeanings = useAppSelector(selectMeanings).filter(({ id }) => id !== label.id);
  const [replacementId, setReplacementId] = useState<string | null>(null);

  const handleMove = () =>
    runTask(async () => {
      await dispatch(deleteLabel(label.id, replacementId));
      onClose();
    });

  return (
    <Dialog
      title={`Move ${formatEntryCount(entryCount)} to…`}
      onClose={onClose}
      footer={
        <FormActions
          label="Move and delete"
          color={palette.destructive}
          isDisabled={!replacementId}
          isPending={isPending}
          errorMessage={errorMessage}
          onPress={handleMove}
          onCancel={onClose}
        />
      }
    >
      <AppText variant="secondary" isMuted>
        “{label.name}” will be deleted. Its recordings are kept, with the meaning that you choose.
      </AppText>
      <MeaningPicker
        meanings={otherMeanings}
        selectedId={replacementId}
        onSelect={setReplacementId}
      />
    </Dialog>
  );
}
