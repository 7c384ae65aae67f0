import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/services/types';
import { spacing } from '@/theme/metrics';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

type Props = ComponentProps<typeof Button> & { errorMessage: Message | null; onCancel: () => void };

/** The failure of a small form, then Cancel beside its main button, which takes the other props. */
export function FormActions({ errorMessage, onCancel, ...buttonProps }: Props): ReactNode {
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <View style={styles.row}>
        <Button label="Cancel" variant="neutral" isSmall onPress={onCancel} style={styles.button} />
        <Button {...buttonProps} isSmall style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
