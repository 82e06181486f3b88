import type { DeviceServices } from '@shared/lib/device/types';
import type { ComponentType } from 'react';

export interface DevEnvironment {
    apiUrl: string;
    services: DeviceServices;
    /** Renders the operating system's dialogs and notifications above the app. */
    Overlay?: ComponentType;
}
