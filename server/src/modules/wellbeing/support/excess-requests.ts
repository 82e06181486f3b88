import type { ExcessRequests, Urgency } from '@nookwell/contract';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { createRequestNotFoundError, selectQueue } from './queries.ts';
import { completeClosure, createClosureUpdate } from './status-changes.ts';

const SEPARATE_REQUESTS_PER_HOUR = 5;
const SEPARATE_RESTRICTED_REQUESTS_PER_HOUR = 20;

/**
 * Whether a new request follows five of its author's within an hour. Only those count that all of its readers were
 * sent, so that the flag reveals no other. Varying the readers evades that count, so a request with chosen readers is
 * also excess after 20 of any. Only urgent requests count towards an urgent one, so that an escalation keeps its
 * priority. `transaction` must hold the author's lock.
 */
export async function isExcessRequest(
    transaction: Database,
    { userId, urgency, readerIds }: { userId: string; urgency: Urgency; readerIds: string[] | null },
    now: Date
): Promise<boolean> {
    const recentRequests = transaction
        .selectFrom('supportRequests')
        .select('id')
        .where('userId', '=', userId)
        .where('receivedAt', '>', subHours(now, 1).toISOString())
        .$if(urgency === 'urgent', query => query.where('urgency', '=', 'urgent'));
    const hasRowCount = async (query: typeof recentRequests, rowCount: number) =>
        (await query.limit(rowCount).execute()).length === rowCount;

    if (!readerIds) return hasRowCount(recentRequests.where('readerIds', 'is', null), SEPARATE_REQUESTS_PER_HOUR);
    const sharedRequests = recentRequests.where(eb =>
        eb('readerIds', 'is', null).or('readerIds', '@>', eb.val(readerIds))
    );
    return (
        (await hasRowCount(sharedRequests, SEPARATE_REQUESTS_PER_HOUR)) ||
        hasRowCount(recentRequests, SEPARATE_RESTRICTED_REQUESTS_PER_HOUR)
    );
}

function selectOpenExcessRequests(database: Database, caller: MemberCaller, authorId: string) {
    return selectQueue(database, caller)
        .where('supportRequests.userId', '=', authorId)
        .where('supportRequests.isExcess', '=', true)
        .where('supportRequests.status', '=', 'open');
}

/** Returns undefined when the caller's queue holds no open excess request of `authorId`. */
export function findExcessRequests(
    database: Database,
    caller: MemberCaller,
    authorId: string
): Promise<ExcessRequests | undefined> {
    return selectOpenExcessRequests(database, caller, authorId)
        .select(eb => ['supportRequests.id as lastRequestId', eb.fn.countAll<number>().over().as('count')])
        .orderBy('supportRequests.sequenceNumber', 'desc')
        .limit(1)
        .executeTakeFirst();
}

/** Closes one author's open excess requests up to `lastRequestId`. The caller has not seen a later one, so it stays open. */
export function closeExcessRequests(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    lastRequestId: string
): Promise<void> {
    return dependencies.database.transaction().execute(async transaction => {
        const lastRequest = await selectQueue(transaction, caller)
            .select(['supportRequests.userId', 'supportRequests.sequenceNumber'])
            .where('supportRequests.id', '=', lastRequestId)
            .executeTakeFirstOrThrow(() => createRequestNotFoundError(lastRequestId));
        await lockUser(transaction, caller.orgId, lastRequest.userId);

        const requestIds = selectOpenExcessRequests(transaction, caller, lastRequest.userId)
            .select('supportRequests.id')
            .where('supportRequests.sequenceNumber', '<=', lastRequest.sequenceNumber);
        const closedRequests = await createClosureUpdate(transaction, caller, dependencies.clock.now().toISOString())
            .where('id', 'in', requestIds)
            // After waiting for a row's lock, PostgreSQL rechecks this condition but not those of the subquery.
            .where('status', '=', 'open')
            .execute();
        await completeClosure(dependencies, transaction, caller, closedRequests);
    });
}
