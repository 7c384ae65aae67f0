import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { TrimScreen } from '@/screens/trim/TrimScreen';
import { selectDraft } from '@/store/selectors';

export default function TrimRoute(): ReactNode {
  const draft = useRouteRecord('draftId', selectDraft);
  return draft ? <TrimScreen draft={draft} /> : <NotFound subject="Meow" />;
}
