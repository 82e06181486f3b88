import { apiRoutes, hasRole, type Me, type Organisation } from '@nookwell/contract';
import { replaceEqualDeep } from '@tanstack/react-query';

import { ApiError, callApi, setAuthentication } from '@shared/api/http-client';
import { queryClient } from '@shared/api/queries';
import type { SecureStorage } from '@shared/lib/device/types';
import {
    clearOfflineQueueAfter,
    discardSentItems,
    flushOfflineQueue,
    useOfflineQueueStore,
} from '@shared/lib/offline-queue/offline-queue';
import { createSerialExecutor } from '@shared/lib/serial-executor';
import { resolveTimeZone } from '@shared/lib/time-zones';

import { readCredentials, updateCredentials } from './credential-storage';
import { SIGNED_OUT_STATE, useSessionStore, type SessionState } from './session-store';
import { openUserData, type UserData } from './user-data';

// Transitions run one at a time, so that one user's data is closed before the next user's is opened.
const runTransition = createSerialExecutor();

let secureStorage: SecureStorage;
let userData: UserData | null = null;
let lastRequestedRevision = 0;
let lastAppliedRevision = 0;

function closeUserData(): void {
    userData?.close();
    userData = null;
}

/** Every date calculation reads this time zone, and throws for one that the phone does not support. */
function resolveOrganisationTimeZone(organisation: Organisation): Organisation {
    const schedule = organisation.checkInSchedule;
    return { ...organisation, checkInSchedule: { ...schedule, timezone: resolveTimeZone(schedule.timezone) } };
}

async function applyMe(token: string, { user, organisation }: Me, meUpdatedAt: number): Promise<void> {
    if (!user || !organisation) {
        useSessionStore.setState({ status: 'verified', me: null });
        return;
    }
    if (userData?.userId !== user.id) {
        closeUserData();
        await updateCredentials(secureStorage, () => ({ session: { token, userId: user.id } }));
        userData = await openUserData(user.id, secureStorage, refreshMe);
        void flushOfflineQueue();
    }

    const previousMe = useSessionStore.getState().me;
    const me = replaceEqualDeep(previousMe, { user, organisation: resolveOrganisationTimeZone(organisation) });
    useSessionStore.setState({ status: 'member', me, meUpdatedAt });
    if (me === previousMe) return;
    await userData.saveMembership(me);

    if (!previousMe) return;
    if (hasRole(previousMe.user.role, 'admin') && !hasRole(user.role, 'admin')) {
        queryClient.removeQueries({ predicate: query => !query.meta?.isPersisted });
    }
    if (previousMe.user.dataDeletedAt !== user.dataDeletedAt) {
        await Promise.all([discardSentItems(), userData.resetQueryCache()]);
    }
}

/** Fetches the user and the organisation. A failure keeps the cached values, and never rejects. */
export async function refreshMe({ hasJustJoined = false } = {}): Promise<void> {
    const { token } = useSessionStore.getState();
    if (!token) return;
    if (hasJustJoined) useSessionStore.setState({ hasJustJoined });
    const revision = ++lastRequestedRevision;
    const requestedAt = Date.now();
    const isCurrentSession = () => useSessionStore.getState().token === token;

    try {
        const me = await callApi(apiRoutes.getMe);
        await runTransition(async () => {
            if (!isCurrentSession() || revision < lastAppliedRevision) return;
            lastAppliedRevision = revision;
            await applyMe(token, me, requestedAt);
        });
    } catch {
        await runTransition(async () => {
            const { status } = useSessionStore.getState();
            const hasUsableState = status === 'member' || (status === 'verified' && !hasJustJoined);
            if (isCurrentSession() && !hasUsableState) useSessionStore.setState({ status: 'unavailable' });
        });
    }
}

/** Begins the session of a token from `POST /auth/verify`. */
export async function startSession(token: string, options?: { hasJustJoined?: boolean }): Promise<void> {
    await runTransition(async () => {
        await updateCredentials(secureStorage, () => ({ session: { token, userId: null } }));
        useSessionStore.setState({ token, endReason: null, unsentItemCount: 0 });
    });
    await refreshMe(options);
}

/** An expired session keeps the user's stored data for their next sign-in. Every other ending erases it. */
function endSession(endReason: SessionState['endReason'], { shouldRevoke = false } = {}): Promise<void> {
    const { token } = useSessionStore.getState();

    return runTransition(async () => {
        if (useSessionStore.getState().token !== token) return;
        const isExpired = endReason === 'expired';
        const unsentItems = useOfflineQueueStore.getState().items.filter(item => item.status !== 'sent');
        const endedUserData = userData;

        useSessionStore.setState({
            ...SIGNED_OUT_STATE,
            endReason,
            unsentItemCount: isExpired ? unsentItems.length : 0,
        });
        closeUserData();
        queryClient.clear();

        await Promise.all([
            updateCredentials(secureStorage, ({ abandonedTokens }) => ({
                session: null,
                abandonedTokens: shouldRevoke && token ? [...abandonedTokens, token] : abandonedTokens,
            })),
            isExpired ? undefined : endedUserData?.erase(),
        ]);
    });
}

/** Revokes the sessions that were signed out without a connection, which also stops their push alerts. */
async function revokeAbandonedTokens(): Promise<void> {
    const credentials = await runTransition(() => readCredentials(secureStorage));
    for (const token of credentials.abandonedTokens) {
        const isRevoked = await callApi(apiRoutes.signOut, {}, { token }).then(
            () => true,
            error => error instanceof ApiError && error.status === 401
        );
        if (!isRevoked) continue;
        await runTransition(() =>
            updateCredentials(secureStorage, ({ abandonedTokens }) => ({
                abandonedTokens: abandonedTokens.filter(other => other !== token),
            }))
        );
    }
}

/** Erases the user's data from the phone, unsent items included, and revokes the session. It works offline. */
export async function signOut(): Promise<void> {
    await endSession(null, { shouldRevoke: true });
    void revokeAbandonedTokens();
}

/** Ends a session that the server has already deleted with its account or organisation. */
export function eraseSession(): Promise<void> {
    return endSession(null);
}

/** Deletes the user's records on the server and on the phone. When the request fails, the queue is kept. */
export async function deleteUserData(): Promise<void> {
    await clearOfflineQueueAfter(async () => {
        await callApi(apiRoutes.deleteMyData);
        await refreshMe();
    });
    await userData?.resetQueryCache();
}

function handleRefusal(error: ApiError): void {
    if (error.status === 401) void endSession(error.code === 'user_removed' ? 'removed' : 'expired');
    else if (error.code === 'forbidden') void refreshMe();
}

/** Sends queued changes and refetches the membership after a start, a reconnect or a return to the foreground. */
export async function synchroniseSession(): Promise<void> {
    await Promise.allSettled([flushOfflineQueue(), refreshMe(), revokeAbandonedTokens()]);
}

/** Restores the stored session without waiting for the network. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
    await runTransition(async () => {
        secureStorage = storage;
        setAuthentication({ getToken: () => useSessionStore.getState().token, onRefusal: handleRefusal });
        closeUserData();

        try {
            const { session } = await readCredentials(secureStorage);
            userData = session?.userId ? await openUserData(session.userId, secureStorage, refreshMe) : null;
            const me = (await userData?.readMembership()) ?? null;
            const status = me ? 'member' : session ? 'loading' : 'signedOut';
            useSessionStore.setState({ ...SIGNED_OUT_STATE, status, token: session?.token ?? null, me });
        } catch {
            useSessionStore.setState({ ...SIGNED_OUT_STATE, status: 'unavailable' });
        }
    });
    void synchroniseSession();
}
