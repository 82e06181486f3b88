import type { CheckIn, Page, PageQuery } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { getPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';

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
    'checkIns.timezone',
] as const;

export function getCheckIn(database: Database, userId: string, localId: string): Promise<CheckIn> {
    return database
        .selectFrom('checkIns')
        .select(CHECK_IN_COLUMNS)
        .where('userId', '=', userId)
        .where('localId', '=', localId)
        .executeTakeFirstOrThrow();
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
