import type { Database } from '../../database/connection.ts';

/** Newest first. */
export function selectAccessEvents(database: Database, subjectId: string) {
    return database
        .selectFrom('accessEvents as event')
        .leftJoin('users as administrator', 'administrator.id', 'event.administratorId')
        .select(['event.id', 'event.recordType', 'event.accessType', 'event.createdAt'])
        .select('administrator.displayName as administratorName')
        .where('event.subjectId', '=', subjectId)
        .orderBy('event.id', 'desc');
}
