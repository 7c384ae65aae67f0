import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoChange } from '@/actions/cats';
import { Button } from '@/components/Button';
import { CatAvatar } from '@/components/CatAvatar';
import { Dialog } from '@/components/Dialog';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { PermissionExplainer } from '@/components/PermissionExplainer';
import type { Cat } from '@/domain/types';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import type { PhotoSource } from '@/services/types';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

type Props = {
  cat: Omit<Cat, 'createdAt'>;
  photo: PhotoChange;
  onChange: (photo: PhotoChange) => void;
};

export function PhotoField({ cat, photo, onChange }: Props): ReactNode {
  const palette = usePalette();
  const { permissions, mediaPicker, fileSystem } = useServices();
  const { runTask, errorMessage } = useTask();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const pickedPath = photo.type === 'replace' ? photo.path : null;
  const photoUri = photo.type === 'keep' ? cat.photoUri : pickedPath;

  // Saving copies the picked file. If this deletion fails, a later launch purges the file.
  useEffect(() => {
    if (pickedPath) return () => void Promise.allSettled([fileSystem.delete(pickedPath)]);
  }, [fileSystem, pickedPath]);

  const pickPhoto = (source: PhotoSource) =>
    runTask(async () => {
      if (!(await permissions.request(source))) return setDeniedSource(source);
      const path = await mediaPicker.pickPhoto(source);
      if (path) onChange({ type: 'replace', path });
    });

  const closeExplainer = () => setDeniedSource(null);

  return (
    <>
      <View style={styles.avatar}>
        <CatAvatar cat={{ ...cat, photoUri }} size={128} />
      </View>
      <ListGroup>
        <ListRow
          icon="camera"
          title="Take photo"
          actionColor={palette.accent}
          onPress={() => pickPhoto('camera')}
        />
        <ListRow
          icon="library"
          title="Choose from library"
          actionColor={palette.accent}
          onPress={() => pickPhoto('library')}
        />
        {photoUri && (
          <ListRow
            icon="delete"
            title="Remove photo"
            actionColor={palette.destructive}
            onPress={() => onChange({ type: cat.photoUri ? 'remove' : 'keep' })}
          />
        )}
      </ListGroup>
      <ErrorNotice message={errorMessage} />
      {deniedSource && (
        <Dialog onClose={closeExplainer}>
          <PermissionExplainer permission={deniedSource} onGranted={closeExplainer}>
            <Button label="Not now" variant="neutral" onPress={closeExplainer} />
          </PermissionExplainer>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', paddingVertical: spacing.sm } });
