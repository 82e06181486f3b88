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
import type { MemberCaller } from '../../../http/caller.ts';
import { isActiveUser } from '../../accounts/members/active-user.ts';
import { isRiskItemVisible } from '../../accounts/members/visibility.ts';
import { isInTeam } from '../../accounts/teams/team-condition.ts';

const riskKeySchema = z.tuple([riskColourSchema, z.int(), idSchema]);

/** The open items of active users' latest assessments, within the caller's scope. */
export function selectOpenRisks(database: Database, caller: MemberCaller, teamId?: string) {
    return database
        .selectFrom('riskItems')
        .where('riskItems.orgId', '=', caller.orgId)
        .where('status', '=', 'open')
        .where('supersededAt', 'is', null)
        .where(isActiveUser('riskItems.userId', caller.orgId))
        .where(isInTeam('riskItems.userId', teamId))
        .where(isRiskItemVisible(caller));
}

/** Red first, then the highest severity: the order of the index risk_items_open. */
export async function listOpenRisks(
    database: Database,
    caller: MemberCaller,
    { colour, section, title, teamId, ...pageQuery }: ParsedRouteRequest<typeof apiRoutes.listOpenRisks>['query']
): Promise<Page<OpenRisk>> {
    let query = selectOpenRisks(database, caller, teamId)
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
