import type { AuditEvent, Page, PageQuery } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, sequenceKeySchema } from '../../../database/pagination.ts';

/** Newest first. */
export async function listAuditEvents(
    database: Database,
    orgId: string,
    pageQuery: PageQuery
): Promise<Page<AuditEvent>> {
    const query = database
        .selectFrom('auditEvents as event')
        .leftJoin('users as actor', 'actor.id', 'event.actorId')
        .leftJoin('users as subject', 'subject.id', 'event.subjectId')
        .select(['event.id', 'event.type', 'event.detail', 'event.createdAt', 'event.actorName'])
        .select(['actor.email as actorEmail', 'subject.displayName as subjectName'])
        .where('event.orgId', '=', orgId);
    const page = await getPage(query, pageQuery, {
        columns: ['event.id'],
        direction: 'desc',
        keySchema: sequenceKeySchema,
        getKey: row => [row.id],
    });
    return mapPage(page, row => ({ ...row, id: String(row.id) }));
}
