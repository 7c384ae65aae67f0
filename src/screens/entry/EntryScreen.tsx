import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteEntry } from '@/actions/entries';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { PortraitHeading } from '@/components/PortraitHeading';
import { Screen } from '@/components/Screen';
import type { Entry } from '@/domain/types';
import { useCalendar } from '@/hooks/useCalendar';
import { useConfirmedTask } from '@/hooks/useConfirmedTask';
import { useFocusGuard } from '@/hooks/useFocusGuard';
import { useMeaningStyle } from '@/hooks/useMeaningStyle';
import { usePlayback } from '@/hooks/usePlayback';
import { useRetainedValue } from '@/hooks/useRetainedValue';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCat } from '@/store/selectors';
import { usePalette } from '@/theme/usePalette';
import { formatDuration } from '@/utils/format';

import { PlayerCard } from './PlayerCard';
import type { LabelStep } from '../labelFlow/LabelFlow';

const DELETE_ENTRY = {
  title: 'Delete this entry?',
  body: "Its recording will be deleted too. This can't be undone.",
  confirmLabel: 'Delete',
};

export function EntryScreen({ entry }: { entry: Entry }): ReactNode {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const navigateIfFocused = useFocusGuard();

  const playback = usePlayback();
  const runConfirmedTask = useConfirmedTask();
  const { formatShortDay, formatTime } = useCalendar();
  const cat = useRetainedValue(useAppSelector((state) => selectCat(state, entry.catId)))!;
  const meaning = useMeaningStyle(entry.meaningId);
  const occurredAt = new Date(entry.occurredAt);

  const openStep = (step: LabelStep) => router.navigate(`/entries/${entry.id}/edit?step=${step}`);

  const handleDelete = () =>
    runConfirmedTask(DELETE_ENTRY, async () => {
      playback.stop();
      await dispatch(deleteEntry(entry.id));
      navigateIfFocused(router.back);
    });

  return (
    <Screen>
      <PortraitHeading
        cat={cat}
        avatarSize={76}
        title={meaning.name}
        subtitle={`${formatShortDay(occurredAt)} at ${formatTime(occurredAt)} · ${formatDuration(entry.durationMs)}`}
      />
      <PlayerCard entry={entry} color={meaning.color} />
      <ListGroup>
        <ListRow icon="cat" title="Cat" value={cat.name} onPress={() => openStep('cat')} />
        <ListRow
          icon={meaning.icon}
          title="Meaning"
          value={meaning.name}
          onPress={() => openStep('meaning')}
        />
        <ListRow
          icon="scene"
          title="Scene"
          value={entry.scene || 'None'}
          onPress={() => openStep('scene')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="edit"
          title="Edit labels"
          actionColor={palette.accent}
          onPress={() => openStep('cat')}
        />
        <ListRow
          icon="delete"
          title="Delete"
          actionColor={palette.destructive}
          onPress={handleDelete}
        />
      </ListGroup>
    </Screen>
  );
}
