import type { ExcessRequests } from '@nookwell/contract';
import { useCloseExcessRequests } from '@shared/hooks/support-queue/use-support-queue';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { Card, MutationButton, showToast, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface ExcessRequestsCardProps {
    authorName: string;
    excessRequests: ExcessRequests;
}

/** Closes the requests that were counted at the tap, and none that arrives while the confirmation is open. */
export function ExcessRequestsCard({ authorName, excessRequests: { count, lastRequestId } }: ExcessRequestsCardProps) {
    const { t } = useTranslation('supportQueue');
    const requestConfirmation = useConfirmation();
    const closeMutation = useCloseExcessRequests();

    async function closeRequests() {
        const isConfirmed = await requestConfirmation({
            title: t('excess.confirmTitle', { count }),
            message: t('excess.confirmMessage'),
            confirmLabel: t('excess.confirmAction', { count }),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        // Success unmounts this component, after which `mutate` would not call its callbacks.
        // `closeMutation.error` holds a failure.
        closeMutation.mutateAsync(lastRequestId).then(
            () => showToast(t('excess.success', { count })),
            () => undefined
        );
    }

    return (
        <Card>
            <Text variant="title" role="heading">
                {t('excess.title', { count })}
            </Text>
            <Text variant="caption" tone="muted" className="pb-2">
                {t('excess.message', { name: authorName })}
            </Text>
            <MutationButton
                mutation={closeMutation}
                size="small"
                variant="surface"
                label={t('excess.action', { count })}
                onPress={closeRequests}
            />
        </Card>
    );
}
