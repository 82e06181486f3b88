import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { discardItems } from '@shared/lib/offline-queue/offline-queue';
import { getRejectionError, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Button, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResendButton } from './ResendButton';

/** Shows the rejection error of `item`, with its resend and discard actions. */
export function RejectedItemActions({ item }: { item: QueueItem }) {
    const { t } = useTranslation(['home', 'common']);
    const requestConfirmation = useConfirmation();
    const getErrorMessage = useErrorMessage();

    async function discardItem() {
        const isConfirmed = await requestConfirmation({
            title: t('outbox.discardTitle'),
            message: t('outbox.discardMessage'),
            confirmLabel: t('common:actions.discard'),
            isDestructive: true,
        });
        if (isConfirmed) await discardItems(item.kind, item.targetId);
    }

    return (
        <View className="gap-3">
            <Text variant="caption" tone="danger" className="font-semibold">
                {getErrorMessage(getRejectionError(item))}
            </Text>
            <View className="flex-row flex-wrap gap-2">
                <ResendButton item={item} />
                <Button
                    size="small"
                    className="grow"
                    variant="surface"
                    label={t('common:actions.discard')}
                    onPress={discardItem}
                />
            </View>
        </View>
    );
}
