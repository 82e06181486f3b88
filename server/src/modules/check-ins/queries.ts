import {
    getCalendarDate,
    isCheckInFlagged,
    type CheckIn,
    type checkInInputSchema,
    type Page,
    type PageQuery,
} from '@nookwell/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection.ts';
import { getPage, timestampAndIdKeySchema } from '../../database/pagination.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { capCreatedAt, selectAuthor } from '../members/queued-input.ts';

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

/** Newest first. */
export function listCheckIns(database: Database, userId: string, pageQuery: PageQuery): Promise<Page<CheckIn>> {
    const query = database.selectFrom('checkIns').select(CHECK_IN_COLUMNS).where('userId', '=', userId);
    return getPage(query, pageQuery, {
        columns: ['createdAt', 'id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.createdAt, row.id],
    });
}
