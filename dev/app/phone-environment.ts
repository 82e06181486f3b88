import { createNativeServices } from '@shared/lib/device/native-services';
import Constants from 'expo-constants';

import { DEV_API_PORT } from '../api-port';
import type { DevEnvironment } from './dev-environment';
import { createFakePushGateway } from './fakes/fake-push-gateway';

export function createPhoneEnvironment(): DevEnvironment {
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
    const apiUrl = `http://${hostname}:${DEV_API_PORT}`;
    const nativeServices = createNativeServices();
    const pushGateway = createFakePushGateway(apiUrl, nativeServices.notifications);
    return { apiUrl, services: { ...nativeServices, pushGateway } };
}
