import DataLoader from 'dataloader';
import { millisecondsInHour } from 'date-fns/constants';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import { createOrganisationDeletedError } from '../organisations/is-deleted.ts';
import { hashSecret } from './secrets.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

const MAX_BATCH_SIZE = 100;

/** Returns one entry per hash, in the same order. */
async function findSessions(database: Database, tokenHashes: readonly Buffer[]) {
    const sessions = await database
        .selectFrom('sessions')
        .leftJoin('users', 'users.id', 'sessions.userId')
        .leftJoin('organisations', 'organisations.id', 'users.orgId')
        .select([
            'sessions.tokenHash',
            'sessions.id as sessionId',
            'sessions.email',
            'sessions.userId',
            'sessions.lastUsedAt',
            'sessions.isOrganisationDeleted',
            'users.orgId',
            'users.displayName',
            'users.role',
            'users.adminScope',
            'users.removedAt',
            'users.dataDeletedAt',
            'organisations.deletedAt as organisationDeletedAt',
            'organisations.timezone',
            'organisations.scheduleIsLocalTime as isLocalTime',
            'organisations.assessmentValidityDays',
        ])
        .where('sessions.tokenHash', 'in', tokenHashes)
        .execute();
    return tokenHashes.map(tokenHash => sessions.find(session => session.tokenHash.equals(tokenHash)));
}

/**
 * Returns the function that resolves a token to its caller. Requests that arrive in one turn of the event loop share
 * one query. Nothing is cached, so a sign-out, a removal or a role change applies to the next request.
 */
export function createSessionLookup({ database, clock }: ServerDependencies) {
    const sessionLoader = new DataLoader((tokenHashes: readonly Buffer[]) => findSessions(database, tokenHashes), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
    });

    return async function getCaller(token: string) {
        const session = await sessionLoader.load(hashSecret(token));
        if (!session) throw new ApiError('session_expired', 'the token is unknown or revoked');

        const { email, removedAt, lastUsedAt, isOrganisationDeleted, organisationDeletedAt, ...caller } = session;
        // The deletion job sets the session's flag before it deletes the user and the organisation.
        if (organisationDeletedAt !== null || isOrganisationDeleted) throw createOrganisationDeletedError();
        if (email === null || removedAt !== null) throw new ApiError('user_removed', 'the user has been removed');

        const now = clock.now();
        const idleMs = now.getTime() - Date.parse(lastUsedAt);
        if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw new ApiError('session_expired', 'the session has expired');
        if (idleMs > millisecondsInHour) {
            await database
                .updateTable('sessions')
                .set({ lastUsedAt: now.toISOString() })
                .where('id', '=', caller.sessionId)
                .execute();
        }
        return { ...caller, email };
    };
}
