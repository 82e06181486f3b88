import { useMe } from '@shared/hooks/session';
import { useSupportContacts } from '@shared/hooks/support/use-support-contacts';
import { Hint } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { SupportContactList } from './SupportContactList';

/** The support contacts for the person's country, and `supportResponseHours` unless a contact shows the same text. */
export function EmployerContact() {
    const { t } = useTranslation('support');
    const contacts = useSupportContacts();
    const hours = useMe().organisation.supportResponseHours;

    return (
        <>
            {hours && !contacts.some(contact => contact.hours === hours) && (
                <Hint icon="clock" text={t('readers.responseHours', { hours })} />
            )}
            <SupportContactList contacts={contacts} />
        </>
    );
}
