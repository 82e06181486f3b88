import { supportAlertSchema, type SupportAlert } from '@nookwell/contract';
import type { NotificationScheduler, PushGateway } from '@shared/lib/device/types';
import { createLocalId } from '@shared/lib/local-id';

const POLL_INTERVAL_MS = 2000;

/** Replays the alerts that the dev server's fake `PushSender` recorded for this device, as local notifications. */
export function createFakePushGateway(apiUrl: string, notifications: NotificationScheduler): PushGateway {
    const token = `dev-${createLocalId()}`;
    let replayedCount = 0;

    async function fetchNewAlerts(): Promise<SupportAlert[]> {
        const response = await fetch(`${apiUrl}/dev/push-alerts?token=${token}`);
        const alerts = supportAlertSchema.array().parse((await response.json()).items);
        const newAlerts = alerts.slice(replayedCount);
        replayedCount = alerts.length;
        return newAlerts;
    }

    function presentAlert({ requestId, urgency, isReminder }: SupportAlert): Promise<void> {
        return notifications.schedule({
            id: `support-alert-${createLocalId()}`,
            title: urgency === 'urgent' ? 'Urgent support request' : 'New support request',
            body: isReminder ? 'It is still waiting to be acknowledged.' : 'Open Nookwell to read it.',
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
