import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { CatProfileScreen } from '@/screens/profile/CatProfileScreen';
import { selectCat } from '@/store/selectors';

export default function CatProfileRoute(): ReactNode {
  const cat = useRouteRecord('catId', selectCat);
  return cat ? <CatProfileScreen cat={cat} /> : <NotFound subject="Cat" />;
}
