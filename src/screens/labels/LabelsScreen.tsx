import { useState, type ReactNode } from 'react';

import { addLabel, deleteLabel, renameLabel } from '@/actions/labels';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { LabelNameForm } from '@/components/LabelNameForm';
import { ListGroup } from '@/components/ListGroup';
import { TitledScreen } from '@/components/Screen';
import type { Meaning } from '@/domain/types';
import { useConfirmedTask } from '@/hooks/useConfirmedTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCustomMeanings, selectMeaningUsage } from '@/store/selectors';

import { LabelRow } from './LabelRow';
import { MoveEntriesDialog } from './MoveEntriesDialog';

type OpenDialog =
  { type: 'name'; label?: Meaning } | { type: 'move'; label: Meaning; entryCount: number };

export function LabelsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const runConfirmedTask = useConfirmedTask();
  const labels = useAppSelector(selectCustomMeanings);
  const usage = useAppSelector(selectMeaningUsage);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);

  const saveName = async (label: Meaning | undefined, name: string) => {
    if (label) await dispatch(renameLabel(label.id, name));
    else await dispatch(addLabel(name));
    closeDialog();
  };

  const handleDelete = (label: Meaning) => {
    const entryCount = usage.get(label.id) ?? 0;
    if (entryCount > 0) return setDialog({ type: 'move', label, entryCount });
    const confirmation = {
      title: `Delete “${label.name}”?`,
      body: 'No entry uses this label.',
      confirmLabel: 'Delete',
    };
    runConfirmedTask(confirmation, () => dispatch(deleteLabel(label.id, null)));
  };

  return (
    <TitledScreen
      title="Labels"
      footer={<Button label="Add label" onPress={() => setDialog({ type: 'name' })} />}
    >
      {labels.length === 0 ? (
        <EmptyState
          title="No labels of your own"
          body="Ten meanings are built in. Add a label for anything else that your cat says."
          badge="custom"
        />
      ) : (
        <ListGroup footnote="Your labels follow the ten built-in meanings. A new name shows on every entry that uses the label.">
          {labels.map((label) => (
            <LabelRow
              key={label.id}
              label={label}
              entryCount={usage.get(label.id) ?? 0}
              onRename={() => setDialog({ type: 'name', label })}
              onDelete={() => handleDelete(label)}
            />
          ))}
        </ListGroup>
      )}
      {dialog?.type === 'name' && (
        <Dialog title={dialog.label ? 'Rename label' : 'New label'} onClose={closeDialog}>
          <LabelNameForm
            label={dialog.label}
            submitLabel={dialog.label ? 'Save' : 'Add'}
            onSubmit={(name) => saveName(dialog.label, name)}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
      {dialog?.type === 'move' && (
        <MoveEntriesDialog
          label={dialog.label}
          entryCount={dialog.entryCount}
          onClose={closeDialog}
        />
      )}
    </TitledScreen>
  );
}
