import { millisecondsInHour } from 'date-fns/constants';
import type { InferResult } from 'kysely';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { hashSecret } from './secrets.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

/** Returns the function that resolves a token to its caller. It runs on every request, so its SQL is compiled once. */
export function createSessionLookup({ database, clock }: ServerDependencies) {
    const sessionQuery = database
        .selectFrom('sessions')
        .leftJoin('users', 'users.id', 'sessions.userId')
        .leftJoin('organisations', 'organisations.id', 'users.orgId')
        .select([
            'sessions.id as sessionId',
            'sessions.email',
            'sessions.userId',
            'sessions.lastUsedAt',
            'users.orgId',
            'users.role',
            'users.removedAt',
            'users.dataDeletedAt',
            'organisations.timezone',
            'organisations.assessmentValidityDays',
        ])
        .where('sessions.tokenHash', '=', hashSecret(''))
        .compile();

    return async function getCaller(token: string) {
        const { rows } = await database.executeQuery<InferResult<typeof sessionQuery>[number]>({
            ...sessionQuery,
            parameters: [hashSecret(token)],
        });
        const session = rows[0];
        if (!session) throw new ApiError('session_expired', 'the token is unknown or revoked');

        const { email, removedAt, lastUsedAt, ...caller } = session;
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
