import type { SupportAlert } from '@nookwell/contract';
import type { NotificationScheduler, PushGateway } from '@shared/lib/device/types';
import { createLocalId } from '@shared/lib/local-id';

const POLL_INTERVAL_MS = 2000;

type RecordedAlert = SupportAlert & { title: string; body: string };

/** Replays the alerts that the dev server's fake `PushSender` recorded for this device, as local notifications. */
export function createFakePushGateway(apiUrl: string, notifications: NotificationScheduler): PushGateway {
    const token = `dev-${createLocalId()}`;
    let replayedCount = 0;

    async function fetchNewAlerts(): Promise<RecordedAlert[]> {
        const response = await fetch(`${apiUrl}/dev/push-alerts?token=${token}`);
        const alerts: RecordedAlert[] = (await response.json()).items;
        const newAlerts = alerts.slice(replayedCount);
        replayedCount = alerts.length;
        return newAlerts;
    }

    function presentAlert({ requestId, title, body }: RecordedAlert): Promise<void> {
        return notifications.schedule({
            id: `support-alert-${createLocalId()}`,
            title,
            body,
            payload: { type: 'supportAlert', requestId },
            date: null,
        });
    }

    return {
        register: async () => token,

        onReceive(listener) {
            const timer = setInterval(async () => {
                for (const alert of await fetchNewAlerts().catch(() => [])) {
                    await presentAlert(alert);
                    listener(alert);
                }
            }, POLL_INTERVAL_MS);
            return () => clearInterval(timer);
        },
    };
}
