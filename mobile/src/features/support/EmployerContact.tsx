import { useMe } from '@shared/hooks/session';
import { Hint, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { EmployerContactRow, hasSupportContact } from './phone-rows';

/** Whichever of the support contact and the response hours the employer has set. */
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
