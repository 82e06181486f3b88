import type { Logger } from 'pino';
import type { Database } from '../../../database/connection.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';
import { selectRequestReaders } from '../../wellbeing/support/readers.ts';
import { eraseRetainedRequests } from '../../wellbeing/support/retention.ts';
import type { Cutoff } from './cutoffs.ts';
import { selectLeavers } from './leavers.ts';

/** The unclosed requests of leavers that have no reader left. Nobody can close one, so nothing else deletes it. */
function selectUnreadableRequests(database: Database, cutoff: Cutoff) {
    const leaverIds = selectLeavers(database, cutoff).select('id');
    const readableIds = selectRequestReaders(database)
        .select('supportRequests.id')
        .where('supportRequests.userId', 'in', leaverIds);
    return database
        .selectFrom('supportRequests')
        .select('id')
        .where('userId', 'in', leaverIds)
        .where('status', '<>', 'closed')
        .where('id', 'not in', readableIds);
}

export async function listUnreadableRequestIds(database: Database, cutoff: Cutoff, limit: number): Promise<string[]> {
    const requests = await selectUnreadableRequests(database, cutoff).limit(limit).execute();
    return requests.map(request => request.id);
}

export async function deleteUnreadableRequest(
    transaction: Database,
    cutoff: Cutoff,
    requestId: string,
    { logger, now }: { logger: Logger; now: Date }
): Promise<void> {
    // A reader may have regained access since the batch was listed.
    if (!(await selectUnreadableRequests(transaction, cutoff).where('id', '=', requestId).executeTakeFirst())) return;

    const change = { orgId: cutoff.orgId, requestIds: [requestId], createdAt: now.toISOString() };
    await eraseRetainedRequests(transaction, change.requestIds);
    await recordReplayableChange(transaction, logger, { type: 'requests_deleted', ...change });
}
