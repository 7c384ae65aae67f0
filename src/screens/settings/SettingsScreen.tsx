import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ListGroup';
import { TitledScreen } from '@/components/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectCats, selectCustomMeanings, selectEntries } from '@/store/selectors';
import { usePalette } from '@/theme/usePalette';
import { formatCount, formatEntryCount } from '@/utils/format';

import { DeleteAllDialog } from './DeleteAllDialog';

export function SettingsScreen(): ReactNode {
  const palette = usePalette();
  const catCount = useAppSelector(selectCats).length;
  const entryCount = useAppSelector(selectEntries).length;
  const labelCount = useAppSelector(selectCustomMeanings).length;
  const [isDeleting, setIsDeleting] = useState(false);
  const contents = `${formatCount(catCount, 'cat')} and ${formatEntryCount(entryCount)}`;

  return (
    <TitledScreen title="Settings">
      <ListGroup>
        <ListRow
          icon="custom"
          title="Labels"
          value={String(labelCount)}
          onPress={() => router.navigate('/settings/labels')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="privacy"
          title="Privacy policy"
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow icon="info" title="About" onPress={() => router.navigate('/settings/about')} />
      </ListGroup>
      <ListGroup footnote={`${contents}, stored only on this phone.`}>
        <ListRow
          icon="delete"
          title="Delete all data"
          actionColor={palette.destructive}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      {isDeleting && (
        <DeleteAllDialog
          contents={contents}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => router.dismissTo('/')}
        />
      )}
    </TitledScreen>
  );
}
