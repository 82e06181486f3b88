import { useDeviceServices } from '@shared/context/device-services';
import { useCloseOwnSupportRequest } from '@shared/hooks/support/use-own-support-requests';
import { Button, ErrorNotice } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function CloseOwnRequestButton({ requestId }: { requestId: string }) {
    const { t } = useTranslation(['support', 'common']);
    const { dialog } = useDeviceServices();
    const closeRequest = useCloseOwnSupportRequest();

    async function handlePress() {
        const isConfirmed = await dialog.confirm({
            title: t('tracking.closeTitle'),
            message: t('tracking.closeMessage'),
            confirmLabel: t('tracking.close'),
            cancelLabel: t('common:actions.cancel'),
        });
        if (isConfirmed) closeRequest.mutate(requestId);
    }

    return (
        <>
            <ErrorNotice error={closeRequest.error} />
            <Button
                size="small"
                variant="surface"
                label={t('tracking.close')}
                isLoading={closeRequest.isPending}
                onPress={handlePress}
            />
        </>
    );
}
