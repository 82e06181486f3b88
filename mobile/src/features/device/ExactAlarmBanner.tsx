import { useDeviceServices } from '@shared/context/device-services';
import { Banner } from '@shared/ui';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

/** Asks for Android's exact alarm permission while it is missing. The return to the app reschedules the prompts. */
export function ExactAlarmBanner() {
    const { t } = useTranslation();
    const { notifications } = useDeviceServices();
    const query = useQuery({ queryKey: ['exact-scheduling'], queryFn: () => notifications.canScheduleExactly() });

    async function requestExactScheduling() {
        await notifications.requestExactScheduling();
        await query.refetch();
    }

    if (query.data !== false) return null;
    return (
        <Banner
            icon="clock"
            title={t('device.exactAlarmTitle')}
            message={t('device.exactAlarmMessage')}
            onPress={requestExactScheduling}
        />
    );
}
