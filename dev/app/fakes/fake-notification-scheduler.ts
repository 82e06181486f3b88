import type {
    LocalNotification,
    NotificationPayload,
    NotificationPermission,
    NotificationScheduler,
} from '@shared/lib/device/types';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { fakeDialog } from './fake-dialog';

type FakeNotification = Omit<LocalNotification, 'date'> & { dueAt: number };

interface FakeNotificationState {
    permission: NotificationPermission;
    /** The result of `requestPermission` while `permission` is `undetermined`. */
    requestResult: NotificationPermission;
    canScheduleExactly: boolean;
    scheduled: FakeNotification[];
    presented: FakeNotification[];
}

/** Persisted in localStorage, because the operating system keeps this state across app restarts. */
export const useFakeNotificationStore = create<FakeNotificationState>()(
    persist(
        (): FakeNotificationState => ({
            permission: 'granted',
            requestResult: 'granted',
            canScheduleExactly: true,
            scheduled: [],
            presented: [],
        }),
        {
            name: 'fake-notifications',
        }
    )
);
const { getState, setState } = useFakeNotificationStore;

const tapListeners = new Set<(payload: NotificationPayload) => void>();

export function removeNotification(id: string): void {
    setState(({ scheduled, presented }) => ({
        scheduled: scheduled.filter(notification => notification.id !== id),
        presented: presented.filter(notification => notification.id !== id),
    }));
}

export function presentDueNotifications(): void {
    const { permission, scheduled, presented } = getState();
    const dueNotifications = scheduled.filter(({ dueAt }) => dueAt <= Date.now());
    if (dueNotifications.length === 0) return;
    setState({
        scheduled: scheduled.filter(notification => !dueNotifications.includes(notification)),
        presented: permission === 'granted' ? [...presented, ...dueNotifications] : presented,
    });
}

export function tapNotification({ id, payload }: FakeNotification): void {
    removeNotification(id);
    tapListeners.forEach(listener => listener(payload));
}

export const fakeNotificationScheduler: NotificationScheduler = {
    setChannelNames: async () => undefined,
    getPermission: async () => getState().permission,
    async requestPermission() {
        if (getState().permission === 'undetermined') setState({ permission: getState().requestResult });
        return getState().permission;
    },
    openSettings: () => fakeDialog.alert({ title: "The phone's settings open here", buttonLabel: 'OK' }),
    canScheduleExactly: async () => getState().canScheduleExactly,
    requestExactScheduling: async () => void setState({ canScheduleExactly: true }),
    getScheduledIds: async () => getState().scheduled.map(({ id }) => id),
    async schedule({ date, ...content }) {
        removeNotification(content.id);
        setState(({ scheduled }) => ({
            scheduled: [...scheduled, { ...content, dueAt: date?.getTime() ?? Date.now() }],
        }));
        presentDueNotifications();
    },
    cancel: async id => removeNotification(id),
    dismissAll: async () => void setState({ presented: [] }),
    onTap(listener) {
        tapListeners.add(listener);
        return () => tapListeners.delete(listener);
    },
};

export const notificationControls = {
    /** The app reads the permission when it starts and when it returns to the foreground. */
    setNotificationPermission: (
        permission: NotificationPermission,
        requestResult: NotificationPermission = 'granted'
    ) => void setState({ permission, requestResult }),
    denyExactScheduling: () => void setState({ canScheduleExactly: false }),
    getScheduledNotifications: () => getState().scheduled,
};
