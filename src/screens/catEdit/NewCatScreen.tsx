import { useState, type ReactNode } from 'react';

import { toCalendarDate } from '@/domain/calendar';
import { useServices } from '@/hooks/useServices';

import { CatForm } from './CatForm';

export function NewCatScreen(): ReactNode {
  const { createId } = useServices();
  // The id is created once, so that saving again after a failure cannot add a second cat.
  const [cat] = useState(() => ({
    id: createId(),
    name: '',
    photoUri: null,
    joinedAt: toCalendarDate(new Date()),
  }));
  return <CatForm cat={cat} />;
}
