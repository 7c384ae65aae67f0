import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { HIGHLIGHT_DURATION_MS } from '@/components/entryList/RowHighlight';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHighlightedEntryId } from '@/store/selectors';
import { highlightCleared } from '@/store/sessionSlice';

/** The id of the entry that was just saved, for a few seconds after the Timeline shows again. */
export function useHighlightedEntryId(): string | null {
  const dispatch = useAppDispatch();
  const savedEntryId = useAppSelector(selectHighlightedEntryId);
  const entryId = useIsFocused() ? savedEntryId : null;
  useAnnouncement(entryId && 'Meow saved');

  useEffect(() => {
    if (!entryId) return;
    const timer = setTimeout(() => dispatch(highlightCleared()), HIGHLIGHT_DURATION_MS);
    return () => {
      clearTimeout(timer);
      dispatch(highlightCleared());
    };
  }, [dispatch, entryId]);

  return entryId;
}
