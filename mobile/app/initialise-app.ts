import { apiRoutes } from '@nookwell/contract';
import { httpClient } from '@shared/api/http-client';
import { connectAppEvents, subscribeToResume } from '@shared/lib/app-events';
import type { DeviceServices } from '@shared/lib/device/types';
import { restoreSession, synchroniseSession } from '@shared/lib/session/session';
import { preventAutoHideAsync } from 'expo-splash-screen';

/** An entry point calls this once, before it renders `App`. */
export function initialiseApp(apiUrl: string, services: DeviceServices): void {
    void preventAutoHideAsync();
    httpClient.defaults.baseURL = apiUrl;
    connectAppEvents(apiUrl + apiRoutes.getHealth.path);
    void restoreSession(services.secureStorage);
    subscribeToResume(() => void synchroniseSession());
}
