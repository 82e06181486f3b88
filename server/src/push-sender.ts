import type { SupportAlert } from '@nookwell/contract';

export interface PushMessage {
    /** The value that the device sent to `PUT /me/push-token`. */
    token: string;
    title: string;
    body: string;
    data: SupportAlert;
}

/** Delivers one alert to one device. A rejected promise makes the alert job retry. */
export interface PushSender {
    send(message: PushMessage): Promise<void>;
}
