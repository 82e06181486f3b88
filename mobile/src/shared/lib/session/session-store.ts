import type { Membership } from '@nookwell/contract';
import pLimit from 'p-limit';
import { create } from 'zustand';

import type { SecureStorage } from '@shared/lib/device/types';
import type { QueueKind } from '@shared/lib/offline-queue/queue-item';

/** The signed-in member's records on the phone. */
export interface UserData {
    userId: string;
    readMembership(): Promise<Membership | null>;
    saveMembership(membership: Membership): Promise<void>;
    /** Deletes all cached responses, in memory and in storage, and refetches the mounted queries. */
    resetQueryCache(): Promise<void>;
    stopQueryPersistence(): void;
    erase(): Promise<void>;
}

export interface SessionState {
    /**
     * `verified` is a session without an organisation. `unavailable` is a session whose user could be read neither
     * from storage nor from the API.
     */
    status: 'loading' | 'signedOut' | 'verified' | 'member' | 'unavailable';
    token: string | null;
    me: Membership | null;
    /** When `me` was requested, in milliseconds since the epoch; 0 when it comes from storage. */
    meUpdatedAt: number;
    /** The same instant on the monotonic clock, which orders responses that arrive out of order. */
    meRevision: number;
    /** The organisation's time zone when the phone does not support it. `me` then holds the phone's own zone. */
    unsupportedTimeZone: string | null;
    /** Why the server ended the previous session. */
    endReason: 'expired' | 'removed' | 'organisationDeleted' | null;
    /** The number of unsent items stored for the user whose session expired. */
    unsentItemCount: number;
    /** The kinds of the unsent items that were erased with a membership, an account or an organisation. */
    erasedKinds: QueueKind[];
    hasJustJoined: boolean;
    secureStorage: SecureStorage | null;
    userData: UserData | null;
}

export const SIGNED_OUT_STATE: Omit<SessionState, 'secureStorage' | 'userData'> = {
    status: 'signedOut',
    token: null,
    me: null,
    meUpdatedAt: 0,
    meRevision: 0,
    unsupportedTimeZone: null,
    endReason: null,
    unsentItemCount: 0,
    erasedKinds: [],
    hasJustJoined: false,
};

export const useSessionStore = create<SessionState>(() => ({
    ...SIGNED_OUT_STATE,
    status: 'loading',
    secureStorage: null,
    userData: null,
}));

/** Runs session changes one at a time, so that one user's data is closed before the next user's is opened. */
export const runTransition = pLimit(1);

export function getSecureStorage(): SecureStorage {
    const { secureStorage } = useSessionStore.getState();
    if (!secureStorage) throw new Error('secureStorage is null: restoreSession has not been called');
    return secureStorage;
}
