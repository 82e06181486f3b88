import { createNativeServices } from '@shared/lib/device/native-services';

import { DEV_API_PORT } from '../api-port';
import type { DevEnvironment } from './dev-environment';
import { createFakePushGateway } from './fakes/fake-push-gateway';

export function createPhoneEnvironment(): DevEnvironment {
    // Expo sets import.meta.url to the URL of the bundle. Constants.expoConfig.hostUri is absent in a debug build.
    const { hostname } = new URL(import.meta.url);
    const apiUrl = `http://${hostname}:${DEV_API_PORT}`;
    const nativeServices = createNativeServices();
    const pushGateway = createFakePushGateway(apiUrl, nativeServices.notifications);
    return { apiUrl, services: { ...nativeServices, pushGateway } };
}
