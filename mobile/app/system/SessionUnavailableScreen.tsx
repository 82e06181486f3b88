import { useDeviceServices } from '@shared/context/device-services';
import { useSessionStore } from '@shared/lib/session/session-store';
import { refreshMe } from '@shared/lib/session/membership';
import { restoreSession } from '@shared/lib/session/session';
import { Button } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RecoveryView } from './RecoveryView';

export function SessionUnavailableScreen() {
    const { t } = useTranslation(['home', 'common']);
    const { secureStorage } = useDeviceServices();
    const hasToken = useSessionStore(state => state.token !== null);
    const retry = useMutation({ mutationFn: () => (hasToken ? refreshMe() : restoreSession(secureStorage)) });

    return (
        <RecoveryView title={t('recovery.sessionTitle')} message={t('recovery.sessionMessage')}>
            <Button
                icon="refresh-cw"
                label={t('common:actions.retry')}
                isLoading={retry.isPending}
                onPress={() => retry.mutate()}
            />
        </RecoveryView>
    );
}
