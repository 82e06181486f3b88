import {
    idSchema,
    timestampInputSchema,
    type AdminNote,
    type Page,
    type supportQuerySchema,
    type SupportRequest,
    type SupportStatus,
} from '@nookwell/contract';
import * as z from 'zod';
import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';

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

/** The values of the generated column `queueRank`, urgent first. */
export const QUEUE_RANKS = {
    open: [0, 1],
    acknowledged: [2, 3],
    closed: [4, 4],
} as const satisfies Record<SupportStatus, [number, number]>;

const historyCursorSchema = z.tuple([timestampInputSchema, idSchema]);
const queueCursorSchema = z.tuple([z.int(), z.int(), idSchema]);

export function selectOwnRequests(database: Database, userId: string) {
    return database.selectFrom('supportRequests').select(REQUEST_COLUMNS).where('userId', '=', userId);
}

/** Selects what an administrator sees of other people's requests, those of removed users included. */
function selectQueue(database: Database, { orgId, userId }: MemberCaller) {
    return database
        .selectFrom('supportRequests')
        .innerJoin('users as author', 'author.id', 'supportRequests.userId')
        .select([...REQUEST_COLUMNS, 'queueRank', 'queuePosition', 'author.displayName', 'author.email'])
        .select(eb => [
            eb
                .selectFrom('users')
                .select('users.displayName')
                .whereRef('users.id', '=', 'acknowledgedBy')
                .as('acknowledgedByName'),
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
        ])
        .where('supportRequests.orgId', '=', orgId)
        .where('supportRequests.userId', '<>', userId);
}

function addPerson<Row extends { userId: string; displayName: string; email: string }>(row: Row) {
    return { ...row, person: { id: row.userId, displayName: row.displayName, email: row.email } };
}

export async function listOwnRequests(
    database: Database,
    userId: string,
    { status, cursor, limit }: SupportQuery
): Promise<Page<SupportRequest>> {
    const lastKey = decodeCursor(cursor, historyCursorSchema);
    let query = selectOwnRequests(database, userId);
    if (status) query = query.where('status', '=', status);
    if (lastKey) query = query.where(eb => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...lastKey)));
    const rows = await query
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, row => [row.createdAt, row.id]);
}

/** Every `message` is null: the app polls this list, and only a read that is recorded returns a message. */
export async function listQueue(
    database: Database,
    caller: MemberCaller,
    { status, cursor, limit }: SupportQuery
): Promise<Page<SupportRequest>> {
    const lastKey = decodeCursor(cursor, queueCursorSchema);
    let query = selectQueue(database, caller);
    if (status) {
        const [firstRank, lastRank] = QUEUE_RANKS[status];
        query = query.where(eb => eb.between('queueRank', firstRank, lastRank));
    }
    if (lastKey) {
        query = query.where(eb =>
            eb(eb.refTuple('queueRank', 'queuePosition', 'supportRequests.id'), '>', eb.tuple(...lastKey))
        );
    }
    const rows = await query
        .orderBy('queueRank')
        .orderBy('queuePosition')
        .orderBy('supportRequests.id')
        .limit(limit + 1)
        .execute();
    const requests = rows.map(row => ({ ...addPerson(row), message: null }));
    return createPage(requests, limit, row => [row.queueRank, row.queuePosition, row.id]);
}

function listAdminNotes(database: Database, requestId: string): Promise<AdminNote[]> {
    return database
        .selectFrom('adminNotes')
        .leftJoin('users', 'users.id', 'authorId')
        .select(['users.displayName as by', 'text', 'adminNotes.createdAt as at'])
        .where('requestId', '=', requestId)
        .orderBy('adminNotes.id')
        .execute();
}

export async function findQueuedRequest(
    database: Database,
    caller: MemberCaller,
    requestId: string
): Promise<SupportRequest | undefined> {
    const row = await selectQueue(database, caller).where('supportRequests.id', '=', requestId).executeTakeFirst();
    return row && { ...addPerson(row), adminNotes: await listAdminNotes(database, requestId) };
}
