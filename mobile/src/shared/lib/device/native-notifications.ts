import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import * as z from 'zod';

import {
    type NotificationPayload,
    type NotificationPermission,
    type NotificationScheduler,
    type PushGateway,
} from './types';

const payloadSchema: z.ZodType<NotificationPayload> = z.union([
    z.object({ type: z.literal('checkInPrompt') }),
    z.object({ type: z.literal('unsentItems') }),
    // The data of a remote push is the server's alert, which has no type field.
    z.object({ type: z.literal('supportAlert').default('supportAlert'), requestId: z.string() }),
]);

function convertPermissionStatus(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
    if (status.granted) return 'granted';
    return status.canAskAgain ? 'undetermined' : 'denied';
}

function parsePayload(notification: Notifications.Notification) {
    return payloadSchema.safeParse(notification.request.content.data).data;
}

export function createNativeNotificationScheduler(): NotificationScheduler {
    // Without a handler, a notification that arrives in the foreground is not shown.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        async setChannelNames(names) {
            const { DEFAULT, HIGH } = Notifications.AndroidImportance;
            for (const [channelId, name] of Object.entries(names)) {
                const importance = channelId === 'checkInPrompt' ? DEFAULT : HIGH;
                await Notifications.setNotificationChannelAsync(channelId, { name, importance });
            }
        },

        getPermission: async () => convertPermissionStatus(await Notifications.getPermissionsAsync()),

        requestPermission: async () => convertPermissionStatus(await Notifications.requestPermissionsAsync()),

        openSettings: () => Linking.openSettings(),

        canScheduleExactly: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,

        async requestExactScheduling() {
            await Notifications.requestExactAlarmPermissionsAsync();
        },

        getScheduledIds: async () =>
            (await Notifications.getAllScheduledNotificationsAsync()).map(request => request.identifier),

        async schedule({ id, title, body, payload, date }) {
            const channelId = payload.type;
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, data: payload, sound: true },
                // DATE is the only trigger that fires at an instant in another time zone on both platforms.
                trigger: date
                    ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
                    : { channelId },
            });
        },

        async cancel(id) {
            await Notifications.cancelScheduledNotificationAsync(id);
            await Notifications.dismissNotificationAsync(id);
        },

        dismissAll: () => Notifications.dismissAllNotificationsAsync(),

        onTap(listener) {
            let previousTapKey: string | undefined;

            function handleResponse({ notification }: Notifications.NotificationResponse) {
                // The last response persists until it is cleared, and would be reported again on the next subscription.
                Notifications.clearLastNotificationResponse();
                // A launch tap can arrive both as the last response and as an event.
                const tapKey = `${notification.request.identifier}@${notification.date}`;
                if (tapKey === previousTapKey) return;
                previousTapKey = tapKey;

                const payload = parsePayload(notification);
                if (payload) listener(payload);
            }

            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            const launchResponse = Notifications.getLastNotificationResponse();
            if (launchResponse) handleResponse(launchResponse);
            return () => subscription.remove();
        },
    };
}

/** Supplies the APNs or FCM device token. Delivery depends on the `PushSender` that is injected into the server. */
export const nativePushGateway: PushGateway = {
    async register() {
        try {
            const { data } = await Notifications.getDevicePushTokenAsync();
            return String(data);
        } catch {
            // A build without APNs or FCM credentials has no token. E-mail and polling still deliver alerts.
            return null;
        }
    },

    onReceive(listener) {
        const subscription = Notifications.addNotificationReceivedListener(notification => {
            const payload = parsePayload(notification);
            if (payload?.type === 'supportAlert') listener({ requestId: payload.requestId });
        });
        return () => subscription.remove();
    },
};
