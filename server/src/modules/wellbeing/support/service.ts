import {
    COUNT_LIMITS,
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
import { getFirstReminderAt } from '../alerts/reminders.ts';
import { findExcessRequests, isExcessRequest } from './excess-requests.ts';
import {
    createRequestNotFoundError,
    findRequestForAdministrator,
    REQUEST_COLUMNS,
    selectOwnRequests,
    selectQueue,
} from './queries.ts';
import { selectReaders } from './readers.ts';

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
        const isExcess = await isExcessRequest(transaction, { userId, urgency: input.urgency }, now);
        const request = await transaction
            .insertInto('supportRequests')
            .values({ ...input, orgId, userId, createdAt, receivedAt: now.toISOString(), nextReminderAt, isExcess })
            .onConflict(conflict => conflict.columns(['userId', 'localId']).doNothing())
            .returning(REQUEST_COLUMNS)
            .executeTakeFirst();
        if (!request) {
            const existingQuery = selectOwnRequests(transaction, userId).where('localId', '=', input.localId);
            return { request: await existingQuery.executeTakeFirstOrThrow(), isRepeat: true };
        }

        await notifyAdmins(dependencies, transaction, request.id, request.urgency);
        return { request, isRepeat: false };
    });
}

/** The author gets the author's view, whatever their role. An administrator's read is recorded. */
export async function getSupportRequest(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    requestId: string
): Promise<SupportRequest> {
    const ownRequest = await selectOwnRequests(database, caller.userId).where('id', '=', requestId).executeTakeFirst();
    if (ownRequest) return ownRequest;

    const request = await findRequestForAdministrator(database, caller, requestId);
    if (!request) throw createRequestNotFoundError(requestId);
    await recordView({ database, clock }, caller, 'support_request', [request.userId]);
    return { ...request, excessRequests: await findExcessRequests(database, caller, request.userId) };
}

async function assertAuthorMayUpdate(transaction: Database, requestId: string, update: SupportUpdate): Promise<void> {
    const reader = await selectReaders(transaction, requestId).select('users.id').limit(1).executeTakeFirst();
    if (reader || update.status !== 'closed' || update.adminNote !== undefined) {
        throw new ApiError('own_record', 'only a sole administrator may update their own request, and only to closed');
    }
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
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    requestId: string,
    update: SupportUpdate
): Promise<void> {
    const { userId, displayName } = caller;
    const now = clock.now().toISOString();
    return database.transaction().execute(async transaction => {
        const queueEntry = selectQueue(transaction, caller).where('supportRequests.id', '=', requestId);
        const request = await transaction
            .selectFrom('supportRequests')
            .select(['userId', 'status'])
            .where('id', '=', requestId)
            .where(eb => eb('userId', '=', userId).or(eb.exists(queueEntry)))
            .forNoKeyUpdate()
            .executeTakeFirst();
        if (!request) throw createRequestNotFoundError(requestId);
        if (request.userId === userId) await assertAuthorMayUpdate(transaction, requestId, update);

        if (update.status && update.status !== request.status) {
            if (request.status === 'closed') throw new ApiError('request_closed', 'a closed request does not reopen');
            const fields =
                update.status === 'closed'
                    ? { closedAt: now }
                    : { acknowledgedBy: userId, acknowledgedByName: displayName, acknowledgedAt: now };
            await transaction
                .updateTable('supportRequests')
                .set({ status: update.status, ...fields })
                .where('id', '=', requestId)
                .execute();
        }
        if (update.adminNote !== undefined) {
            const { localId, adminNote: text } = update;
            await addAdminNote(transaction, {
                requestId,
                authorId: userId,
                authorName: displayName,
                localId,
                text,
                createdAt: now,
            });
        }
    });
}
