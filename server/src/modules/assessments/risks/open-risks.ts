import {
    idSchema,
    riskColourSchema,
    type apiRoutes,
    type OpenRisk,
    type Page,
    type ParsedRouteRequest,
} from '@nookwell/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage } from '../../../database/pagination.ts';
import { isActiveUser } from '../../accounts/members/active-user.ts';

const riskKeySchema = z.tuple([riskColourSchema, z.int(), idSchema]);

/** The open items of active users' latest assessments. */
export function selectOpenRisks(database: Database, orgId: string) {
    return database
        .selectFrom('riskItems')
        .where('riskItems.orgId', '=', orgId)
        .where('status', '=', 'open')
        .where('supersededAt', 'is', null)
        .where(isActiveUser('riskItems.userId', orgId));
}

/** Red first, then the highest severity: the order of the index risk_items_open. */
export async function listOpenRisks(
    database: Database,
    orgId: string,
    { colour, section, title, ...pageQuery }: ParsedRouteRequest<typeof apiRoutes.listOpenRisks>['query']
): Promise<Page<OpenRisk>> {
    let query = selectOpenRisks(database, orgId)
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .select(['riskItems.id', 'assessmentId', 'section', 'title', 'colour', 'severity', 'userId', 'displayName']);
    if (colour) query = query.where('colour', '=', colour);
    if (section) query = query.where('section', '=', section);
    if (title) query = query.where('title', '=', title);

    const page = await getPage(query, pageQuery, {
        columns: ['colour', sql`-severity`, 'riskItems.id'],
        direction: 'asc',
        keySchema: riskKeySchema,
        getKey: row => [row.colour, -row.severity, row.id],
    });
    return mapPage(page, row => ({ ...row, person: { id: row.userId, displayName: row.displayName } }));
}
