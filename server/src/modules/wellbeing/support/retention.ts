import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { alertMail } from '../alerts/delivery.ts';
import { selectQueue } from './queries.ts';

// The subject of a complaint must not be able to destroy it by removing its author and deleting their data.

/** Locks and returns the unclosed requests of `authorId` that the caller cannot read, and so does not delete. */
export async function listRetainedRequestIds(
    transaction: Database,
    caller: MemberCaller,
    authorId: string
): Promise<string[]> {
    const readableIds = selectQueue(transaction, caller)
        .select('supportRequests.id')
        .where('supportRequests.userId', '=', authorId);
    const requests = await transaction
        .selectFrom('supportRequests')
        .select('id')
        .where('userId', '=', authorId)
        .where('status', '<>', 'closed')
        .where('id', 'not in', readableIds)
        .forNoKeyUpdate()
        .execute();
    return requests.map(request => request.id);
}

/** Exempts the requests and their pending alert mails from the deletion of the data of `authorIds`. */
export async function retainRequests(transaction: Database, authorIds: string[], requestIds: string[]): Promise<void> {
    if (requestIds.length === 0) return;
    await transaction
        .updateTable('supportRequests')
        .set({ isErasurePending: true })
        .where('id', 'in', requestIds)
        .execute();
    // The alert of a deleted request is discarded when its turn comes.
    await transaction
        .updateTable('outboxMails')
        .set({ userId: null })
        .where('userId', 'in', authorIds)
        .where('type', '=', alertMail.name)
        .execute();
}

/** Also deletes the access events that the readers have added since the deletion of the author's data. */
export async function eraseRetainedRequests(transaction: Database, requestIds: string[]): Promise<void> {
    const authorIds = transaction.selectFrom('supportRequests').select('userId').where('id', 'in', requestIds);
    await transaction
        .deleteFrom('accessEvents')
        .where('subjectId', 'in', authorIds)
        .where('recordType', '=', 'support_request')
        .execute();
    await transaction.deleteFrom('supportRequests').where('id', 'in', requestIds).execute();
}
