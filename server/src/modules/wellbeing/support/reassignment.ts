import { isDeepStrictEqual } from 'node:util';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { notifyAdmins } from '../alerts/notify-admins.ts';
import { notifyAuthors } from '../alerts/notify-authors.ts';
import { getFirstReminderAt } from '../alerts/reminders.ts';
import { isExcessRequest } from './excess-requests.ts';
import { createRequestNotFoundError, lockRequest } from './queries.ts';
import { filterReaderIds, hasReader, selectRequestReaders } from './readers.ts';

/**
 * Gives a request that has no reader left to the author's new choice. It is received anew and open, since whoever
 * acknowledged it can no longer act on it. A repeat changes nothing.
 */
export function reassignRequest(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    requestId: string,
    chosenIds: string[]
): Promise<void> {
    return dependencies.database.transaction().execute(async transaction => {
        await lockUser(transaction, caller.orgId, caller.userId);
        const request = await lockRequest(transaction, caller, requestId);
        if (request?.userId !== caller.userId) throw createRequestNotFoundError(requestId);

        const readerIds = await filterReaderIds(transaction, caller, chosenIds);
        if (isDeepStrictEqual(readerIds, request.readerIds)) return;
        if (request.status === 'closed') throw new ApiError('request_closed', 'a closed request keeps its readers');
        if (await hasReader(transaction, requestId)) throw new ApiError('edit_conflict', 'the request has a reader');

        const now = dependencies.clock.now();
        await transaction
            .updateTable('supportRequests')
            .set({
                readerIds,
                receivedAt: now.toISOString(),
                isReaderLossReported: readerIds.length === 0,
                status: 'open',
                acknowledgedBy: null,
                acknowledgedByName: null,
                acknowledgedAt: null,
                isExcess: await isExcessRequest(transaction, { ...request, readerIds }, now),
                nextReminderAt: request.urgency === 'urgent' ? getFirstReminderAt(now) : null,
            })
            .where('id', '=', requestId)
            .execute();
        await transaction.deleteFrom('undeliveredAlerts').where('requestId', '=', requestId).execute();
        await notifyAdmins(dependencies, transaction, requestId, request.urgency);
    });
}

/**
 * Notifies the author once when a request has lost its last chosen reader. It is a job, so that a removal, demotion
 * or change of scope does the same work whether or not it affects a request.
 */
export function reportReaderLosses({ database }: ServerDependencies): Promise<void> {
    return database.transaction().execute(async transaction => {
        const readers = selectRequestReaders(transaction).select('users.id');
        const changedIds = transaction
            .selectFrom('supportRequests as request')
            .select('request.id')
            .where('request.readerIds', 'is not', null)
            .where('request.status', '<>', 'closed')
            .where(eb =>
                eb(
                    'request.isReaderLossReported',
                    '=',
                    eb.exists(readers.where('supportRequests.id', '=', eb.ref('request.id'))).$castTo<boolean>()
                )
            )
            .forNoKeyUpdate()
            .skipLocked();
        const requests = await transaction
            .updateTable('supportRequests')
            .set(eb => ({ isReaderLossReported: eb.not('isReaderLossReported') }))
            .where('id', 'in', changedIds)
            .returning(['orgId', 'userId', 'isMailEnabled', 'isReaderLossReported'])
            .execute();
        await notifyAuthors(
            transaction,
            requests.filter(request => request.isReaderLossReported)
        );
    });
}
