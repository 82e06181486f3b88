import type { AccessEvent } from '@nookwell/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';

// An open screen refetches its record, which is still one visit.
const VISIT_MINUTES = 10;

interface AccessInput extends Pick<AccessEvent, 'recordType' | 'accessType' | 'createdAt'> {
    caller: MemberCaller;
    /** Whose records were read. Repeated ids and the caller's own are ignored. */
    subjectIds: string[];
}

/** Adds an entry to the access history of each subject. Await it before the records are sent. */
export async function recordAccess(database: Database, access: AccessInput): Promise<void> {
    const { caller, recordType, accessType, createdAt } = access;
    const subjectIds = access.subjectIds.filter(subjectId => subjectId !== caller.userId);
    if (subjectIds.length === 0) return;

    const isNewVisit = sql`not exists (
        select from access_events
        where subject_id = users.id and administrator_id = ${caller.userId}
            and record_type = ${recordType} and access_type = 'opened'
            and created_at > ${subMinutes(createdAt, VISIT_MINUTES).toISOString()}
    )`;
    await sql`
        insert into access_events (subject_id, administrator_id, record_type, access_type, created_at)
        select id, ${caller.userId}, ${recordType}, ${accessType}, ${createdAt}
        from users where id = any(${subjectIds}) and ${accessType === 'opened' ? isNewVisit : sql.lit(true)}
    `.execute(database);
}
