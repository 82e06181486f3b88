import type {
    DateTimeInputProps,
    LocalNotification,
    NotificationPayload,
    NotificationPermission,
} from '@shared/lib/device/types';
import { TextInput } from 'react-native';

function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
    return <TextInput accessibilityLabel={label} value={value} onChangeText={onChange} />;
}

function createInMemorySecureStorage() {
    const values = new Map<string, string>();
    return {
        values,
        getItem: jest.fn(async (key: string) => values.get(key) ?? null),
        setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
        removeItem: jest.fn(async (key: string) => void values.delete(key)),
    };
}

function createFakeNotificationScheduler(initialPermission: NotificationPermission) {
    const scheduled = new Map<string, LocalNotification>();
    const tapListeners = new Set<(payload: NotificationPayload) => void>();
    let permission = initialPermission;
    let launchPayload: NotificationPayload | undefined;

    return {
        scheduled,
        /** A tap without a listener launches the app. */
        tap(payload: NotificationPayload) {
            if (tapListeners.size === 0) launchPayload = payload;
            tapListeners.forEach(listener => listener(payload));
        },
        setChannelNames: jest.fn(async () => undefined),
        getPermission: jest.fn(async () => permission),
        requestPermission: jest.fn(async () => (permission = permission === 'denied' ? 'denied' : 'granted')),
        openSettings: jest.fn(async () => undefined),
        canScheduleExactly: jest.fn(async () => true),
        requestExactScheduling: jest.fn(async () => undefined),
        getScheduledIds: jest.fn(async () => [...scheduled.keys()]),
        schedule: jest.fn(async (notification: LocalNotification) => void scheduled.set(notification.id, notification)),
        cancel: jest.fn(async (id: string) => void scheduled.delete(id)),
        dismissAll: jest.fn(async () => undefined),
        onTap(listener: (payload: NotificationPayload) => void) {
            tapListeners.add(listener);
            if (launchPayload) listener(launchPayload);
            launchPayload = undefined;
            return () => void tapListeners.delete(listener);
        },
    };
}

function createFakeBackgroundTask() {
    const backgroundTask = {
        isRegistered: false,
        run: (): Promise<void> => Promise.reject(new Error('backgroundTask.define has not been called')),
        define: (runTask: () => Promise<void>) => void (backgroundTask.run = runTask),
        register: jest.fn(async () => void (backgroundTask.isRegistered = true)),
        unregister: jest.fn(async () => void (backgroundTask.isRegistered = false)),
    };
    return backgroundTask;
}

/** `dialog.confirm` resolves to true until a test changes its mock. */
export function createFakeServices({ permission = 'granted' as NotificationPermission } = {}) {
    return {
        secureStorage: createInMemorySecureStorage(),
        notifications: createFakeNotificationScheduler(permission),
        pushGateway: { register: jest.fn(async () => 'push-token'), onReceive: jest.fn(() => () => undefined) },
        backgroundTask: createFakeBackgroundTask(),
        isScreenReaderEnabled: jest.fn(async () => false),
        dialog: { alert: jest.fn(async () => undefined), confirm: jest.fn(async () => true) },
        DateTimeInput,
        files: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => undefined) },
    };
}
