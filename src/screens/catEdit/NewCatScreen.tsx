import { useState, type ReactNode } from 'react';

import { toCalendarDate } from '@/domain/calendar';
import { getNextSortOrder } from '@/domain/cats';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/store/hooks';
import { selectCats } from '@/store/selectors';

import { CatForm } from './CatForm';

export function NewCatScreen(): ReactNode {
  const { createId } = useServices();
  const cats = useAppSelector(selectCats);
  // The id is created once, so that saving again after a failure cannot add a second cat.
  const [cat] = useState(() => ({
    id: createId(),
    name: '',
    photoUri: null,
    sortOrder: getNextSortOrder(cats),
    joinedAt: toCalendarDate(new Date()),
  }));
  return <CatForm cat={cat} />;
}
