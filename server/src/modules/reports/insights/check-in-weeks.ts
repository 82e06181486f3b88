import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { wasEmployeeAt } from '../../accounts/members/role-history.ts';
import { filterByTeam, isFigureWithheld, sumPersonCounts } from '../../accounts/teams/small-team.ts';

/** A row per week and team. Expired check-ins count through their totals. */
function countWeeksByTeam(database: Database, { orgId, timezone }: MemberCaller, firstWeekStart: string) {
    const expiredWeeks = database
        .selectFrom('checkInTotals')
        .select(['weekStart', 'teamId', 'personCount', 'notWorkingCount', 'averageMoodSum'])
        .where('orgId', '=', orgId)
        .where('weekStart', '>=', firstWeekStart);
    const storedWeeks = database
        .selectFrom('users')
        .innerJoin('checkInWeeks', 'checkInWeeks.userId', 'users.id')
        .select(eb => [
            'weekStart',
            'teamId',
            eb.fn.countAll<number>().as('personCount'),
            eb.lit<number>(0).as('notWorkingCount'),
            sql<number>`sum(mood_sum::float8 / check_in_count)`.as('averageMoodSum'),
        ])
        .where('users.orgId', '=', orgId)
        .where('checkInWeeks.orgId', '=', orgId)
        .where(wasEmployeeAt(sql`((week_start + 7)::timestamp at time zone ${timezone})`))
        .where('weekStart', '>=', firstWeekStart)
        .groupBy(['weekStart', 'teamId']);
    return database
        .selectFrom(storedWeeks.unionAll(expiredWeeks).as('weeks'))
        .select(({ fn }) => [
            'weekStart',
            'teamId',
            fn.sum<number>('personCount').as('personCount'),
            fn.sum<number>('notWorkingCount').as('notWorkingCount'),
            fn.sum<number>('averageMoodSum').as('averageMoodSum'),
        ])
        .groupBy(['weekStart', 'teamId'])
        .execute();
}

/**
 * An entry per week in which an employee checked in. `averageMood` is the mean of each person's mean, so someone who
 * checks in often counts once. `notWorkingCount` supplements `countWeeksOff` for expired check-ins.
 */
export async function summariseCheckInWeeks(
    database: Database,
    caller: MemberCaller,
    firstWeekStart: string,
    teamId?: string
) {
    const rowsByWeek = Map.groupBy(await countWeeksByTeam(database, caller, firstWeekStart), row => row.weekStart);
    return [...rowsByWeek].map(([weekStart, teams]) => {
        const selectedTeams = filterByTeam(teams, teamId);
        const personCount = sumPersonCounts(selectedTeams);
        const moodSum = selectedTeams.reduce((sum, team) => sum + team.averageMoodSum, 0);
        return {
            weekStart,
            personCount,
            notWorkingCount: selectedTeams.reduce((sum, team) => sum + team.notWorkingCount, 0),
            averageMood: isFigureWithheld(teams, teamId) ? null : Math.round((100 * moodSum) / personCount) / 100,
        };
    });
}
