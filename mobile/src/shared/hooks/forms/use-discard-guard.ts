import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeviceServices } from '@shared/context/device-services';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** `unconfirmed`: the last save got no response, so it may have been stored. */
export type SaveState = 'unsaved' | 'saving' | 'unconfirmed';

/** Returns a function that asks whether to discard unsaved edits, and resolves to the answer. */
export function useDiscardConfirmation(saveState: SaveState = 'unsaved'): () => Promise<boolean> {
    const { t } = useTranslation(['common', 'editors']);
    const { dialog } = useDeviceServices();
    const texts =
        saveState === 'unsaved'
            ? {
                  title: t('discard.title'),
                  message: t('discard.message'),
                  confirmLabel: t('actions.discard'),
                  cancelLabel: t('discard.keepEditing'),
              }
            : {
                  title: t(`editors:leave.${saveState}.title`),
                  message: t(`editors:leave.${saveState}.message`),
                  confirmLabel: t('editors:leave.confirm'),
                  cancelLabel: t('editors:leave.cancel'),
              };
    return () => dialog.confirm({ ...texts, isDestructive: true });
}

/**
 * Asks before the header button, Android back or the iOS swipe removes a screen while `isDirty` is true.
 * Call `disableGuard` before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean, saveState?: SaveState): { disableGuard: () => void } {
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation(saveState);
    const isGuardDisabled = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        if (isGuardDisabled.current) return navigation.dispatch(data.action);
        // A save that ends while the dialog is open has already closed the screen.
        if ((await confirmDiscard()) && !isGuardDisabled.current) navigation.dispatch(data.action);
    });

    const disableGuard = useCallback(() => {
        isGuardDisabled.current = true;
    }, []);
    return { disableGuard };
}
