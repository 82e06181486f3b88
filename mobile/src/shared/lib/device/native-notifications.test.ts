import * as Notifications from 'expo-notifications';

import { createNativeNotificationScheduler, nativePushGateway } from './native-notifications';

jest.mock('expo-notifications', () => {
    const createSubscription = () => ({ remove: jest.fn() });
    return {
        AndroidImportance: { DEFAULT: 5, HIGH: 6 },
        SchedulableTriggerInputTypes: { DATE: 'date' },
        addNotificationReceivedListener: jest.fn(createSubscription),
        addNotificationResponseReceivedListener: jest.fn(createSubscription),
        cancelScheduledNotificationAsync: jest.fn(),
        clearLastNotificationResponse: jest.fn(),
        dismissNotificationAsync: jest.fn(),
        getDevicePushTokenAsync: jest.fn(),
        getExactAlarmPermissionsAsync: jest.fn(),
        getLastNotificationResponse: jest.fn(),
        getPermissionsAsync: jest.fn(),
        requestExactAlarmPermissionsAsync: jest.fn(),
        scheduleNotificationAsync: jest.fn(),
        setNotificationChannelAsync: jest.fn(),
        setNotificationHandler: jest.fn(),
    };
});

const createNotification = data => ({ date: 1, request: { identifier: 'id', content: { data } } });
const PROMPT_RESPONSE = { notification: createNotification({ type: 'checkInPrompt' }) };

function setLaunchResponse(response) {
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
        Notifications.getLastNotificationResponse.mockReturnValue(null)
    );
}

const emitResponse = response => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

const scheduler = createNativeNotificationScheduler();

beforeEach(() => setLaunchResponse(null));

describe('scheduler', () => {
    it('can schedule exactly once the exact alarm permission has been requested and granted', async () => {
        Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
        Notifications.requestExactAlarmPermissionsAsync.mockImplementation(async () => {
            Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
        });
        expect(await scheduler.canScheduleExactly()).toBe(false);

        await scheduler.requestExactScheduling();

        expect(await scheduler.canScheduleExactly()).toBe(true);
    });

    it('schedules a DATE trigger on a channel that it creates', async () => {
        const date = new Date('2027-03-26T09:00:00Z');
        await scheduler.setChannelNames({ checkInPrompt: 'Daily check-in', supportAlert: 'Support alerts' });

        await scheduler.schedule({ id: 'id', title: 'Title', body: 'Body', payload: { type: 'checkInPrompt' }, date });

        expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('checkInPrompt', expect.anything());
        expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
            identifier: 'id',
            content: { title: 'Title', body: 'Body', data: { type: 'checkInPrompt' }, sound: true },
            trigger: { type: 'date', date, channelId: 'checkInPrompt' },
        });
    });

    it('cancels both the pending and the presented notification', async () => {
        await scheduler.cancel('id');

        expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id');
        expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('id');
    });

    it.each([
        [{ granted: true, canAskAgain: true }, 'granted'],
        [{ granted: false, canAskAgain: true }, 'undetermined'],
        [{ granted: false, canAskAgain: false }, 'denied'],
    ])('maps the permission %j to %s', async (status, expectedPermission) => {
        Notifications.getPermissionsAsync.mockResolvedValue(status);

        expect(await scheduler.getPermission()).toBe(expectedPermission);
    });

    it('reports a launch tap to the first subscription only', () => {
        const listener = jest.fn();
        setLaunchResponse(PROMPT_RESPONSE);

        scheduler.onTap(listener)();
        scheduler.onTap(listener)();

        expect(listener.mock.calls).toEqual([[{ type: 'checkInPrompt' }]]);
    });

    it('reports a launch tap once when it also arrives as an event', () => {
        const listener = jest.fn();
        setLaunchResponse(PROMPT_RESPONSE);

        scheduler.onTap(listener);
        emitResponse(PROMPT_RESPONSE);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('ignores a tap with an unknown payload', () => {
        const listener = jest.fn();
        scheduler.onTap(listener);

        emitResponse({ notification: createNotification({ type: 'other' }) });

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('push gateway', () => {
    it('resolves to the device token', async () => {
        Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });

        expect(await nativePushGateway.register()).toBe('device-token');
    });

    it('resolves to null in a build without push credentials', async () => {
        Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No entitlement'));

        expect(await nativePushGateway.register()).toBeNull();
    });

    it("reports a push whose data is the server's alert", () => {
        const listener = jest.fn();
        nativePushGateway.onReceive(listener);

        const notification = createNotification({ requestId: 'request', urgency: 'urgent', isReminder: false });
        Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);

        expect(listener).toHaveBeenCalledWith({ requestId: 'request' });
    });
});
