import { adminNoteTextSchema, type AdminNote, type SupportRequest } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useUpdateSupportRequest } from '@shared/hooks/support-queue/use-support-queue';
import { createLocalId } from '@shared/lib/local-id';
import { Banner, FormNoteField, FormSheet, Icon, Row, RowGroup, showToast, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

const noteFormSchema = z.object({ adminNote: adminNoteTextSchema });

function NoteRow({ note }: { note: AdminNote }) {
    const { t } = useTranslation('supportQueue');
    const { formatDateTime } = useFormatters();
    return (
        <View className="flex-row gap-3 px-4.5 py-3.5">
            <Icon name="lock" tone="muted" />
            <View className="flex-1 gap-1">
                <Text selectable>{note.text}</Text>
                <Text
                    variant="caption"
                    tone="muted"
                >{`${note.by ?? t('notes.formerAdministrator')} · ${formatDateTime(note.at)}`}</Text>
            </View>
        </View>
    );
}

function NoteSheet({ requestId, hint, onClose }: { requestId: string; hint: string; onClose: () => void }) {
    const { t } = useTranslation('supportQueue');
    const form = useSchemaForm(noteFormSchema, { adminNote: '' });
    const updateMutation = useUpdateSupportRequest(requestId);
    const [localId] = useState(createLocalId);

    const saveNote = form.handleSubmit(body =>
        updateMutation.mutate(
            { ...body, localId },
            {
                onSuccess() {
                    onClose();
                    showToast(t('notes.success'));
                },
            }
        )
    );

    return (
        <FormSheet
            title={t('notes.add')}
            submitLabel={t('notes.save')}
            isDirty={form.formState.isDirty}
            isPending={updateMutation.isPending}
            error={updateMutation.error}
            onSubmit={saveNote}
            onClose={onClose}
        >
            <Banner tone="warning" icon="lock" title={hint} />
            <FormNoteField control={form.control} name="adminNote" label={t('notes.field')} autoFocus />
        </FormSheet>
    );
}

export function PrivateNotes({ request }: { request: SupportRequest }) {
    const { t } = useTranslation('supportQueue');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const visibilityText = t('notes.visibility', { name: request.person?.displayName });
    return (
        <>
            <RowGroup title={t('notes.title')} footer={visibilityText}>
                {request.adminNotes?.map((note, index) => (
                    <NoteRow key={index} note={note} />
                ))}
                <Row icon="plus" title={t('notes.add')} hasChevron={false} onPress={() => setIsSheetOpen(true)} />
            </RowGroup>
            {isSheetOpen && (
                <NoteSheet requestId={request.id} hint={visibilityText} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
