import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import type { Meaning } from '@/domain/types';
import { getMeaningStyle } from '@/theme/meaningStyle';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { formatEntryCount } from '@/utils/format';

type Props = { label: Meaning; entryCount: number; onRename: () => void; onDelete: () => void };

export function LabelRow({ label, entryCount, onRename, onDelete }: Props): ReactNode {
  const palette = usePalette();
  const { name, icon, color } = getMeaningStyle(label, palette);
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} color={color} size={38} />
      <View accessible style={styles.texts}>
        <AppText>{name}</AppText>
        <AppText variant="secondary" isMuted>
          {formatEntryCount(entryCount)}
        </AppText>
      </View>
      <IconButton label={`Rename ${name}`} icon="edit" color={palette.accent} onPress={onRename} />
      <IconButton
        label={`Delete ${name}`}
        icon="delete"
        color={palette.destructive}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, marginLeft: spacing.md },
});
