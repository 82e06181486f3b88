import { Alert } from 'react-native';

import type { Dialog } from './types';

export const nativeDialog: Dialog = {
    alert: ({ title, message, buttonLabel }) =>
        new Promise(resolve => {
            Alert.alert(title, message, [{ text: buttonLabel, onPress: () => resolve() }], {
                onDismiss: () => resolve(),
            });
        }),

    confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
        new Promise(resolve => {
            Alert.alert(
                title,
                message,
                [
                    { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
                    {
                        text: confirmLabel,
                        style: isDestructive ? 'destructive' : 'default',
                        onPress: () => resolve(true),
                    },
                ],
                { cancelable: true, onDismiss: () => resolve(false) }
            );
        }),
};
