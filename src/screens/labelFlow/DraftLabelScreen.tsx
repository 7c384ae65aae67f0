import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { saveEntry } from '@/actions/entries';
import type { Draft, EntryLabels } from '@/domain/types';
import { useRetainedValue } from '@/hooks/useRetainedValue';
import { useServices } from '@/hooks/useServices';
import { draftLabelsChanged } from '@/store/draftsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectCats,
  selectDraftClip,
  selectDraftLabels,
  selectHomeFilter,
} from '@/store/selectors';
import { PLAYBACK_FAILED } from '@/utils/errorMessages';

import { LabelFlow } from './LabelFlow';

export function DraftLabelScreen({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const cats = useAppSelector(selectCats);
  const homeFilter = useAppSelector(selectHomeFilter);
  const clip = useRetainedValue(useAppSelector((state) => selectDraftClip(state, draft.id)));
  const chosenLabels = useRetainedValue(
    useAppSelector((state) => selectDraftLabels(state, draft.id)),
  );
  if (!clip) return <Redirect href={`/drafts/${draft.id}/trim`} />;

  const defaultCat = cats.length === 1 ? cats[0] : cats.find((cat) => cat.id === homeFilter);
  const labels: EntryLabels = {
    catId: defaultCat?.id ?? '',
    meaningId: '',
    scene: '',
    occurredAt: draft.capturedAt,
    ...chosenLabels,
  };

  return (
    <LabelFlow
      clip={clip}
      playableClip={{
        id: `${draft.id}/clip`,
        path: clip.path,
        onFailure: () => dialogs.showMessage(PLAYBACK_FAILED),
      }}
      labels={labels}
      firstStep="cat"
      isDateFromVideo={draft.isDateFromVideo && labels.occurredAt === draft.capturedAt}
      onChange={(changes) => dispatch(draftLabelsChanged({ draftId: draft.id, labels: changes }))}
      onSave={() => dispatch(saveEntry(draft.id, labels))}
      onSaved={() => router.dismissTo('/')}
    />
  );
}
