import type { IncidentPerson } from '@shared/config/navigation';
import { formatEmail } from '@shared/lib/format-email';
import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Names the person who will read a record. The address distinguishes people with the same name. */
export function ReaderRow({ person }: { person: IncidentPerson }) {
    const { t } = useTranslation('incidents');
    return (
        <RowGroup>
            <Row
                icon="eye"
                title={t('person.reader', { name: person.displayName })}
                subtitle={formatEmail(person.email)}
            />
        </RowGroup>
    );
}
