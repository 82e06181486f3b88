import { incidentSchema, type Incident, type IncidentsQuery, type Page } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { getPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';
import { ApiError } from '../../../http/errors.ts';

export const INCIDENT_COLUMNS = incidentSchema.keyof().options;

/** `teamId` selects by the person's current team. */
export function selectIncidents(database: Database, orgId: string, teamId?: string) {
    const query = database.selectFrom('incidents').select(INCIDENT_COLUMNS).where('orgId', '=', orgId);
    if (!teamId) return query;
    return query.where('userId', 'in', database.selectFrom('users').select('id').where('teamId', '=', teamId));
}

export function getIncident(database: Database, orgId: string, id: string): Promise<Incident> {
    return selectIncidents(database, orgId)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `incident ${id} does not exist`));
}

/** Latest first. Without `userIds`, it lists everyone's. */
export function listIncidents(
    database: Database,
    orgId: string,
    { teamId, filter, ...pageQuery }: IncidentsQuery,
    userIds?: string[]
): Promise<Page<Incident>> {
    let query = selectIncidents(database, orgId, teamId);
    if (userIds) query = query.where('userId', 'in', userIds);
    if (filter === 'new') query = query.where('followedUpAt', 'is', null);
    return getPage(query, pageQuery, {
        columns: ['occurredAt', 'id'],
        direction: 'desc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.occurredAt, row.id],
    });
}

export function countNewIncidents(database: Database, orgId: string, teamId: string | undefined) {
    return selectIncidents(database, orgId, teamId)
        .clearSelect()
        .select(eb => eb.fn.countAll<number>().as('newCount'))
        .where('followedUpAt', 'is', null)
        .executeTakeFirstOrThrow();
}
