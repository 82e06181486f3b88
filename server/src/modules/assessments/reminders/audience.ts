import {
    FUNNEL_FILTERS,
    hasScope,
    type FunnelFilter,
    type ReminderAudience,
    type ReminderExclusion,
    type ReminderReach,
} from '@nookwell/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { isFunnelInvite, isFunnelMember, isInFunnelTeam } from '../../accounts/funnel/stages.ts';
import { matchesInviteSearch, selectUnusedInvites } from '../../accounts/invites/queries.ts';
import { isAssessmentDue } from '../../accounts/members/assessment-due.ts';
import { getFilterCondition, matchesPeopleSearch } from '../../accounts/members/directory.ts';
import { getInviteExclusion, getMemberExclusion } from './exclusions.ts';

type ListConditions = { isMemberListed: Expression<SqlBool>; isInviteListed: Expression<SqlBool> };

function isFunnelFilter(filter: string): filter is FunnelFilter {
    return FUNNEL_FILTERS.some(funnelFilter => funnelFilter === filter);
}

function getListConditions(filter: ReminderAudience['filter'], caller: MemberCaller, now: Date): ListConditions {
    if (filter === 'invites') return { isMemberListed: sql.lit(false), isInviteListed: sql.lit(true) };
    if (!isFunnelFilter(filter)) {
        return { isMemberListed: getFilterCondition(filter, caller, now), isInviteListed: sql.lit(false) };
    }
    return {
        isMemberListed: isFunnelMember(filter, caller.assessmentValidityDays, now),
        isInviteListed: isFunnelInvite(filter),
    };
}

/** An administrator is always named one at a time, so a list never renews their invite. */
function getListedInviteExclusion(caller: MemberCaller, now: Date) {
    return sql<ReminderExclusion | null>`case
        when ${!hasScope(caller, 'all')} then 'out_of_scope'
        when role <> 'employee' then 'administrator_invite'
        else ${getInviteExclusion(now)}
    end`;
}

/** The list's members whose assessment is due, and its invites. Those with a null `exclusion` get a reminder. */
export function selectAudience(database: Database, caller: MemberCaller, audience: ReminderAudience, now: Date) {
    const { filter, search, teamId } = audience;
    const { isMemberListed, isInviteListed } = getListConditions(filter, caller, now);
    const invites = selectUnusedInvites(database, caller.orgId)
        .select(['id', sql.lit<boolean>(true).as('isInvite'), getListedInviteExclusion(caller, now).as('exclusion')])
        .where(isInviteListed)
        .where(matchesInviteSearch({ search }))
        .where(isInFunnelTeam(teamId));
    const entries = database
        .selectFrom('users')
        .select(['id', sql.lit<boolean>(false).as('isInvite'), getMemberExclusion(now).as('exclusion')])
        .where('orgId', '=', caller.orgId)
        .where(isMemberListed)
        .where(matchesPeopleSearch({ search }))
        .where(isInFunnelTeam(teamId))
        .where(isAssessmentDue(caller.assessmentValidityDays, now))
        .unionAll(invites);
    return database.selectFrom(entries.as('audience'));
}

export async function getReminderReach(
    database: Database,
    caller: MemberCaller,
    audience: ReminderAudience,
    now: Date
): Promise<ReminderReach> {
    const rows = await selectAudience(database, caller, audience, now)
        .select(({ fn }) => ['exclusion', fn.countAll<number>().as('count')])
        .groupBy('exclusion')
        .execute();
    const { recipientCount = 0, ...excludedCounts } = Object.fromEntries(
        rows.map(({ exclusion, count }) => [exclusion ?? 'recipientCount', count])
    );
    return { recipientCount, excludedCounts };
}
