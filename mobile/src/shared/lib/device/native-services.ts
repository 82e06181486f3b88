import { AccessibilityInfo } from 'react-native';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeBackgroundTask } from './native-background-task';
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
        backgroundTask: nativeBackgroundTask,
        dialog: nativeDialog,
        DateTimeInput: NativeDateTimeInput,
        files: createNativeFileExchange(),
        isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    };
}
