import { useCloseOwnSupportRequest } from '@shared/hooks/support/use-own-support-requests';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { MutationButton } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function CloseOwnRequestButton({ requestId }: { requestId: string }) {
    const { t } = useTranslation('support');
    const requestConfirmation = useConfirmation();
    const closeMutation = useCloseOwnSupportRequest();

    async function handlePress() {
        const isConfirmed = await requestConfirmation({
            title: t('tracking.closeTitle'),
            message: t('tracking.closeMessage'),
            confirmLabel: t('tracking.close'),
        });
        if (isConfirmed) closeMutation.mutate(requestId);
    }

    return (
        <MutationButton
            mutation={closeMutation}
            size="small"
            variant="surface"
            label={t('tracking.close')}
            onPress={handlePress}
        />
    );
}
