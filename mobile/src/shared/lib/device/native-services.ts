import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeDialog } from './native-dialog';
import { createNativeFileExchange } from './native-files';
import { createNativeNotificationScheduler, nativePushGateway } from './native-notifications';
import { nativeSecureStorage } from './native-secure-storage';
import type { DeviceServices } from './types';

export function createNativeServices(): DeviceServices {
    return {
        secureStorage: nativeSecureStorage,
        notifications: createNativeNotificationScheduler(),
        pushGateway: nativePushGateway,
        dialog: nativeDialog,
        DateTimeInput: NativeDateTimeInput,
        files: createNativeFileExchange(),
    };
}
