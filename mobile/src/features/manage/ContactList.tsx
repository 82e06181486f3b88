import { COUNT_LIMITS } from '@nookwell/contract';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { createLocalId } from '@shared/lib/local-id';
import { Button, Hint, SectionHeading, Text } from '@shared/ui';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContactCard } from './ContactCard';
import { createContactValues, type OrganisationFormApi } from './organisation-values';

export function ContactList({ form }: { form: OrganisationFormApi }) {
    const { t } = useTranslation(['crisis', 'common']);
    const requestConfirmation = useConfirmation();
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'supportContacts' });

    function addContact() {
        append(createContactValues({ id: createLocalId() }), { focusName: `supportContacts.${fields.length}.name` });
    }

    async function removeContact(index: number) {
        const { name, phone, hours } = form.getValues(`supportContacts.${index}`);
        const isConfirmed =
            (!name && !phone && !hours) ||
            (await requestConfirmation({
                title: t('contacts.removeTitle'),
                message: t('contacts.removeMessage'),
                confirmLabel: t('common:actions.remove'),
                isDestructive: true,
            }));
        if (isConfirmed) remove(index);
    }

    return (
        <>
            <SectionHeading title={t('contacts.heading')} />
            <Text variant="caption" tone="muted" className="-mt-2">
                {t('contacts.hint')}
            </Text>
            {fields.map((field, index) => (
                <ContactCard key={field.id} form={form} index={index} onRemove={() => removeContact(index)} />
            ))}
            {fields.length < COUNT_LIMITS.supportContacts ? (
                <Button variant="secondary" icon="plus" label={t('contacts.add')} onPress={addContact} />
            ) : (
                <Hint icon="info" text={t('contacts.limit', { limit: COUNT_LIMITS.supportContacts })} />
            )}
        </>
    );
}
