import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { Message } from '@/services/types';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { CatIllustration, type CatExpression } from './CatIllustration';

type Props = Message & {
  expression?: CatExpression;
  badge?: IconName;
  /** The actions that the user can take next. */
  children?: ReactNode;
};

/** An illustration with an explanation, for empty, permission and error states. */
export function EmptyState({ title, body, expression, badge, children }: Props): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <CatIllustration size={isShortScreen ? 84 : 156} expression={expression} badge={badge} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText isMuted isCentered>
          {body}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.lg,
  },
  shortContainer: { gap: spacing.md, paddingVertical: 0 },
  texts: { width: '100%', maxWidth: 340, gap: spacing.sm },
  actions: { minWidth: 170, maxWidth: '100%', gap: spacing.sm },
});
