import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../http/errors.ts';
import { capCreatedAt } from '../../http/queued-item.ts';

function selectMember(database: Database, orgId: string, userId: string) {
    return database
        .selectFrom('users')
        .select(['removedAt', 'dataDeletedAt', 'lastAssessmentAt', 'reassessmentReason', 'reassessmentRequestedAt'])
        .where('orgId', '=', orgId)
        .where('id', '=', userId);
}

function createNotFoundError(userId: string): ApiError {
    return new ApiError('not_found', `user ${userId} does not exist`);
}

export function getMember(database: Database, orgId: string, userId: string) {
    return selectMember(database, orgId, userId).executeTakeFirstOrThrow(() => createNotFoundError(userId));
}

/** Serialises the writes to one user's records, data deletion included. It must be the transaction's first lock. */
export function lockUser(transaction: Database, orgId: string, userId: string) {
    return selectMember(transaction, orgId, userId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => createNotFoundError(userId));
}

/** Returns a queued input's `createdAt` capped at `now`, and refuses one that predates the user's data deletion. */
export function resolveInputTime(
    createdAt: string | undefined,
    { dataDeletedAt }: { dataDeletedAt: string | null },
    now: Date
): string {
    if (createdAt && dataDeletedAt && Date.parse(createdAt) < Date.parse(dataDeletedAt)) {
        throw new ApiError('data_deleted', `createdAt ${createdAt} is before dataDeletedAt ${dataDeletedAt}`);
    }
    return capCreatedAt(createdAt, now);
}

export async function listAdministratorIds(database: Database, orgId: string): Promise<string[]> {
    const rows = await database
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', orgId)
        .where('role', '<>', 'employee')
        .where('removedAt', 'is', null)
        .execute();
    return rows.map(row => row.id);
}
