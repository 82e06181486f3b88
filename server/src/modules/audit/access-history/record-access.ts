import type { AccessEvent } from '@nookwell/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder } from 'kysely';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';

// An open screen refetches its record, which is still one visit.
const VISIT_MINUTES = 10;

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;
type RecordType = AccessEvent['recordType'];

/** Inserts one event for each of `subjectIds` that meets `condition`. Repeated ids and the caller's own are ignored. */
async function insertAccessEvents(
    { database, clock }: Dependencies,
    caller: MemberCaller,
    { recordType, accessType }: Pick<AccessEvent, 'recordType' | 'accessType'>,
    subjectIds: string[],
    condition: RawBuilder<unknown> = sql`true`
): Promise<void> {
    const otherIds = subjectIds.filter(subjectId => subjectId !== caller.userId);
    if (otherIds.length === 0) return;

    // The locks wait for the deletion of an account and skip its row, which would otherwise fail a foreign key.
    const administrator = sql`(select id, display_name from users where id = ${caller.userId} for key share)`;
    await sql`
        insert into access_events (subject_id, administrator_id, administrator_name, record_type, access_type, created_at)
        select users.id, administrator.id, administrator.display_name, ${recordType}, ${accessType},
            ${clock.now().toISOString()}
        from users left join ${administrator} as administrator on true
        where users.id = any(${otherIds}) and ${condition} for key share of users
    `.execute(database);
}

/** Adds an entry to each subject's access history, once per visit. Await it before the records are sent. */
export function recordView(
    dependencies: Dependencies,
    caller: MemberCaller,
    recordType: RecordType,
    subjectIds: string[]
): Promise<void> {
    const isNewVisit = sql`not exists (
        select from access_events
        where subject_id = users.id and administrator_id = ${caller.userId}
            and record_type = ${recordType} and access_type = 'opened'
            and created_at > ${subMinutes(dependencies.clock.now(), VISIT_MINUTES).toISOString()}
    )`;
    return insertAccessEvents(dependencies, caller, { recordType, accessType: 'opened' }, subjectIds, isNewVisit);
}

/** Adds an entry to each subject's access history. Await it before the records are sent. */
export function recordExport(
    dependencies: Dependencies,
    caller: MemberCaller,
    recordType: RecordType,
    subjectIds: string[]
): Promise<void> {
    return insertAccessEvents(dependencies, caller, { recordType, accessType: 'exported' }, subjectIds);
}
