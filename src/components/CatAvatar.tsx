import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getInitials } from '@/domain/text';
import type { Cat } from '@/domain/types';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/store/hooks';
import { selectPhotoRevision } from '@/store/selectors';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { cat: Pick<Cat, 'id' | 'name' | 'photoUri' | 'sortOrder'>; size: number };

// Ordered so that cats added one after another get distant hues.
const COLOR_KEYS = [
  'wants_to_go_out',
  'scared',
  'hungry',
  'wants_attention',
  'wants_water',
  'greeting',
  'hunting_excitement',
  'sleepy',
] as const;

/** The cat's photo. Without one, or when it fails to load, its initials on a color of its own. */
export function CatAvatar({ cat, size }: Props): ReactNode {
  const palette = usePalette();
  const { fileSystem } = useServices();
  const revision = useAppSelector((state) => selectPhotoRevision(state, cat.id));
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = cat.photoUri && fileSystem.getImageUri(cat.photoUri, revision);
  const frame = [styles.avatar, { width: size, height: size }];

  if (uri && uri !== failedUri) {
    return (
      <View aria-hidden style={[frame, { backgroundColor: palette.pageFill }]}>
        <Image
          testID="cat-photo"
          source={{ uri }}
          onError={() => setFailedUri(uri)}
          style={frame}
        />
      </View>
    );
  }

  const initials = getInitials(cat.name);
  const backgroundColor = palette.meanings[COLOR_KEYS[cat.sortOrder % COLOR_KEYS.length]];
  return (
    <View aria-hidden style={[frame, { backgroundColor }]}>
      {initials ? (
        <AppText
          variant="headline"
          color={palette.onFilled}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="cat" color={palette.onFilled} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
