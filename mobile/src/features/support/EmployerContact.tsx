import { useMe } from '@shared/hooks/session';
import { Hint, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { EmployerContactRow, hasSupportContact } from './phone-rows';

/** Shows the organisation's support contact and `supportResponseHours`, where they are set. */
export function EmployerContact() {
    const { t } = useTranslation('support');
    const { organisation } = useMe();
    const hours = organisation.supportResponseHours;

    if (hasSupportContact(organisation)) {
        return (
            <RowGroup>
                <EmployerContactRow organisation={organisation} />
            </RowGroup>
        );
    }
    return hours ? <Hint icon="clock" text={t('readers.responseHours', { hours })} /> : null;
}
