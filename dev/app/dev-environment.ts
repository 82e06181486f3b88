import type { DeviceServices } from '@shared/lib/device/types';
import type { ComponentType } from 'react';

export interface DevEnvironment {
    apiUrl: string;
    services: DeviceServices;
    /** Draws what the operating system would draw over the app. */
    Overlay?: ComponentType;
}
