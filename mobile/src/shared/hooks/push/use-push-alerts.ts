import { apiRoutes } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateRoutes } from '@shared/api/queries';
import { useDeviceServices } from '@shared/context/device-services';
import { useNotificationPermission } from '@shared/hooks/prompts/use-notification-permission';
import { useHasScope } from '@shared/hooks/session';
import { subscribeToResume } from '@shared/lib/app-events';
import { useEffect } from 'react';

/** Registers the phone of an administrator who reads requests for their alerts, and refreshes the queue when one arrives. */
export function usePushAlerts(): void {
    const { pushGateway } = useDeviceServices();
    const { permission } = useNotificationPermission();
    const isReader = useHasScope('wellbeing');

    useEffect(() => {
        if (!isReader || permission === undefined) return;

        async function registerToken() {
            const token = permission === 'granted' ? await pushGateway.register() : null;
            await callApi(apiRoutes.setPushToken, { body: { token } });
        }
        // Each resume registers again, which covers a failed request and a rotated token.
        const tryRegisterToken = () => void registerToken().catch(() => undefined);

        tryRegisterToken();
        return subscribeToResume(tryRegisterToken);
    }, [pushGateway, permission, isReader]);

    useEffect(() => {
        if (!isReader) return;
        return pushGateway.onReceive(
            () =>
                void invalidateRoutes(
                    apiRoutes.listSupportRequests,
                    apiRoutes.getSupportRequest,
                    apiRoutes.getDashboard
                )
        );
    }, [pushGateway, isReader]);
}
