import { Alert } from 'react-native';
import type { Dialogs } from './services';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
    new Promise((resolve) => {
      const decline = () => resolve(false);
      const style = destructive ? 'destructive' : 'default';
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: decline },
          { text: confirmLabel, style, onPress: () => resolve(true) },
        ],
        // Android's back button declines.
        { cancelable: true, onDismiss: decline },
      );
    }),

  alert: (title, message) =>
    new Promise((resolve) => {
      const close = () => resolve();
      const options = { cancelable: true, onDismiss: close };
      Alert.alert(title, message, [{ text: 'OK', onPress: close }], options);
    }),
};
