import { SIGNAL_KINDS, type Page, type PageQuery, type SignalKind, type SignalSummary } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, sequenceKeySchema } from '../../../database/pagination.ts';
import { isActiveUser } from '../../accounts/members/active-user.ts';

/** The signals that no contact covers, of the organisation's active users. */
export function selectOpenSignals(database: Database, orgId: string) {
    return database
        .selectFrom('signals')
        .where('signals.orgId', '=', orgId)
        .where('signals.isContacted', '=', sql.lit(false))
        .where(isActiveUser('signals.userId', orgId));
}

/** Lists each person once, at their earliest open signal. An administrator's own entry is left to the others. */
export async function listSignals(
    database: Database,
    { orgId, userId }: { orgId: string; userId: string },
    pageQuery: PageQuery
): Promise<Page<SignalSummary>> {
    // Scalar subqueries keep the order of the index, so only the rows of one page are read.
    const openSignalsOfUser = sql`from signals as own where own.user_id = signals.user_id and not own.is_contacted`;
    const query = selectOpenSignals(database, orgId)
        .select(['id', 'userId', 'receivedAt'])
        .select(sql<string>`(select display_name from users where users.id = signals.user_id)`.as('displayName'))
        .select(sql<SignalKind[]>`array(select distinct own.kind ${openSignalsOfUser})`.as('kinds'))
        .where('userId', '!=', userId)
        // Unlike an equality, `<=` is not estimated as rare, which would make the planner sort every row.
        .where('id', '<=', sql<number>`(select min(own.id) ${openSignalsOfUser})`);
    const page = await getPage(query, pageQuery, {
        columns: ['id'],
        direction: 'asc',
        keySchema: sequenceKeySchema,
        getKey: row => [row.id],
    });
    return mapPage(page, row => ({
        person: { id: row.userId, displayName: row.displayName },
        kinds: SIGNAL_KINDS.filter(kind => row.kinds.includes(kind)),
        listedAt: row.receivedAt,
    }));
}
