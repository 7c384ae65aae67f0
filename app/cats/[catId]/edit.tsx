import type { ReactNode } from 'react';

import { NotFound } from '@/components/NotFound';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { CatForm } from '@/screens/catEdit/CatForm';
import { selectCat } from '@/store/selectors';

export default function EditCatRoute(): ReactNode {
  const cat = useRouteRecord('catId', selectCat);
  return cat ? <CatForm cat={cat} /> : <NotFound subject="Cat" />;
}
