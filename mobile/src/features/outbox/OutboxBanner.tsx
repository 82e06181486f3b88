import { useNavigation } from '@react-navigation/native';
import { useUnsentItems } from '@shared/hooks/offline-queue';
import { getDeliveryStatus } from '@shared/lib/offline-queue/queue-item';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Renders nothing during an item's first delivery attempt, which normally succeeds. */
export function OutboxBanner() {
    const { t } = useTranslation('home');
    const navigation = useNavigation();
    const statuses = useUnsentItems().map(getDeliveryStatus);
    const rejectedCount = statuses.filter(status => status === 'rejected').length;
    const queuedCount = statuses.filter(status => status === 'queued').length;
    const openOutbox = () => navigation.navigate('Outbox');

    if (rejectedCount > 0) {
        return (
            <Banner
                isAlert
                tone="danger"
                icon="alert-circle"
                title={t('outbox.rejected', { count: rejectedCount })}
                onPress={openOutbox}
            />
        );
    }
    if (queuedCount === 0) return null;
    return (
        <Banner
            tone="warning"
            icon="upload-cloud"
            title={t('outbox.queued', { count: queuedCount })}
            onPress={openOutbox}
        />
    );
}
