import { idSchema, type AdminNote, type Page, type supportQuerySchema, type SupportRequest } from '@nookwell/contract';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { selectRequestReaders } from './readers.ts';

type SupportQuery = z.output<typeof supportQuerySchema>;

/** The fields that a request's author sees. */
export const REQUEST_COLUMNS = [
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
    'supportRequests.closedAt',
] as const;

const queueKeySchema = z.tuple([z.int(), z.int(), idSchema]);

export function createRequestNotFoundError(requestId: string): ApiError {
    return new ApiError('not_found', `the caller can read no support request with id ${requestId}`);
}

export function selectOwnRequests(database: Database, userId: string) {
    return database.selectFrom('supportRequests').select(REQUEST_COLUMNS).where('userId', '=', userId);
}

/** Selects the requests of which the caller is a reader, those of removed users included. */
export function selectQueue(database: Database, { orgId, userId }: MemberCaller) {
    return selectRequestReaders(database).where('supportRequests.orgId', '=', orgId).where('users.id', '=', userId);
}

function selectQueueRows(database: Database, caller: MemberCaller) {
    return selectQueue(database, caller)
        .innerJoin('users as author', 'author.id', 'supportRequests.userId')
        .select([...REQUEST_COLUMNS, 'acknowledgedByName', 'isExcess', 'queueRank', 'queuePosition'])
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

export function listOwnRequests(
    database: Database,
    userId: string,
    { status, ...pageQuery }: SupportQuery
): Promise<Page<SupportRequest>> {
    let query = selectOwnRequests(database, userId);
    if (status) query = query.where('status', '=', status);
    return getPage(query, pageQuery, {
        columns: ['createdAt', 'id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.createdAt, row.id],
    });
}

/** Every `message` is null: the app polls this list, and only a read that is recorded returns a message. */
export async function listQueue(
    database: Database,
    caller: MemberCaller,
    { status, ...pageQuery }: SupportQuery
): Promise<Page<SupportRequest>> {
    let query = selectQueueRows(database, caller);
    if (status) query = query.where('status', '=', status);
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

export async function findRequestForAdministrator(
    database: Database,
    caller: MemberCaller,
    requestId: string
): Promise<SupportRequest | undefined> {
    const row = await selectQueueRows(database, caller).where('supportRequests.id', '=', requestId).executeTakeFirst();
    return row && { ...addPerson(row), adminNotes: await listAdminNotes(database, requestId) };
}
