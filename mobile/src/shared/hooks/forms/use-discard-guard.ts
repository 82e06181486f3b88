import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeviceServices } from '@shared/context/device-services';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that asks whether to discard unsaved edits, and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
    const { t } = useTranslation();
    const { dialog } = useDeviceServices();
    return () =>
        dialog.confirm({
            title: t('discard.title'),
            message: t('discard.message'),
            confirmLabel: t('actions.discard'),
            cancelLabel: t('discard.keepEditing'),
            isDestructive: true,
        });
}

/**
 * Asks before the header button, Android back or the iOS swipe removes a screen while `isDirty` is true.
 * Call `disableGuard` before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): { disableGuard: () => void } {
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation();
    const isGuardDisabled = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        if (isGuardDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
    });

    const disableGuard = useCallback(() => {
        isGuardDisabled.current = true;
    }, []);
    return { disableGuard };
}
