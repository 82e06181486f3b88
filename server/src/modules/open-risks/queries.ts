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
import { createPage, decodeCursor } from '../../http/pagination.ts';

const riskCursorSchema = z.tuple([riskColourSchema, z.int(), idSchema]);

/** The columns of the index risk_items_open: red first, then the highest severity. */
const sortKey = sql`colour, -severity, risk_items.id`;

export async function listOpenRisks(
    database: Database,
    orgId: string,
    { colour, section, cursor, limit }: ParsedRouteRequest<typeof apiRoutes.listOpenRisks>['query']
): Promise<Page<OpenRisk>> {
    const lastKey = decodeCursor(cursor, riskCursorSchema);
    let query = database
        .selectFrom('riskItems')
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .select(['riskItems.id', 'assessmentId', 'section', 'title', 'colour', 'severity', 'userId', 'displayName'])
        .where('riskItems.orgId', '=', orgId)
        .where('status', '=', 'open')
        .where('droppedAt', 'is', null);
    if (colour) query = query.where('colour', '=', colour);
    if (section) query = query.where('section', '=', section);
    if (lastKey) query = query.where(sql<boolean>`(${sortKey}) > (${sql.join(lastKey)})`);
    const rows = await query
        .orderBy(sortKey)
        .limit(limit + 1)
        .execute();
    const risks = rows.map(({ userId, displayName, ...risk }) => ({ ...risk, person: { id: userId, displayName } }));
    return createPage(risks, limit, risk => [risk.colour, -risk.severity, risk.id]);
}
