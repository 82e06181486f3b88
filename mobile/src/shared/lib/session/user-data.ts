import { queryClient } from '@shared/api/queries';
import { closeOfflineQueue, openOfflineQueue } from '@shared/lib/offline-queue/offline-queue';
import { restoreQueryCache, saveQueryCache, startQueryPersistence } from '@shared/lib/storage/query-persistence';
import { openUserStorage } from '@shared/lib/storage/user-storage';

import { getSecureStorage, useSessionStore, type UserData } from './session-store';
import { STORED_MEMBERSHIP_SCHEMAS } from './stored-membership';

const MEMBERSHIP_RECORD_NAME = 'membership';

/** Loads one user's offline queue and query cache from their encrypted storage, and sets the session's `userData`. */
export async function openUserData(userId: string, refreshProfile: () => Promise<void>): Promise<UserData> {
    const storage = openUserStorage(userId, getSecureStorage());
    await Promise.all([openOfflineQueue(storage, refreshProfile), restoreQueryCache(storage)]);

    const userData: UserData = {
        userId,
        // The membership is a cache of GET /me, so a storage failure only prevents an offline start.
        readMembership: () => storage.read(MEMBERSHIP_RECORD_NAME, STORED_MEMBERSHIP_SCHEMAS).catch(() => null),
        saveMembership: membership => storage.write(MEMBERSHIP_RECORD_NAME, membership).catch(() => undefined),
        async resetQueryCache() {
            void queryClient.resetQueries();
            await saveQueryCache(storage);
        },
        stopQueryPersistence: startQueryPersistence(storage),
        erase: storage.erase,
    };
    useSessionStore.setState({ userData });
    return userData;
}

/** Clears the user's data from memory. Storage keeps it for their next session. */
export function closeUserData(): void {
    const { userData } = useSessionStore.getState();
    if (!userData) return;
    closeOfflineQueue();
    userData.stopQueryPersistence();
    queryClient.clear();
    useSessionStore.setState({ userData: null });
}
