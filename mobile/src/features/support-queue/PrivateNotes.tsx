import { adminNoteTextSchema, TEXT_LIMITS, type AdminNote, type SupportRequest } from '@nookwell/contract';
import { useDiscardConfirmation } from '@shared/hooks/forms/use-discard-guard';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useUpdateSupportRequest } from '@shared/hooks/support-queue/use-support-queue';
import {
    Button,
    ErrorNotice,
    FormTextField,
    Hint,
    Row,
    RowGroup,
    Sheet,
    showToast,
    Text,
    useSchemaForm,
} from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

const noteFormSchema = z.object({ adminNote: adminNoteTextSchema });

function NoteRow({ note }: { note: AdminNote }) {
    const { t } = useTranslation('supportQueue');
    const { formatDateTime } = useFormatters();
    return (
        <View className="gap-1 px-4.5 py-3.5">
            <Text selectable>{note.text}</Text>
            <Text
                variant="caption"
                tone="muted"
            >{`${note.by ?? t('notes.formerAdministrator')} · ${formatDateTime(note.at)}`}</Text>
        </View>
    );
}

export function PrivateNotes({ request }: { request: SupportRequest }) {
    const { t } = useTranslation('supportQueue');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const form = useSchemaForm(noteFormSchema, { adminNote: '' });
    const update = useUpdateSupportRequest(request.id);
    const confirmDiscard = useDiscardConfirmation();
    const visibilityText = t('notes.visibility', { name: request.person?.displayName });

    function closeSheet() {
        setIsSheetOpen(false);
        form.reset();
        update.reset();
    }

    async function handleDismiss() {
        if (update.isPending) return;
        if (form.getValues('adminNote').trim() === '' || (await confirmDiscard())) closeSheet();
    }

    const saveNote = form.handleSubmit(body =>
        update.mutate(body, {
            onSuccess() {
                closeSheet();
                showToast(t('notes.success'));
            },
        })
    );

    return (
        <>
            <RowGroup title={t('notes.title')} footer={visibilityText}>
                {request.adminNotes?.map((note, index) => (
                    <NoteRow key={index} note={note} />
                ))}
                <Row icon="plus" title={t('notes.add')} hasChevron={false} onPress={() => setIsSheetOpen(true)} />
            </RowGroup>
            <Sheet
                isOpen={isSheetOpen}
                onClose={handleDismiss}
                title={t('notes.add')}
                footer={<Button label={t('notes.save')} isLoading={update.isPending} onPress={saveNote} />}
            >
                <FormTextField
                    control={form.control}
                    name="adminNote"
                    label={t('notes.field')}
                    maxCharacters={TEXT_LIMITS.note}
                    multiline
                    autoFocus
                />
                <ErrorNotice error={update.error} />
                <Hint text={visibilityText} />
            </Sheet>
        </>
    );
}
