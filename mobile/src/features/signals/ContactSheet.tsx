import { signalContactInputSchema, type PersonReference, type SignalEntry } from '@nookwell/contract';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { useRecordContact } from '@shared/hooks/signals/use-signals';
import { createLocalId } from '@shared/lib/local-id';
import { FormNoteField, FormSheet, Hint, showToast } from '@shared/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const formSchema = signalContactInputSchema.pick({ note: true });

interface ContactSheetProps {
    person: PersonReference;
    /** That of the entry which was on screen when the sheet opened. */
    lastSignalId: number;
    onClose: () => void;
}

export function ContactSheet({ person, lastSignalId, onClose }: ContactSheetProps) {
    const { t } = useTranslation(['signals', 'common']);
    const form = useSchemaForm(formSchema, { note: '' });
    const contactMutation = useRecordContact(person.id);
    const [localId] = useState(createLocalId);
    const name = person.displayName;

    function handleSuccess({ reasons }: SignalEntry) {
        showToast(t(reasons.length > 0 ? 'contact.stillListed' : 'contact.recorded'));
        onClose();
    }

    return (
        <FormSheet
            title={t('contact.action')}
            submitLabel={t('common:actions.save')}
            isDirty={form.formState.isDirty}
            isPending={contactMutation.isPending}
            error={contactMutation.error}
            onSubmit={form.handleSubmit(({ note }) =>
                contactMutation.mutate({ localId, note, lastSignalId }, { onSuccess: handleSuccess })
            )}
            onClose={onClose}
        >
            <FormNoteField control={form.control} name="note" label={t('contact.note')} autoFocus />
            <Hint text={t('contact.readers', { name })} />
        </FormSheet>
    );
}
