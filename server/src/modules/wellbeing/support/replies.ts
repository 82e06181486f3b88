import { COUNT_LIMITS, type SupportReply, type supportReplyInputSchema } from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { notifyAuthors } from '../alerts/notify-authors.ts';
import { notifyReadersOfReply } from '../alerts/notify-readers-of-reply.ts';
import { createRequestNotFoundError, lockRequest, REPLY_COLUMNS } from './queries.ts';
import { acknowledgeRequest } from './status-changes.ts';

async function assertBelowReplyLimit(transaction: Database, requestId: string): Promise<void> {
    const { replyCount } = await transaction
        .selectFrom('supportReplies')
        .select(eb => eb.fn.countAll<number>().as('replyCount'))
        .where('requestId', '=', requestId)
        .executeTakeFirstOrThrow();
    if (replyCount >= COUNT_LIMITS.repliesPerSupportRequest) {
        throw new ApiError('limit_reached', `a request has at most ${COUNT_LIMITS.repliesPerSupportRequest} replies`);
    }
}

/** Whether the author has written more than `seenReplyCount` replies. Requires the request's lock. */
export async function hasUnseenReply(
    transaction: Database,
    requestId: string,
    seenReplyCount: number | undefined
): Promise<boolean> {
    if (seenReplyCount === undefined) return false;
    const unseenReply = await transaction
        .selectFrom('supportReplies')
        .select('id')
        .where(eb => eb.and({ requestId, isFromAuthor: true }))
        .offset(seenReplyCount)
        .limit(1)
        .executeTakeFirst();
    return unseenReply !== undefined;
}

/**
 * A repeated `localId` returns the stored reply, even after the request was closed. A reader's reply acknowledges an
 * open request.
 */
export function createReply(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    requestId: string,
    { localId, text, seenReplyCount }: z.output<typeof supportReplyInputSchema>
): Promise<{ supportReply: SupportReply; isRepeat: boolean }> {
    return dependencies.database.transaction().execute(async transaction => {
        const request = await lockRequest(transaction, caller, requestId);
        if (!request) throw createRequestNotFoundError(requestId);

        const key = { requestId, senderId: caller.userId, localId };
        const storedReply = await transaction
            .selectFrom('supportReplies')
            .select(REPLY_COLUMNS)
            .where(eb => eb.and(key))
            .executeTakeFirst();
        if (storedReply) return { supportReply: storedReply, isRepeat: true };
        if (request.status === 'closed') throw new ApiError('request_closed', 'a closed request takes no reply');
        await assertBelowReplyLimit(transaction, requestId);

        const now = dependencies.clock.now();
        const createdAt = now.toISOString();
        const isFromAuthor = request.userId === caller.userId;
        const supportReply = await transaction
            .insertInto('supportReplies')
            .values({ ...key, senderName: caller.displayName, isFromAuthor, text, createdAt })
            .returning(REPLY_COLUMNS)
            .executeTakeFirstOrThrow();

        const requestUpdate = transaction.updateTable('supportRequests').where('id', '=', requestId);
        if (isFromAuthor) {
            await notifyReadersOfReply(dependencies, transaction, request, now);
            await requestUpdate.set({ authorRepliedAt: createdAt }).execute();
        } else {
            await acknowledgeRequest(transaction, caller, requestId, createdAt);
            const isAnswered = !(await hasUnseenReply(transaction, requestId, seenReplyCount));
            await requestUpdate
                .set(eb => ({ updateCount: eb('updateCount', '+', 1), ...(isAnswered && { authorRepliedAt: null }) }))
                .execute();
            await notifyAuthors(transaction, [request]);
        }
        return { supportReply, isRepeat: false };
    });
}

/** An update after the `updateCount` that the author's phone showed stays unseen. */
export async function markUpdatesSeen(
    database: Database,
    { userId }: MemberCaller,
    requestId: string,
    updateCount: number
): Promise<void> {
    await database
        .updateTable('supportRequests')
        .set(({ fn, val }) => ({
            seenUpdateCount: fn<number>('greatest', [
                'seenUpdateCount',
                fn('least', ['updateCount', val(updateCount)]),
            ]),
        }))
        .where('id', '=', requestId)
        .where('userId', '=', userId)
        .returning('id')
        .executeTakeFirstOrThrow(() => createRequestNotFoundError(requestId));
}
