import { useCrisisLines } from '@shared/hooks/support/use-crisis-lines';
import { useSessionStore } from '@shared/lib/session/session-store';
import { RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

import { EmployerContactRow, hasSupportContact, PhoneRow } from './phone-rows';

/** Requires no connection, session or navigator. A member also sees their employer's own contact. */
export function CrisisLineList({ hasTitle = true }: { hasTitle?: boolean }) {
    const { t } = useTranslation('support');
    const crisisLines = useCrisisLines();
    const organisation = useSessionStore(state => state.me?.organisation);

    return (
        <RowGroup title={hasTitle ? t('crisis.title') : undefined}>
            <PhoneRow
                name={t('crisis.emergency')}
                phoneNumber={crisisLines?.emergencyNumber ?? null}
                detail={crisisLines ? null : t('crisis.localEmergency')}
            />
            {crisisLines && (
                <PhoneRow
                    name={crisisLines.crisisLineName}
                    phoneNumber={crisisLines.crisisLineNumber}
                    detail={t('crisis.dayAndNight')}
                />
            )}
            {organisation && hasSupportContact(organisation) && <EmployerContactRow organisation={organisation} />}
        </RowGroup>
    );
}
