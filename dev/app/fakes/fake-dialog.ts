import type { ConfirmOptions, Dialog } from '@shared/lib/device/types';
import { create } from 'zustand';

type DialogOptions = Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string };

/** Open dialogs, oldest first. */
export const useFakeDialogStore = create<{ dialogs: (DialogOptions & { close(isConfirmed: boolean): void })[] }>(
    () => ({
        dialogs: [],
    })
);

function openDialog(options: DialogOptions): Promise<boolean> {
    return new Promise(resolve => {
        const dialog = {
            ...options,
            close(isConfirmed: boolean) {
                useFakeDialogStore.setState(({ dialogs }) => ({ dialogs: dialogs.filter(other => other !== dialog) }));
                resolve(isConfirmed);
            },
        };
        useFakeDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
    });
}

export const fakeDialog: Dialog = {
    confirm: openDialog,
    async alert({ title, message, buttonLabel }) {
        await openDialog({ title, message, confirmLabel: buttonLabel });
    },
};
