import type { Database } from '../../../database/connection.ts';
import type { Cutoff } from './cutoffs.ts';

/** Only a closed request has a `closedAt`. */
export function selectExpiredRequests(database: Database, { orgId, instant }: Cutoff) {
    return database.selectFrom('supportRequests').where('orgId', '=', orgId).where('closedAt', '<', instant);
}

export async function listExpiredRequestIds(database: Database, cutoff: Cutoff, limit: number): Promise<string[]> {
    const requests = await selectExpiredRequests(database, cutoff).select('id').limit(limit).execute();
    return requests.map(request => request.id);
}

/** Replies and administrator notes cascade. */
export async function deleteExpiredRequest(transaction: Database, cutoff: Cutoff, requestId: string): Promise<void> {
    await transaction
        .deleteFrom('supportRequests')
        .where('id', '=', requestId)
        .where('closedAt', '<', cutoff.instant)
        .execute();
}
