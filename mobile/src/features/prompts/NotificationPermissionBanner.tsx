import { useNotificationPermission } from '@shared/hooks/prompts/use-notification-permission';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Requests the permission for support alerts. When it is denied, lists the remaining alert channels. */
export function NotificationPermissionBanner() {
    const { t } = useTranslation('prompts');
    const { permission, requestPermission } = useNotificationPermission();

    if (permission === 'denied') {
        return (
            <Banner
                icon="bell-off"
                title={t('alerts.deniedTitle')}
                message={t('alerts.denied')}
                onPress={requestPermission}
            />
        );
    }
    if (permission !== 'undetermined') return null;
    return (
        <Banner
            icon="bell"
            title={t('alerts.title')}
            message={t('alerts.reason')}
            action={{ label: t('allow'), onPress: requestPermission }}
        />
    );
}
