import { apiRoutes, hasRole, type Me, type Organisation } from '@nookwell/contract';
import { replaceEqualDeep } from '@tanstack/react-query';

import { callApi } from '@shared/api/http-client';
import { queryClient } from '@shared/api/queries';
import { discardSentItems, flushOfflineQueue } from '@shared/lib/offline-queue/offline-queue';
import { findSupportedTimeZone } from '@shared/lib/time-zones';

import { updateCredentials } from './credential-storage';
import { runTransition, useSessionStore } from './session-store';
import { closeUserData, openUserData } from './user-data';

/** Every date calculation reads this time zone, and throws for one that the phone does not support. */
function resolveOrganisationTimeZone(organisation: Organisation): Organisation {
    const schedule = organisation.checkInSchedule;
    const timezone = findSupportedTimeZone(schedule.timezone) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return { ...organisation, checkInSchedule: { ...schedule, timezone } };
}

async function applyMe(token: string, { user, organisation }: Me, meUpdatedAt: number): Promise<void> {
    if (!user || !organisation) {
        useSessionStore.setState({ status: 'verified', me: null });
        return;
    }
    let { userData } = useSessionStore.getState();
    if (userData?.userId !== user.id) {
        closeUserData();
        await updateCredentials(() => ({ session: { token, userId: user.id } }));
        userData = await openUserData(user.id, refreshMe);
        void flushOfflineQueue();
    }

    const previousMe = useSessionStore.getState().me;
    const me = replaceEqualDeep(previousMe, { user, organisation: resolveOrganisationTimeZone(organisation) });
    const { timezone } = organisation.checkInSchedule;
    const unsupportedTimeZone = findSupportedTimeZone(timezone) ? null : timezone;
    useSessionStore.setState({ status: 'member', me, meUpdatedAt, unsupportedTimeZone });
    if (me === previousMe) return;
    await userData.saveMembership(me);

    if (!previousMe) return;
    if (hasRole(previousMe.user.role, 'admin') && !hasRole(user.role, 'admin')) {
        queryClient.removeQueries({ predicate: query => !query.meta?.isPersisted });
    }
    if (previousMe.user.adminScope !== user.adminScope) {
        void queryClient.resetQueries({ predicate: query => !query.meta?.isPersisted });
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
    const requestedAt = Date.now();
    const meRevision = performance.now();

    try {
        const me = await callApi(apiRoutes.getMe);
        await runTransition(async () => {
            const session = useSessionStore.getState();
            if (session.token !== token || session.meRevision > meRevision) return;
            useSessionStore.setState({ meRevision });
            await applyMe(token, me, requestedAt);
        });
    } catch {
        await runTransition(async () => {
            const session = useSessionStore.getState();
            const hasUsableState = session.status === 'member' || (session.status === 'verified' && !hasJustJoined);
            if (session.token === token && !hasUsableState) useSessionStore.setState({ status: 'unavailable' });
        });
    }
}
