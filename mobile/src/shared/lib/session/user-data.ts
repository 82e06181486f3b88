import { membershipSchema, type Membership } from '@nookwell/contract';

import { queryClient } from '@shared/api/queries';
import type { SecureStorage } from '@shared/lib/device/types';
import { closeOfflineQueue, openOfflineQueue } from '@shared/lib/offline-queue/offline-queue';
import { restoreQueryCache, saveQueryCache, startQueryPersistence } from '@shared/lib/storage/query-persistence';
import { openUserStorage } from '@shared/lib/storage/user-storage';

const MEMBERSHIP_RECORD_NAME = 'membership';

/** Loads one user's offline queue and query cache from their encrypted storage. */
export async function openUserData(userId: string, secureStorage: SecureStorage, refreshProfile: () => Promise<void>) {
    const storage = openUserStorage(userId, secureStorage);
    await Promise.all([openOfflineQueue(storage, refreshProfile), restoreQueryCache(storage)]);
    const stopQueryPersistence = startQueryPersistence(storage);

    return {
        userId,

        // The membership is a cache of GET /me, so a storage failure only prevents an offline start.
        readMembership: () => storage.read(MEMBERSHIP_RECORD_NAME, membershipSchema).catch(() => null),
        saveMembership: (membership: Membership) =>
            storage.write(MEMBERSHIP_RECORD_NAME, membership).catch(() => undefined),

        /** Drops all cached responses, in memory and in storage, and refetches the mounted queries. */
        async resetQueryCache() {
            void queryClient.resetQueries();
            await saveQueryCache(storage);
        },

        /** Clears the user's data from memory. Storage keeps it for their next session. */
        close() {
            closeOfflineQueue();
            stopQueryPersistence();
            queryClient.clear();
        },

        erase: storage.erase,
    };
}

export type UserData = Awaited<ReturnType<typeof openUserData>>;
