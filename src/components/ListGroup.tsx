import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Separator } from './Separator';
import { Touchable } from './Touchable';

/** A card of rows with separators, and an optional footnote below it. */
export function ListGroup({
  children,
  footnote,
}: {
  children: ReactNode;
  footnote?: string;
}): ReactNode {
  return (
    <View style={styles.group}>
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Separator style={styles.separator} />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="caption" isMuted style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

type RowProps = {
  icon: IconName;
  title: string;
  value?: string;
  /** Makes the row an action in this color. Without it, the row is a link with a chevron. */
  actionColor?: string;
  onPress: () => void;
};

export function ListRow({ icon, title, value, actionColor, onPress }: RowProps): ReactNode {
  const palette = usePalette();

  return (
    <Touchable label={value ? `${title}, ${value}` : title} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={actionColor ?? palette.accent} />
      <View style={styles.texts}>
        <AppText color={actionColor}>{title}</AppText>
        {value && <AppText isMuted>{value}</AppText>}
      </View>
      {!actionColor && <Icon name="forward" color={palette.unplayed} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { gap: 0, padding: 0 },
  separator: { marginLeft: spacing.lg },
  footnote: { paddingHorizontal: spacing.lg },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
