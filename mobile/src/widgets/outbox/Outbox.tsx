import { TrackingBadge } from '@entities/support/TrackingBadge';
import { UnsentNotificationBanner } from '@features/device/UnsentNotificationBanner';
import { RejectedItemActions } from '@features/outbox/RejectedItemActions';
import { CrisisLineList } from '@features/support/CrisisLineList';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useUnsentItems } from '@shared/hooks/offline-queue';
import { drainOfflineQueue, useOfflineQueueStore } from '@shared/lib/offline-queue/offline-queue';
import { getDeliveryStatus, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Button, Card, EmptyState, Hint, QueryList, Screen, showToast, Text } from '@shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function getTypedText({ kind, request }: QueueItem): string | null | undefined {
    if (kind === 'checkIn' || kind === 'actionRequest') return request.body.note;
    if (kind === 'supportRequest') return request.body.message;
    if (kind === 'authorReply' || kind === 'readerReply') return request.body.text;
    if (kind === 'incident') return request.body.description;
    if (kind === 'actionCompletion') return request.body.completionNote;
    if (kind === 'nameChange') return request.body.displayName;
    return kind === 'riskItemUpdate' ? request.body.resolvedNote : null;
}

const isSupportMessage = ({ kind }: QueueItem) => kind === 'supportRequest' || kind === 'authorReply';

function OutboxCard({ item }: { item: QueueItem }) {
    const { t } = useTranslation(['home', 'support']);
    const { formatDateTime } = useFormatters();
    const typedText = getTypedText(item);
    const isQueued = item.status === 'queued';

    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <View className="shrink">
                    <Text variant="title" role="heading">
                        {t(`outbox.kinds.${item.kind}`)}
                    </Text>
                    <Text variant="caption" tone="muted">
                        {formatDateTime(new Date(item.enqueuedAt))}
                    </Text>
                </View>
                <TrackingBadge status={getDeliveryStatus(item)} />
            </View>
            {typedText ? (
                <View className="rounded-input bg-background px-4 py-3">
                    <Text selectable variant="caption">
                        {typedText}
                    </Text>
                </View>
            ) : null}
            {isQueued && isSupportMessage(item) && (
                <Text variant="caption" tone="warning">
                    {t('support:confirmation.queuedMessage')}
                </Text>
            )}
            {isQueued && !item.isPersisted && (
                <Text variant="caption" tone="danger">
                    {t('outbox.notPersisted')}
                </Text>
            )}
            {!isQueued && <RejectedItemActions item={item} />}
        </Card>
    );
}

export function Outbox() {
    const { t } = useTranslation('home');
    const items = useUnsentItems();
    const flushMutation = useMutation({
        mutationFn: drainOfflineQueue,
        onSuccess() {
            if (useOfflineQueueStore.getState().items.some(item => item.status === 'queued'))
                showToast(t('outbox.stillQueued'), 'danger');
        },
    });
    const hasQueuedItems = items.some(item => item.status === 'queued');

    return (
        <Screen
            title={t('outbox.title')}
            body="fixed"
            footer={
                hasQueuedItems && (
                    <Button
                        icon="refresh-cw"
                        label={t('outbox.sendNow')}
                        isLoading={flushMutation.isPending}
                        onPress={() => flushMutation.mutate()}
                    />
                )
            }
        >
            <QueryList
                query={{ data: items, error: null, isFetching: false, refetch: drainOfflineQueue }}
                layout="cards"
                keyExtractor={item => String(item.enqueuedAt)}
                renderItem={item => <OutboxCard item={item} />}
                empty={
                    <EmptyState
                        illustration="allClear"
                        title={t('outbox.emptyTitle')}
                        message={t('outbox.emptyMessage')}
                    />
                }
                footer={
                    <>
                        <UnsentNotificationBanner />
                        {items.some(isSupportMessage) && <CrisisLineList isCompact />}
                        {hasQueuedItems && <Hint text={t('outbox.explanation')} />}
                    </>
                }
            />
        </Screen>
    );
}
