import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { MeaningScreen } from '@/screens/meaning/MeaningScreen';
import { PERIODS } from '@/statistics/periods';
import { selectCat, selectMeaning } from '@/store/selectors';

export default function MeaningRoute(): ReactNode {
  const cat = useRouteRecord('catId', selectCat);
  const meaning = useRouteRecord('meaningId', selectMeaning);
  const params = useLocalSearchParams();
  const period = PERIODS.find((candidate) => candidate === params.period) ?? 'all';
  if (!cat || !meaning) return <NotFound subject={cat ? 'Meaning' : 'Cat'} />;
  return <MeaningScreen cat={cat} meaningId={meaning.id} period={period} />;
}
