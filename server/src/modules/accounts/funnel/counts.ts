import { FUNNEL_FILTERS, type Funnel, type FunnelFilter, type TeamFunnel } from '@nookwell/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { selectUnusedInvites } from '../invites/queries.ts';
import { listTeams } from '../teams/queries.ts';
import { isFunnelInvite, isFunnelMember, isInFunnelTeam } from './stages.ts';

function createFunnel(getCount: (filter: FunnelFilter) => number): Funnel {
    return Object.fromEntries(FUNNEL_FILTERS.map(filter => [filter, getCount(filter)])) as Funnel;
}

/** One count per entry of `FUNNEL_FILTERS`, in its order. */
function selectCounts(getCondition: (filter: FunnelFilter) => Expression<SqlBool>) {
    const counts = FUNNEL_FILTERS.map(filter => sql`count(*) filter (where ${getCondition(filter)})`);
    return sql<number[]>`array[${sql.join(counts)}]::integer[]`.as('counts');
}

/** A row per team for its members and another for its invites. One statement counts a person who is joining once. */
function countByTeam(database: Database, caller: MemberCaller, teamId: string | undefined, now: Date) {
    const inviteCounts = selectUnusedInvites(database, caller.orgId)
        .select(['teamId', selectCounts(isFunnelInvite)])
        .where(isInFunnelTeam(teamId))
        .groupBy('teamId');
    return database
        .selectFrom('users')
        .select(['teamId', selectCounts(filter => isFunnelMember(filter, caller.assessmentValidityDays, now))])
        .where('orgId', '=', caller.orgId)
        .where(isInFunnelTeam(teamId))
        .groupBy('teamId')
        .unionAll(inviteCounts)
        .execute();
}

function sumCounts(rows: { counts: number[] }[] = []): Funnel {
    return createFunnel(filter => rows.reduce((sum, { counts }) => sum + counts[FUNNEL_FILTERS.indexOf(filter)]!, 0));
}

export async function getFunnel(
    database: Database,
    caller: MemberCaller,
    teamId: string | undefined,
    now: Date
): Promise<Funnel> {
    return sumCounts(await countByTeam(database, caller, teamId, now));
}

/** The highest assessed share comes first, and equal shares are in the order of their names. */
export async function listTeamFunnels(database: Database, caller: MemberCaller, now: Date): Promise<TeamFunnel[]> {
    const rowsByTeamId = Map.groupBy(await countByTeam(database, caller, undefined, now), row => row.teamId);
    const getShare = ({ funnel }: TeamFunnel) => funnel.assessed / funnel.invited;
    return [...(await listTeams(database, caller.orgId)), null]
        .map(team => ({ team, funnel: sumCounts(rowsByTeamId.get(team?.id ?? null)) }))
        .filter(({ funnel }) => funnel.invited > 0)
        .sort((first, second) => getShare(second) - getShare(first));
}
