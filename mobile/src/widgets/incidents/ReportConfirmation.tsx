import { IncidentCard } from '@entities/incidents/IncidentCard';
import { UnsentNotificationBanner } from '@features/device/UnsentNotificationBanner';
import { RejectedItemActions } from '@features/outbox/RejectedItemActions';
import { EmergencyBanner } from '@features/support/EmergencyBanner';
import { useNavigation } from '@react-navigation/native';
import { getDeliveryStatus, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Banner, Button, EmptyState, Screen, SuccessState } from '@shared/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Follows the delivery of `item`, and closes once it has been discarded. */
export function ReportConfirmation({ title, item }: { title: string; item: QueueItem<'incident'> | undefined }) {
    const { t } = useTranslation(['incidents', 'common', 'home']);
    const navigation = useNavigation();
    useEffect(() => {
        if (!item) navigation.goBack();
    }, [item, navigation]);
    if (!item) return null;

    const status = getDeliveryStatus(item);
    const isForPerson = item.request.body.userId !== undefined;

    return (
        <Screen
            title={title}
            leading="close"
            footer={<Button label={t('common:actions.done')} variant="secondary" onPress={() => navigation.goBack()} />}
        >
            {status === 'sent' && (
                <SuccessState
                    title={t('confirmation.sentTitle')}
                    message={t(isForPerson ? 'confirmation.sentForPerson' : 'confirmation.sent')}
                />
            )}
            {status === 'sending' && (
                <>
                    <EmptyState illustration="mailSent" title={t('confirmation.sendingTitle')} />
                    <EmergencyBanner />
                </>
            )}
            {status === 'queued' && (
                <>
                    <EmptyState
                        illustration="offline"
                        title={t('confirmation.queuedTitle')}
                        message={t('confirmation.queued')}
                    />
                    {!item.isPersisted && (
                        <Banner isAlert tone="danger" icon="alert-circle" title={t('home:outbox.notPersisted')} />
                    )}
                    <EmergencyBanner />
                    <UnsentNotificationBanner />
                </>
            )}
            {status === 'rejected' && (
                <>
                    <Banner isAlert tone="danger" icon="alert-circle" title={t('confirmation.rejectedTitle')} />
                    <IncidentCard report={item.request.body}>
                        <RejectedItemActions item={item} />
                    </IncidentCard>
                </>
            )}
        </Screen>
    );
}
