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
import type { Database } from '../../database/connection.ts';
import { getPage, mapPage } from '../../database/pagination.ts';

const riskKeySchema = z.tuple([riskColourSchema, z.int(), idSchema]);

/** Red first, then the highest severity: the order of the index risk_items_open. */
export async function listOpenRisks(
    database: Database,
    orgId: string,
    { colour, section, ...pageQuery }: ParsedRouteRequest<typeof apiRoutes.listOpenRisks>['query']
): Promise<Page<OpenRisk>> {
    let query = database
        .selectFrom('riskItems')
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .select(['riskItems.id', 'assessmentId', 'section', 'title', 'colour', 'severity', 'userId', 'displayName'])
        .where('riskItems.orgId', '=', orgId)
        .where('status', '=', 'open')
        .where('droppedAt', 'is', null);
    if (colour) query = query.where('colour', '=', colour);
    if (section) query = query.where('section', '=', section);

    const page = await getPage(query, pageQuery, {
        columns: ['colour', sql`-severity`, 'riskItems.id'],
        direction: 'asc',
        keySchema: riskKeySchema,
        getKey: row => [row.colour, -row.severity, row.id],
    });
    return mapPage(page, row => ({ ...row, person: { id: row.userId, displayName: row.displayName } }));
}
