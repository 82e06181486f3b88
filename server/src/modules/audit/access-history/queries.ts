import type { AccessEvent, Page, PageQuery } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, sequenceKeySchema } from '../../../database/pagination.ts';

export function selectAccessEvents(database: Database, subjectIds: string[]) {
    return database
        .selectFrom('accessEvents as event')
        .leftJoin('users as administrator', 'administrator.id', 'event.administratorId')
        .select(['event.id', 'event.recordType', 'event.accessType', 'event.createdAt', 'event.administratorName'])
        .select('administrator.email as administratorEmail')
        .where('event.subjectId', 'in', subjectIds);
}

/** Newest first. */
export async function listAccessEvents(
    database: Database,
    subjectIds: string[],
    pageQuery: PageQuery
): Promise<Page<AccessEvent>> {
    const page = await getPage(selectAccessEvents(database, subjectIds), pageQuery, {
        columns: ['event.id'],
        direction: 'desc',
        keySchema: sequenceKeySchema,
        getKey: row => [row.id],
    });
    return mapPage(page, row => ({ ...row, id: String(row.id) }));
}
