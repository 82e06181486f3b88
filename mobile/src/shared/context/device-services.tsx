import { createContext, use } from 'react';

import type { DeviceServices } from '@shared/lib/device/types';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
    const services = use(DeviceServicesContext);
    if (!services) throw new Error('useDeviceServices was called outside DeviceServicesContext');
    return services;
}
