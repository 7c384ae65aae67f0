import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { DraftLabelScreen } from '@/screens/labelFlow/DraftLabelScreen';
import { selectDraft } from '@/store/selectors';

export default function DraftLabelRoute(): ReactNode {
  const draft = useRouteRecord('draftId', selectDraft);
  return draft ? <DraftLabelScreen draft={draft} /> : <NotFound subject="Meow" />;
}
