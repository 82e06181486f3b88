import { assessmentNoteSchema } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { FormNoteField, FormSheet, Hint, Row, RowGroup, Text } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface DraftNoteProps {
    /** Empty when the draft has none. */
    note: string;
    onSave: (note: string) => void;
}

function NoteSheet({ note, onSave, onClose }: DraftNoteProps & { onClose: () => void }) {
    const { t } = useTranslation(['assessment', 'common']);
    const form = useSchemaForm(assessmentNoteSchema, { note });

    const submitForm = form.handleSubmit(values => {
        if (values.note !== note) onSave(values.note);
        onClose();
    });

    return (
        <FormSheet
            title={t('note.title')}
            submitLabel={t('common:actions.save')}
            isDirty={form.formState.isDirty}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <Text tone="muted" className="px-1">
                {t('note.prompt')}
            </Text>
            <FormNoteField control={form.control} name="note" label={t('note.label')} />
            <Hint text={t('note.readers')} />
        </FormSheet>
    );
}

/** Shows the draft's note, and opens its editor. */
export function DraftNoteRow({ note, onSave, disabled }: DraftNoteProps & { disabled: boolean }) {
    const { t } = useTranslation('assessment');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <RowGroup>
                <Row
                    icon="edit-3"
                    title={t('note.title')}
                    subtitle={note || t('note.add')}
                    disabled={disabled}
                    onPress={() => setIsSheetOpen(true)}
                />
            </RowGroup>
            {isSheetOpen && <NoteSheet note={note} onSave={onSave} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
