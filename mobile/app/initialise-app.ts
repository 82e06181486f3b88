import { apiRoutes } from '@nookwell/contract';
import { httpClient } from '@shared/api/http-client';
import { connectAppEvents, subscribeToResume } from '@shared/lib/app-events';
import type { DeviceServices } from '@shared/lib/device/types';
import { startBackgroundDelivery } from '@shared/lib/offline-queue/background-delivery';
import { restoreSession, synchroniseSession } from '@shared/lib/session/session';
import { preventAutoHideAsync } from 'expo-splash-screen';

/** An entry point calls this once, before it renders `App`. After a background start, it is all that runs. */
export function initialiseApp(apiUrl: string, services: DeviceServices): void {
    void preventAutoHideAsync();
    httpClient.defaults.baseURL = apiUrl;
    connectAppEvents(apiUrl + apiRoutes.getHealth.path);
    startBackgroundDelivery(services, restoreSession(services.secureStorage));
    subscribeToResume(() => void synchroniseSession());
}
