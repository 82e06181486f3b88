import { AppState } from 'react-native';

import { addTokenRejectionListener } from '@shared/api/authentication';
import type { ApiError } from '@shared/api/errors';
import { queryClient } from '@shared/api/queries';
import type { SecureStorage } from '@shared/lib/device/types';
import { flushOfflineQueue, useOfflineQueueStore } from '@shared/lib/offline-queue/offline-queue';

import { readCredentials, updateCredentials } from './credential-storage';
import { refreshMe } from './membership';
import { runTransition, SIGNED_OUT_STATE, useSessionStore, type SessionState } from './session-store';
import { revokeSignedOutTokens } from './token-revocation';
import { closeUserData, openUserData } from './user-data';

/** Starts the session of a token from `POST /auth/verify`. */
export async function startSession(token: string, options?: { hasJustJoined?: boolean }): Promise<void> {
    await runTransition(async () => {
        await updateCredentials(() => ({ session: { token, userId: null } }));
        useSessionStore.setState({ token, endReason: null, unsentItemCount: 0, erasedKinds: [] });
    });
    await refreshMe(options);
}

/** Erases the user's stored data unless `endReason` is `expired`, which keeps it for their next sign-in. */
function endSession(endReason: SessionState['endReason'], { isSignOut = false } = {}): Promise<void> {
    const { token } = useSessionStore.getState();

    return runTransition(async () => {
        const { token: currentToken, userData } = useSessionStore.getState();
        if (currentToken !== token) return;
        const isExpired = endReason === 'expired';
        const unsentItems = useOfflineQueueStore.getState().items.filter(item => item.status !== 'sent');

        useSessionStore.setState({
            ...SIGNED_OUT_STATE,
            endReason,
            unsentItemCount: isExpired ? unsentItems.length : 0,
            // A sign-out has already asked about the unsent items.
            erasedKinds: isExpired || isSignOut ? [] : unsentItems.map(item => item.kind),
        });
        closeUserData();
        queryClient.clear();

        await Promise.all([
            updateCredentials(({ unrevokedTokens }) => ({
                session: null,
                unrevokedTokens: isSignOut && token ? [...unrevokedTokens, token] : unrevokedTokens,
            })),
            isExpired ? undefined : userData?.erase(),
        ]);
    });
}

/** Erases the user's data from the phone, unsent items included, and revokes the session. It works offline. */
export async function signOut(): Promise<void> {
    await endSession(null, { isSignOut: true });
    void revokeSignedOutTokens();
}

/** Ends a session that the server has already deleted with its account or organisation. */
export function eraseSession(endReason: 'organisationDeleted' | null = null): Promise<void> {
    return endSession(endReason);
}

function getEndReason({ code, reason }: ApiError): SessionState['endReason'] {
    if (code !== 'user_removed') return 'expired';
    return reason === 'organisation_deleted' ? 'organisationDeleted' : 'removed';
}

function handleTokenRejection(error: ApiError): void {
    // Ending the session would erase an unsent request with nobody to tell. The next resume gets the same response.
    if (AppState.currentState === 'background') return;
    if (error.status === 401) void endSession(getEndReason(error));
    else if (error.code === 'forbidden') void refreshMe();
}

/** Sends queued changes and refetches the membership after a start, a reconnect or a return to the foreground. */
export async function synchroniseSession(): Promise<void> {
    await Promise.allSettled([flushOfflineQueue(), refreshMe(), revokeSignedOutTokens()]);
}

/** Restores the stored session without waiting for the network. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
    await runTransition(async () => {
        useSessionStore.setState({ secureStorage });
        addTokenRejectionListener(handleTokenRejection);
        closeUserData();

        try {
            const { session } = await readCredentials();
            const userData = session?.userId ? await openUserData(session.userId, refreshMe) : null;
            const me = (await userData?.readMembership()) ?? null;
            const status = me ? 'member' : session ? 'loading' : 'signedOut';
            useSessionStore.setState({ ...SIGNED_OUT_STATE, status, token: session?.token ?? null, me });
        } catch {
            useSessionStore.setState({ ...SIGNED_OUT_STATE, status: 'unavailable' });
        }
    });
    void synchroniseSession();
}
