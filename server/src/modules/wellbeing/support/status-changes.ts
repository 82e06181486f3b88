import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';
import { notifyAuthors } from '../alerts/notify-authors.ts';
import { eraseRetainedRequests } from './retention.ts';

/** Changes only an open request, so the first acknowledgement wins. */
export async function acknowledgeRequest(
    transaction: Database,
    { userId, displayName }: MemberCaller,
    requestId: string,
    acknowledgedAt: string
): Promise<void> {
    await transaction
        .updateTable('supportRequests')
        .set({ status: 'acknowledged', acknowledgedBy: userId, acknowledgedByName: displayName, acknowledgedAt })
        .where('id', '=', requestId)
        .where('status', '=', 'open')
        .execute();
}

/** Returns the update that closes requests as `caller`. Pass its rows to `completeClosure`. */
export function createClosureUpdate(transaction: Database, { userId, displayName }: MemberCaller, closedAt: string) {
    return transaction
        .updateTable('supportRequests')
        .set({ status: 'closed', closedAt, closedBy: userId, closedByName: displayName, authorRepliedAt: null })
        .set('updateCount', eb =>
            eb
                .case()
                .when('userId', '=', userId)
                .thenRef('updateCount')
                .else(eb('updateCount', '+', 1))
                .end()
        )
        .returning(['id', 'orgId', 'userId', 'isMailEnabled', 'isErasurePending']);
}

type ClosedRequests = Awaited<ReturnType<ReturnType<typeof createClosureUpdate>['execute']>>;

/** Notifies the authors, and deletes the requests that were retained until their closure. Call it last. */
export async function completeClosure(
    { clock, logger }: ServerDependencies,
    transaction: Database,
    { orgId, userId }: MemberCaller,
    closedRequests: ClosedRequests
): Promise<void> {
    await notifyAuthors(
        transaction,
        closedRequests.filter(request => request.userId !== userId && !request.isErasurePending)
    );

    const requestIds = closedRequests.filter(request => request.isErasurePending).map(request => request.id);
    if (requestIds.length === 0) return;
    await eraseRetainedRequests(transaction, requestIds);
    const createdAt = clock.now().toISOString();
    await recordReplayableChange(transaction, logger, { type: 'requests_deleted', orgId, requestIds, createdAt });
}
