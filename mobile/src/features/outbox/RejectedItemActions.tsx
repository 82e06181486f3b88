import { useNavigation } from '@react-navigation/native';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { discardItems, requeueItem } from '@shared/lib/offline-queue/offline-queue';
import { getRejectionError, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Button, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Shows the rejection error of `item`, with its resend and discard actions. */
export function RejectedItemActions({ item }: { item: QueueItem }) {
    const { t } = useTranslation(['home', 'common']);
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const getErrorMessage = useErrorMessage();
    const hasForm = ['checkIn', 'supportRequest', 'assessmentDraft'].includes(item.kind);

    function resendItem() {
        if (item.kind === 'checkIn') {
            navigation.navigate('CheckIn', { source: item.request.body.source, editLocalId: item.targetId });
        } else if (item.kind === 'supportRequest') {
            navigation.navigate('SupportForm', { editLocalId: item.targetId });
        } else if (item.kind === 'assessmentDraft') {
            navigation.navigate('Assessment');
        } else {
            void requeueItem(item);
        }
    }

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
                <Button
                    size="small"
                    className="grow"
                    label={t(hasForm ? 'outbox.edit' : 'outbox.resend')}
                    onPress={resendItem}
                />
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
