import {
    addCalendarDays,
    getCalendarDate,
    getWeekStart,
    getZonedInstant,
    hasScope,
    TREND_WEEK_COUNT,
    type Insights,
    type TrendWeek,
} from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { matchesPeopleSearch } from '../../accounts/members/directory.ts';
import { selectEmployees } from '../../accounts/members/queries.ts';
import { wasEmployeeAt } from '../../accounts/members/role-history.ts';
import { isFigureWithheld, isSmallTeam } from '../../accounts/teams/small-team.ts';
import { countWeeksOff } from '../../accounts/working-days/queries.ts';
import { countOpenRisksByWeek } from '../../assessments/risks/weekly-counts.ts';
import { summariseCheckInWeeks } from './check-in-weeks.ts';
import { listCommonRisks } from './common-risks.ts';

/** Returns the number of employees at each of `weekEnds`, from one scan of the users. */
async function countEmployeesByWeek(
    database: Database,
    orgId: string,
    weekEnds: string[],
    teamId?: string
): Promise<number[]> {
    const counts = weekEnds.map(
        weekEnd => sql`count(*) filter (where created_at < ${weekEnd} and ${wasEmployeeAt(weekEnd)})`
    );
    const { employeeCounts } = await database
        .selectFrom('users')
        .select(sql<number[]>`array[${sql.join(counts)}]::integer[]`.as('employeeCounts'))
        .where('orgId', '=', orgId)
        .where(matchesPeopleSearch({ teamId }))
        .executeTakeFirstOrThrow();
    return employeeCounts;
}

/** A team without employees is withheld too, since the risks of its administrators count. */
async function isTeamWithheld(database: Database, orgId: string, teamId: string): Promise<boolean> {
    const employeeCounts = await selectEmployees(database, orgId)
        .select(({ fn }) => ['teamId', fn.countAll<number>().as('personCount')])
        .groupBy('teamId')
        .execute();
    return isFigureWithheld(employeeCounts, teamId);
}

export async function getInsights(
    database: Database,
    caller: MemberCaller,
    now: Date,
    teamId?: string
): Promise<Insights> {
    const { orgId, timezone } = caller;
    const hasCheckIns = hasScope(caller, 'wellbeing');
    const weekCount = 2 * TREND_WEEK_COUNT;
    const firstWeekStart = addCalendarDays(getWeekStart(getCalendarDate(now, timezone)), -7 * (weekCount - 1));
    const weekStarts = Array.from({ length: weekCount }, (_, index) => addCalendarDays(firstWeekStart, 7 * index));
    const weekEnds = weekStarts.map(date => getZonedInstant(addCalendarDays(date, 7), '00:00', timezone).toISOString());

    // One connection and no parallel workers, so that a large organisation occupies one database process.
    const { riskCounts, employeeCounts, checkInWeeks, weeksOff, ...figures } = await database
        .transaction()
        .execute(async transaction => {
            await sql`set local max_parallel_workers_per_gather = 0`.execute(transaction);
            const omitsConfidential = teamId !== undefined && (await isTeamWithheld(transaction, orgId, teamId));
            return {
                employeeCounts: await countEmployeesByWeek(transaction, orgId, weekEnds, teamId),
                isSmallTeam: omitsConfidential,
                commonRisks: await listCommonRisks(transaction, caller, { teamId, omitsConfidential }),
                riskCounts: await countOpenRisksByWeek(transaction, caller, weekEnds, { teamId, omitsConfidential }),
                checkInWeeks: hasCheckIns
                    ? await summariseCheckInWeeks(transaction, caller, firstWeekStart, teamId)
                    : [],
                weeksOff: await countWeeksOff(
                    transaction,
                    caller,
                    firstWeekStart,
                    weekStarts.at(-1) ?? firstWeekStart,
                    teamId
                ),
            };
        });

    const trendWeeks = weekStarts.map((weekStart, index): TrendWeek => {
        const checkInWeek = checkInWeeks.find(week => week.weekStart === weekStart);
        const { personCount = 0, notWorkingCount = 0, averageMood = null } = checkInWeek ?? {};
        const weekOff = weeksOff.find(week => week.weekStart === weekStart);
        const workingCount = (employeeCounts[index] ?? 0) - (weekOff?.employeeCount ?? 0);
        const checkedInCount = personCount - notWorkingCount - (weekOff?.checkedInCount ?? 0);
        return {
            weekStart,
            openRiskCount: riskCounts[index] ?? 0,
            // A phone whose clock is behind can date a check-in before its user joined.
            checkInRate:
                hasCheckIns && !isSmallTeam(teamId, workingCount)
                    ? checkedInCount / Math.max(workingCount, checkedInCount, 1)
                    : null,
            averageMood,
        };
    });
    return {
        ...figures,
        weeks: trendWeeks.slice(TREND_WEEK_COUNT),
        previousWeeks: trendWeeks.slice(0, TREND_WEEK_COUNT),
    };
}
