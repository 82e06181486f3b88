import { useDiscardConfirmation } from '@shared/hooks/forms/use-discard-guard';
import type { ReactNode } from 'react';
import { Button } from './button';
import { ErrorNotice } from './error-notice';
import { Sheet } from './sheet';

interface FormSheetProps {
    title: string;
    submitLabel: string;
    isDirty: boolean;
    isPending?: boolean;
    error?: unknown;
    onSubmit: () => void;
    onClose: () => void;
    children: ReactNode;
}

/** A sheet with one submit button, open while it is mounted. It asks before it discards edits. */
export function FormSheet({
    title,
    submitLabel,
    isDirty,
    isPending,
    error,
    onSubmit,
    onClose,
    children,
}: FormSheetProps) {
    const confirmDiscard = useDiscardConfirmation();

    async function handleClose() {
        if (!isPending && (!isDirty || (await confirmDiscard()))) onClose();
    }

    return (
        <Sheet
            isOpen
            title={title}
            onClose={handleClose}
            footer={
                <>
                    <ErrorNotice error={error} />
                    <Button label={submitLabel} isLoading={isPending} onPress={onSubmit} />
                </>
            }
        >
            {children}
        </Sheet>
    );
}
