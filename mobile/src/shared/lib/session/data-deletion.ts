import { apiRoutes } from '@nookwell/contract';

import { callApi } from '@shared/api/http-client';
import { clearOfflineQueueAfter } from '@shared/lib/offline-queue/offline-queue';

import { refreshMe } from './membership';
import { useSessionStore } from './session-store';

/** Deletes the user's records on the server and on the phone. When the request fails, the queue is kept. */
export async function deleteUserData(): Promise<void> {
    await clearOfflineQueueAfter(async () => {
        await callApi(apiRoutes.deleteMyData);
        await refreshMe();
    });
    await useSessionStore.getState().userData?.resetQueryCache();
}
