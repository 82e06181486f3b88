import type { Database } from '../../../database/connection.ts';
import { createUserNotFoundError } from './queries.ts';

/** The columns that decide what may be written to a user's records. */
function selectUserState(database: Database, orgId: string, userId: string) {
    return database
        .selectFrom('users')
        .select(['removedAt', 'dataDeletedAt', 'lastAssessmentAt', 'reassessmentReason', 'reassessmentRequestedAt'])
        .where('orgId', '=', orgId)
        .where('id', '=', userId);
}

export function getUserState(database: Database, orgId: string, userId: string) {
    return selectUserState(database, orgId, userId).executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}

/** Serialises the writes to one user's records, data deletion included. It precedes the lock of any record. */
export function lockUser(transaction: Database, orgId: string, userId: string) {
    return selectUserState(transaction, orgId, userId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => createUserNotFoundError(userId));
}
