import type { PersonReference } from '@nookwell/contract';
import { useSetSupportReaders } from '@shared/hooks/support/use-own-support-requests';
import { getChosenReaders, useSupportReaders } from '@shared/hooks/support/use-support-readers';
import { Banner, FieldError, FormSheet, showToast, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReaderChoices } from './ReaderChoices';

interface ReassignmentSheetProps {
    requestId: string;
    readers: PersonReference[];
    onClose: () => void;
}

/** Nobody is ticked at first: the list may hold the very person whom the author left out. */
function ReassignmentSheet({ requestId, readers, onClose }: ReassignmentSheetProps) {
    const { t } = useTranslation('support');
    const readersMutation = useSetSupportReaders(requestId);
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const readerIds = getChosenReaders(readers, selectedIds).map(reader => reader.id);

    function submitReaders() {
        setHasSubmitted(true);
        if (readerIds.length === 0) return;
        // Success unmounts this component, after which `mutate` would not call its callbacks.
        // `readersMutation.error` holds a failure.
        readersMutation.mutateAsync(readerIds).then(
            request => {
                onClose();
                if (request.readers?.length) showToast(t('confirmation.sentTitle'));
                else showToast(t('reassignment.title'), 'danger');
            },
            () => undefined
        );
    }

    return (
        <FormSheet
            title={t('readers.title')}
            submitLabel={t('form.send')}
            isDirty={false}
            isPending={readersMutation.isPending}
            error={readersMutation.error}
            onSubmit={submitReaders}
            onClose={onClose}
        >
            <Text className="px-1">{t('reassignment.instruction')}</Text>
            <ReaderChoices readers={readers} selectedIds={readerIds} onChange={setSelectedIds} />
            <FieldError message={hasSubmitted && readerIds.length === 0 ? t('readers.required') : undefined} />
        </FormSheet>
    );
}

/** Tells the author that none of their chosen readers is left, and lets them choose again. */
export function ReassignmentNotice({ requestId }: { requestId: string }) {
    const { t } = useTranslation('support');
    const { readers = [] } = useSupportReaders();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const action = { label: t('reassignment.action'), onPress: () => setIsSheetOpen(true) };

    return (
        <>
            <Banner
                tone="warning"
                title={t('reassignment.title')}
                message={t('reassignment.message')}
                action={readers.length > 0 ? action : undefined}
            />
            {isSheetOpen && (
                <ReassignmentSheet requestId={requestId} readers={readers} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
