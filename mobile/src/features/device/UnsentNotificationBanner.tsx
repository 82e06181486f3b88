import { useUnsentItems } from '@shared/hooks/offline-queue';
import { useNotificationPermission } from '@shared/hooks/prompts/use-notification-permission';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { isAwaitingRetry } from '@shared/lib/offline-queue/queue-item';
import { findNotificationTime, selectNotifiedItems } from '@shared/lib/offline-queue/unsent-notification';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Asks for the notification permission while an unsent notification is still to come. */
export function UnsentNotificationBanner() {
    const { t } = useTranslation(['crisis', 'prompts']);
    const { permission, requestPermission } = useNotificationPermission();
    const items = selectNotifiedItems(useUnsentItems()).filter(isAwaitingRetry);
    const notificationTime = findNotificationTime(items, useCurrentTime().getTime());
    if (notificationTime === undefined || permission === undefined || permission === 'granted') return null;

    return (
        <Banner
            icon="bell"
            title={t('unsent.permissionTitle')}
            message={t('unsent.permissionMessage')}
            action={{ label: t('prompts:allow'), onPress: requestPermission }}
        />
    );
}
