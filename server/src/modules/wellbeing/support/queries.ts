import { idSchema, type AdminNote, type Page, type supportQuerySchema, type SupportRequest } from '@nookwell/contract';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { listReaders, selectRequestReaders } from './readers.ts';

type SupportQuery = z.output<typeof supportQuerySchema>;

/** The fields that the author and every row of the queue get. */
const REQUEST_COLUMNS = [
    'supportRequests.id',
    'supportRequests.orgId',
    'supportRequests.userId',
    'supportRequests.localId',
    'supportRequests.category',
    'supportRequests.urgency',
    'supportRequests.message',
    'supportRequests.status',
    'supportRequests.createdAt',
    'supportRequests.receivedAt',
    'supportRequests.acknowledgedBy',
    'supportRequests.acknowledgedAt',
    'supportRequests.acknowledgedByName',
    'supportRequests.closedAt',
    'supportRequests.closedBy',
    'supportRequests.closedByName',
    'supportRequests.readerIds',
] as const;

const CONTACT_COLUMNS = ['supportRequests.callbackPhone', 'supportRequests.countryCode', 'isMailEnabled'] as const;

export const AUTHOR_COLUMNS = [...REQUEST_COLUMNS, ...CONTACT_COLUMNS, 'updateCount', 'seenUpdateCount'] as const;

export const REPLY_COLUMNS = ['id', 'localId', 'isFromAuthor', 'senderId', 'senderName', 'text', 'createdAt'] as const;

const queueKeySchema = z.tuple([z.int(), z.int(), idSchema]);

export function createRequestNotFoundError(requestId: string): ApiError {
    return new ApiError('not_found', `the caller can read no support request with id ${requestId}`);
}

export function selectOwnRequests(database: Database, userId: string) {
    return database.selectFrom('supportRequests').select(AUTHOR_COLUMNS).where('userId', '=', userId);
}

/** Selects the requests of which the caller is a reader, those of removed users included. */
export function selectQueue(database: Database, { orgId, userId }: MemberCaller) {
    return selectRequestReaders(database).where('supportRequests.orgId', '=', orgId).where('users.id', '=', userId);
}

/** Returns undefined unless the caller is the request's author or a reader. */
export function lockRequest(transaction: Database, caller: MemberCaller, requestId: string) {
    const queueEntry = selectQueue(transaction, caller).where('supportRequests.id', '=', requestId);
    return transaction
        .selectFrom('supportRequests')
        .select(['id', 'orgId', 'userId', 'urgency', 'status', 'readerIds', 'isMailEnabled'])
        .where('id', '=', requestId)
        .where(eb => eb('userId', '=', caller.userId).or(eb.exists(queueEntry)))
        .forNoKeyUpdate()
        .executeTakeFirst();
}

function listReplies(database: Database, requestIds: string[]) {
    return database
        .selectFrom('supportReplies')
        .select(['requestId', ...REPLY_COLUMNS])
        .where('requestId', '=', eb => eb.fn.any(eb.val(requestIds)))
        .orderBy('sequenceNumber')
        .execute();
}

/** Adds `readers` and `replies` to each request. */
export async function addConversations<Row extends { id: string }>(database: Database, requests: Row[]) {
    if (requests.length === 0) return [];
    const requestIds = requests.map(request => request.id);
    const readers = await listReaders(database, requestIds);
    const replies = await listReplies(database, requestIds);
    return requests.map(request => ({
        ...request,
        readers: readers.filter(reader => reader.requestId === request.id),
        replies: replies.filter(reply => reply.requestId === request.id),
    }));
}

function selectQueueRows(database: Database, caller: MemberCaller) {
    return selectQueue(database, caller)
        .innerJoin('users as author', 'author.id', 'supportRequests.userId')
        .select([...REQUEST_COLUMNS, 'authorRepliedAt', 'isErasurePending', 'isExcess', 'queueRank', 'queuePosition'])
        .select(['author.displayName', 'author.email', 'author.removedAt'])
        .select(eb => [
            eb
                .and([
                    eb('status', '<>', 'closed'),
                    eb.exists(
                        eb
                            .selectFrom('undeliveredAlerts')
                            .select('requestId')
                            .whereRef('requestId', '=', 'supportRequests.id')
                    ),
                ])
                .$castTo<boolean>()
                .as('hasUndeliveredAlert'),
        ]);
}

function addPerson<Row extends { userId: string; displayName: string; email: string; removedAt: string | null }>(
    row: Row
) {
    const { userId, displayName, email, removedAt } = row;
    return { ...row, person: { id: userId, displayName, email, removedAt } };
}

export async function listOwnRequests(
    database: Database,
    userId: string,
    { status, filter, ...pageQuery }: SupportQuery
): Promise<Page<SupportRequest>> {
    let query = selectOwnRequests(database, userId);
    if (status) query = query.where('status', '=', status);
    if (filter) query = query.where('authorRepliedAt', 'is not', null);
    const page = await getPage(query, pageQuery, {
        columns: ['createdAt', 'id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.createdAt, row.id],
    });
    return { ...page, items: await addConversations(database, page.items) };
}

/** Every `message` is null: the app polls this list, and only a read that is recorded returns a message. */
export async function listQueue(
    database: Database,
    caller: MemberCaller,
    { status, filter, ...pageQuery }: SupportQuery
): Promise<Page<SupportRequest>> {
    let query = selectQueueRows(database, caller);
    if (status) query = query.where('status', '=', status);
    if (filter) query = query.where('authorRepliedAt', 'is not', null);
    const page = await getPage(query, pageQuery, {
        columns: ['queueRank', 'queuePosition', 'supportRequests.id'],
        direction: 'asc',
        keySchema: queueKeySchema,
        getKey: row => [row.queueRank, row.queuePosition, row.id],
    });
    return mapPage(page, row => ({ ...addPerson(row), message: null }));
}

function listAdminNotes(database: Database, requestId: string): Promise<AdminNote[]> {
    return database
        .selectFrom('adminNotes')
        .select(['authorName as by', 'text', 'createdAt as at'])
        .where('requestId', '=', requestId)
        .orderBy('id')
        .execute();
}

async function findRequestForAdministrator(
    database: Database,
    caller: MemberCaller,
    requestId: string
): Promise<SupportRequest | undefined> {
    const rows = await selectQueueRows(database, caller)
        .select(CONTACT_COLUMNS)
        .where('supportRequests.id', '=', requestId)
        .execute();
    const [row] = await addConversations(database, rows);
    return row && { ...addPerson(row), adminNotes: await listAdminNotes(database, requestId) };
}

/** The author gets the author's view, whatever their role. Throws unless the caller is the author or a reader. */
export async function getRequestView(
    database: Database,
    caller: MemberCaller,
    requestId: string
): Promise<SupportRequest> {
    const ownRows = await selectOwnRequests(database, caller.userId).where('id', '=', requestId).execute();
    const [ownRequest] = await addConversations(database, ownRows);
    const request = ownRequest ?? (await findRequestForAdministrator(database, caller, requestId));
    if (!request) throw createRequestNotFoundError(requestId);
    return request;
}
