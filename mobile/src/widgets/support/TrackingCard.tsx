import { UrgentBadge } from '@entities/support-queue/RequestBadges';
import { TrackingBadge } from '@entities/support/TrackingBadge';
import { TrackingTimeline } from '@entities/support/TrackingTimeline';
import { RejectedItemActions } from '@features/outbox/RejectedItemActions';
import { CloseOwnRequestButton } from '@features/support/CloseOwnRequestButton';
import { ReassignmentNotice } from '@features/support/ReassignmentNotice';
import type { TrackedRequest } from '@shared/hooks/support/use-own-support-requests';
import { useReaderNames } from '@shared/hooks/support/use-reader-names';
import { getGroupProps } from '@shared/lib/accessibility';
import { Card, Hint, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function TrackingCard({ request, canClose }: { request: TrackedRequest; canClose: boolean }) {
    const { t } = useTranslation(['support', 'home']);
    const formatNames = useReaderNames();
    const { category, urgency, message, status, needsReaders, record, queueItem } = request;
    const title = t(`category.${category}`);
    const isQueued = status === 'queued';
    const isUnsent = isQueued || status === 'rejected';

    return (
        <View {...getGroupProps(`${title}: ${t(`status.${status}`)}`)} aria-live="polite">
            <Card tone={isQueued ? 'warning' : 'card'} className="gap-3.5">
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <Text variant="title" role="heading" tone={isQueued ? 'warning' : 'default'} className="shrink">
                        {title}
                    </Text>
                    {isUnsent && (
                        // On the warning surface the badge has no visible edge, so its padding is cancelled.
                        <View className={isQueued ? '-mx-2.5' : 'mx-0'}>
                            <TrackingBadge status={status} />
                        </View>
                    )}
                    {!isUnsent && urgency === 'urgent' && <UrgentBadge />}
                </View>
                {isQueued && (
                    <View className="-mt-1.5 gap-1">
                        <Text variant="label" tone="warning">
                            {t('confirmation.queuedMessage')}
                        </Text>
                        <Text variant="caption" tone="warning">
                            {queueItem?.isPersisted ? t('tracking.keepOpen') : t('home:outbox.notPersisted')}
                        </Text>
                    </View>
                )}
                {needsReaders && record && <ReassignmentNotice requestId={record.id} />}
                {!isUnsent && <TrackingTimeline request={request} />}
                {status === 'sending' && <Text variant="label">{t('tracking.sendingAdvice')}</Text>}
                {message ? (
                    <View className="rounded-input bg-background px-4 py-3">
                        <Text variant="caption">{message}</Text>
                    </View>
                ) : null}
                {record?.readerIds && record.readers?.length ? (
                    <Hint text={t('readers.restricted', { names: formatNames(record.readers) })} />
                ) : null}
                {status === 'rejected' && queueItem && <RejectedItemActions item={queueItem} />}
                {(canClose || needsReaders) && record && status !== 'closed' && (
                    <CloseOwnRequestButton requestId={record.id} />
                )}
            </Card>
        </View>
    );
}
