import { Alert } from 'react-native';

import type { Dialogs } from '../types';

export const nativeDialogs: Dialogs = {
  confirm: ({ title, body, confirmLabel, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        body,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  showMessage: ({ title, body }) => Alert.alert(title, body),
};
