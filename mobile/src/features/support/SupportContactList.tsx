import type { SupportContact } from '@nookwell/contract';
import { useSessionStore } from '@shared/lib/session/session-store';
import { RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { PhoneRow } from './phone-rows';

export function SupportContactList({ contacts }: { contacts: SupportContact[] }) {
    const { t } = useTranslation('crisis');
    const organisationName = useSessionStore(state => state.me?.organisation.name ?? '');
    if (contacts.length === 0) return null;

    return (
        <RowGroup title={t('contacts.fromEmployer')}>
            {contacts.map(({ id, name, phone, hours }) => (
                <PhoneRow key={id} name={name ?? organisationName} phoneNumber={phone} detail={hours} />
            ))}
        </RowGroup>
    );
}
