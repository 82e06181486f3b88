import {
    getCalendarDate,
    idSchema,
    isCheckInFlagged,
    timestampInputSchema,
    type CheckIn,
    type checkInInputSchema,
    type Page,
    type pageQuerySchema,
} from '@nookwell/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { capCreatedAt, selectAuthor } from '../../http/queued-item.ts';

export const CHECK_IN_COLUMNS = [
    'checkIns.id',
    'checkIns.orgId',
    'checkIns.userId',
    'checkIns.localId',
    'checkIns.mood',
    'checkIns.workingSafely',
    'checkIns.note',
    'checkIns.source',
    'checkIns.createdAt',
    'checkIns.receivedAt',
] as const;

const historyCursorSchema = z.tuple([timestampInputSchema, idSchema]);

/** Returns undefined when `localId` exists or the caller's data was deleted after `createdAt`. */
export function insertCheckIn(
    database: Database,
    caller: MemberCaller,
    input: z.output<typeof checkInInputSchema>,
    receivedAt: Date
): Promise<CheckIn | undefined> {
    const createdAt = capCreatedAt(input.createdAt, receivedAt);
    const values = {
        ...input,
        createdAt,
        receivedAt: receivedAt.toISOString(),
        calendarDate: getCalendarDate(createdAt, caller.timezone),
        isFlagged: isCheckInFlagged(input),
    };
    return database
        .insertInto('checkIns')
        .columns(['orgId', 'userId', ...(Object.keys(values) as (keyof typeof values)[])])
        .expression(
            selectAuthor(caller.userId, createdAt).select([
                'orgId',
                'id',
                ...Object.entries(values).map(([column, value]) => sql.val(value).as(column)),
            ])
        )
        .onConflict(conflict => conflict.columns(['userId', 'localId']).doNothing())
        .returning(CHECK_IN_COLUMNS)
        .executeTakeFirst();
}

export function findCheckIn(database: Database, userId: string, localId: string): Promise<CheckIn | undefined> {
    return database
        .selectFrom('checkIns')
        .select(CHECK_IN_COLUMNS)
        .where('userId', '=', userId)
        .where('localId', '=', localId)
        .executeTakeFirst();
}

export async function listCheckIns(
    database: Database,
    userId: string,
    { cursor, limit }: z.output<typeof pageQuerySchema>
): Promise<Page<CheckIn>> {
    const lastKey = decodeCursor(cursor, historyCursorSchema);
    let query = database.selectFrom('checkIns').select(CHECK_IN_COLUMNS).where('userId', '=', userId);
    if (lastKey) query = query.where(eb => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...lastKey)));
    const rows = await query
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, row => [row.createdAt, row.id]);
}
