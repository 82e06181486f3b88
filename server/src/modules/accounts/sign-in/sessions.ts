import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';
import { generateSessionToken, hashSecret } from './secrets.ts';

export const SESSION_IDLE_TIMEOUT_MS = 90 * millisecondsInDay;

/** Returns the token; only its hash is stored. */
export async function createSession(
    database: Database,
    { email, userId, createdAt }: { email: string; userId: string | null; createdAt: string }
): Promise<string> {
    const token = generateSessionToken();
    await database
        .insertInto('sessions')
        .values({ tokenHash: hashSecret(token), email, userId, createdAt, lastUsedAt: createdAt })
        .execute();
    return token;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
    await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export function signOut({ database, clock, logger }: ServerDependencies, sessionId: string): Promise<void> {
    const createdAt = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        await deleteSession(transaction, sessionId);
        await recordReplayableChange(transaction, logger, { type: 'signed_out', sessionId, createdAt });
    });
}

/** Makes the next request of each device fail with `user_removed`, on which the app erases its local data. */
export async function endSessions(
    transaction: Database,
    userIds: string[],
    { isOrganisationDeleted = false } = {}
): Promise<void> {
    await transaction
        .updateTable('sessions')
        .set({ email: null, userId: null, pushToken: null, isOrganisationDeleted })
        .where('userId', 'in', userIds)
        .execute();
}

/** A device has one token, so any other session that holds it has lost the device without signing out. */
export async function setPushToken(database: Database, sessionId: string, pushToken: string | null): Promise<void> {
    await database
        .updateTable('sessions')
        .set(builder => ({ pushToken: builder.case().when('id', '=', sessionId).then(pushToken).end() }))
        .where(builder => builder.or([builder('id', '=', sessionId), builder('pushToken', '=', pushToken)]))
        .where('email', 'is not', null)
        .execute();
}
