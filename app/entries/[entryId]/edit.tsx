import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { EditLabelsScreen } from '@/screens/labelFlow/EditLabelsScreen';
import { LABEL_STEPS } from '@/screens/labelFlow/LabelFlow';
import { selectEntry } from '@/store/selectors';

export default function EditLabelsRoute(): ReactNode {
  const entry = useRouteRecord('entryId', selectEntry);
  const params = useLocalSearchParams();
  const firstStep = LABEL_STEPS.find((step) => step === params.step) ?? 'cat';
  return entry ? (
    <EditLabelsScreen entry={entry} firstStep={firstStep} />
  ) : (
    <NotFound subject="Entry" />
  );
}
