import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { EntryScreen } from '@/screens/entry/EntryScreen';
import { selectEntry } from '@/store/selectors';

export default function EntryRoute(): ReactNode {
  const entry = useRouteRecord('entryId', selectEntry);
  return entry ? <EntryScreen entry={entry} /> : <NotFound subject="Entry" />;
}
