import type { ComponentType } from 'react';

export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** `undetermined` means that the system still allows the app to ask. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationPayload =
    { type: 'checkInPrompt' } | { type: 'supportAlert'; requestId: string } | { type: 'unsentItems' };

export interface LocalNotification {
    /** Scheduling an existing `id` replaces that notification. */
    id: string;
    title: string;
    body: string;
    payload: NotificationPayload;
    /** `null` presents the notification immediately. */
    date: Date | null;
}

export interface NotificationScheduler {
    /** Creates or renames the Android channel of each payload type in `names`. */
    setChannelNames(names: Partial<Record<NotificationPayload['type'], string>>): Promise<void>;
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Opens the app's page in the phone's settings. */
    openSettings(): Promise<void>;
    /** False on Android while the user has not allowed "Alarms and reminders": notifications can then be late. */
    canScheduleExactly(): Promise<boolean>;
    /** Opens that setting, and resolves when the user returns. */
    requestExactScheduling(): Promise<void>;
    getScheduledIds(): Promise<string[]>;
    schedule(notification: LocalNotification): Promise<void>;
    /** Removes the notification, whether it is pending or already presented. */
    cancel(id: string): Promise<void>;
    /** Removes every presented notification, remote ones included. */
    dismissAll(): Promise<void>;
    /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
    onTap(listener: (payload: NotificationPayload) => void): () => void;
}

export interface PushGateway {
    /** Resolves to the device's push token, or `null` when the device cannot receive pushes. */
    register(): Promise<string | null>;
    /** Reports each support alert that arrives while the app runs. Returns the unsubscribe function. */
    onReceive(listener: (alert: { requestId: string }) => void): () => void;
}

export interface BackgroundTask {
    /** Must be called while the bundle is first evaluated, because the system can start the app only to run the task. */
    define(runTask: () => Promise<void>): void;
    /** Lets the system run the task periodically while the app is in the background. It may never do so. */
    register(): Promise<void>;
    unregister(): Promise<void>;
}

interface AlertOptions {
    title: string;
    message?: string;
    buttonLabel: string;
}

export interface ConfirmOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel: string;
    isDestructive?: boolean;
}

export interface Dialog {
    alert(options: AlertOptions): Promise<void>;
    confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface DateTimeInputProps {
    mode: 'time' | 'date';
    /** The accessibility label. */
    label: string;
    /** `HH:mm` in time mode, `yyyy-MM-dd` in date mode. `minimum` and `onChange` use the same format. */
    value: string;
    minimum?: string;
    onChange: (value: string) => void;
}

export class FileTooLargeError extends Error {
    constructor(byteCount: number, maxByteCount: number) {
        super(`File size ${byteCount} exceeds maxByteCount ${maxByteCount}`);
        this.name = 'FileTooLargeError';
    }
}

export interface FileExchange {
    /**
     * Resolves to `null` when the user cancels; `name` is `null` when the system withholds it.
     * Throws `FileTooLargeError` before reading an oversized file.
     */
    pickFile(options: {
        mimeTypes: string[];
        maxByteCount: number;
    }): Promise<{ name: string | null; bytes: Uint8Array } | null>;
    /** Opens the share sheet, and deletes the file from the phone afterwards. */
    shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
}

/** The platform capabilities that an entry point injects into the app. */
export interface DeviceServices {
    secureStorage: SecureStorage;
    notifications: NotificationScheduler;
    pushGateway: PushGateway;
    backgroundTask: BackgroundTask;
    dialog: Dialog;
    DateTimeInput: ComponentType<DateTimeInputProps>;
    files: FileExchange;
    isScreenReaderEnabled: () => Promise<boolean>;
}
