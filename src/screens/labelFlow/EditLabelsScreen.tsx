import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { updateEntryLabels } from '@/actions/entries';
import type { Entry, EntryLabels } from '@/domain/types';
import { useEntryClip } from '@/hooks/useEntryClip';
import { useAppDispatch } from '@/store/hooks';

import { LabelFlow, type LabelStep } from './LabelFlow';

export function EditLabelsScreen({
  entry,
  firstStep,
}: {
  entry: Entry;
  firstStep: LabelStep;
}): ReactNode {
  const dispatch = useAppDispatch();
  const playableClip = useEntryClip(entry);
  const { catId, meaningId, scene, occurredAt } = entry;
  const savedLabels: EntryLabels = { catId, meaningId, scene, occurredAt };
  const [labels, setLabels] = useState(savedLabels);

  return (
    <LabelFlow
      clip={entry}
      playableClip={playableClip}
      labels={labels}
      firstStep={firstStep}
      storedTime={occurredAt}
      hasUnsavedChanges={!shallowEqual(labels, savedLabels)}
      onChange={(changes) => setLabels({ ...labels, ...changes })}
      onSave={() => dispatch(updateEntryLabels(entry.id, labels))}
      onSaved={() => router.back()}
    />
  );
}
