import {
    COUNT_LIMITS,
    hasScope,
    type SupportRequest,
    type supportRequestInputSchema,
    type supportUpdateSchema,
} from '@nookwell/contract';
import type * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { resolveInputTime } from '../../accounts/members/queued-input.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { notifyAdmins } from '../alerts/notify-admins.ts';
import { notifyAuthors } from '../alerts/notify-authors.ts';
import { getFirstReminderAt } from '../alerts/reminders.ts';
import { findExcessRequests, isExcessRequest } from './excess-requests.ts';
import {
    addConversations,
    AUTHOR_COLUMNS,
    createRequestNotFoundError,
    getRequestView,
    lockRequest,
    selectOwnRequests,
} from './queries.ts';
import { filterReaderIds, hasReader } from './readers.ts';
import { hasUnseenReply } from './replies.ts';
import { acknowledgeRequest, completeClosure, createClosureUpdate } from './status-changes.ts';

type SupportUpdate = z.output<typeof supportUpdateSchema>;

/** Stores the request and its alerts in one transaction. A repeated `localId` returns the stored request. */
export function createSupportRequest(
    dependencies: ServerDependencies,
    { orgId, userId }: MemberCaller,
    input: z.output<typeof supportRequestInputSchema>
): Promise<{ request: SupportRequest; isRepeat: boolean }> {
    return dependencies.supportDatabase.transaction().execute(async transaction => {
        const user = await lockUser(transaction, orgId, userId);
        const now = dependencies.clock.now();
        const createdAt = resolveInputTime(input.createdAt, user, now);
        const nextReminderAt = input.urgency === 'urgent' ? getFirstReminderAt(now) : null;
        const readerIds = input.readerIds
            ? await filterReaderIds(transaction, { orgId, userId }, input.readerIds)
            : null;
        const isExcess = await isExcessRequest(transaction, { userId, urgency: input.urgency, readerIds }, now);
        const receivedAt = now.toISOString();
        const newRow = await transaction
            .insertInto('supportRequests')
            .values({ ...input, orgId, userId, readerIds, createdAt, receivedAt, nextReminderAt, isExcess })
            .onConflict(conflict => conflict.columns(['userId', 'localId']).doNothing())
            .returning(AUTHOR_COLUMNS)
            .executeTakeFirst();
        if (newRow) await notifyAdmins(dependencies, transaction, newRow.id, newRow.urgency);

        const storedQuery = selectOwnRequests(transaction, userId).where('localId', '=', input.localId);
        const [request] = await addConversations(transaction, [
            newRow ?? (await storedQuery.executeTakeFirstOrThrow()),
        ]);
        return { request: request!, isRepeat: !newRow };
    });
}

/** A reader's read is recorded. */
export async function getSupportRequest(
    { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
    caller: MemberCaller,
    requestId: string
): Promise<SupportRequest> {
    const request = await getRequestView(database, caller, requestId);
    if (request.userId === caller.userId) return request;

    await recordView({ database, clock }, caller, 'support_request', [request.userId]);
    return { ...request, excessRequests: await findExcessRequests(database, caller, request.userId) };
}

/** A reader may make any update. The author may only close a request that has no reader. */
async function lockRequestForUpdate(
    transaction: Database,
    caller: MemberCaller,
    requestId: string,
    update: SupportUpdate
) {
    const request = await lockRequest(transaction, caller, requestId);
    if (request && request.userId !== caller.userId) return request;
    const isClosure = update.status === 'closed' && update.adminNote === undefined;
    if (request && isClosure && !(await hasReader(transaction, requestId))) return request;

    if (!hasScope(caller, 'wellbeing'))
        throw new ApiError('forbidden', 'the update requires role admin with scope wellbeing');
    if (!request) throw createRequestNotFoundError(requestId);
    throw new ApiError('own_record', 'the author may update a request only to closed, and only while it has no reader');
}

async function addAdminNote(
    transaction: Database,
    note: {
        requestId: string;
        authorId: string;
        authorName: string;
        localId: string | undefined;
        text: string;
        createdAt: string;
    }
): Promise<void> {
    const storedNotes = await transaction
        .selectFrom('adminNotes')
        .select(['localId', 'text'])
        .where('requestId', '=', note.requestId)
        .execute();
    if (storedNotes.some(({ localId, text }) => localId === note.localId && text === note.text)) return;
    if (storedNotes.length >= COUNT_LIMITS.notesPerSupportRequest) {
        throw new ApiError('limit_reached', `a request has at most ${COUNT_LIMITS.notesPerSupportRequest} notes`);
    }
    await transaction.insertInto('adminNotes').values(note).execute();
}

/** The first acknowledgement and the first closure win; a repeat changes nothing. A closed request still takes notes. */
export function updateSupportRequest(
    dependencies: ServerDependencies,
    caller: MemberCaller,
    requestId: string,
    { status, adminNote, localId, seenReplyCount }: SupportUpdate
): Promise<SupportRequest> {
    const { database, clock } = dependencies;
    const now = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        const request = await lockRequestForUpdate(transaction, caller, requestId, { status, adminNote });
        const newStatus = status === request.status ? undefined : status;
        if (newStatus && request.status === 'closed')
            throw new ApiError('request_closed', 'a closed request does not reopen');
        if (newStatus === 'closed' && (await hasUnseenReply(transaction, requestId, seenReplyCount))) {
            throw new ApiError('edit_conflict', `the author has more replies than seenReplyCount ${seenReplyCount}`);
        }

        if (adminNote !== undefined) {
            const author = { authorId: caller.userId, authorName: caller.displayName };
            await addAdminNote(transaction, { requestId, ...author, localId, text: adminNote, createdAt: now });
        }
        if (newStatus === 'acknowledged') {
            await acknowledgeRequest(transaction, caller, requestId, now);
            await notifyAuthors(transaction, [request]);
        }
        const closedRequests =
            newStatus === 'closed'
                ? await createClosureUpdate(transaction, caller, now).where('id', '=', requestId).execute()
                : [];

        // `completeClosure` may delete the request, so it is read first.
        const updatedRequest = await getSupportRequest({ database: transaction, clock }, caller, requestId);
        await completeClosure(dependencies, transaction, caller, closedRequests);
        return updatedRequest;
    });
}
