import {
    addCalendarDays,
    getCalendarDate,
    getWeekStart,
    getZonedInstant,
    hasScope,
    MIN_PEOPLE_PER_AVERAGE,
    TREND_WEEK_COUNT,
    type Insights,
    type TrendWeek,
} from '@nookwell/contract';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { matchesPeopleSearch } from '../../accounts/members/directory.ts';
import { wasEmployeeAt } from '../../accounts/members/role-history.ts';
import { isRiskItemConfidential, isRiskItemVisible } from '../../accounts/members/visibility.ts';
import { isSmallTeam } from '../../accounts/teams/small-team.ts';
import { countWeeksOff } from '../../accounts/working-days/queries.ts';
import { selectOpenRisks } from '../../assessments/risks/open-risks.ts';

const COMMON_RISK_COUNT = 10;

/** The index of the first week that ends after `instant`: 0 for anything earlier, and null for null. */
function getWeekIndex<Index extends number | null>(instant: Expression<unknown>, weekEnds: string[]) {
    return sql<Index>`width_bucket(${instant}, ${weekEnds}::timestamptz[])`;
}

function sumCounts(groups: { count: number }[]): number {
    return groups.reduce((countSum, group) => countSum + group.count, 0);
}

function listCommonRisks(database: Database, caller: MemberCaller, teamId?: string): Promise<Insights['commonRisks']> {
    const personRisks = selectOpenRisks(database, caller, teamId)
        .select(eb => [
            'title',
            'section',
            'colour',
            eb.fn.agg<boolean>('bool_or', [isRiskItemConfidential]).as('isConfidential'),
        ])
        .groupBy(['userId', 'title', 'section', 'colour']);
    return database
        .selectFrom(personRisks.as('personRisks'))
        .select(eb => ['title', 'section', 'colour', eb.fn.countAll<number>().as('personCount')])
        .groupBy(['title', 'section', 'colour'])
        .having(sql<boolean>`count(*) >= ${MIN_PEOPLE_PER_AVERAGE} or not bool_or(is_confidential)`)
        .orderBy('personCount', 'desc')
        .orderBy('colour')
        .orderBy('title')
        .limit(COMMON_RISK_COUNT)
        .execute();
}

/** An item stops being open when it is resolved, its assessment is superseded or its user is removed. */
function selectRisksByLifetime(database: Database, caller: MemberCaller, weekEnds: string[], teamId?: string) {
    return database
        .selectFrom('riskItems')
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .select(eb => [
            getWeekIndex<number>(eb.ref('riskItems.createdAt'), weekEnds).as('openedIndex'),
            getWeekIndex<number | null>(eb.fn('least', ['resolvedAt', 'supersededAt', 'removedAt']), weekEnds).as(
                'closedIndex'
            ),
            eb.fn.countAll<number>().as('count'),
        ])
        .where('riskItems.orgId', '=', caller.orgId)
        .where(isRiskItemVisible(caller))
        .where(matchesPeopleSearch({ teamId }))
        .groupBy(['openedIndex', 'closedIndex']);
}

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

/**
 * `averageMood` is the mean of each person's mean, so someone who checks in often counts once. Expired check-ins count
 * through their totals, whose `notWorkingCount` supplements `countWeeksOff`.
 */
function summariseCheckInWeeks(
    database: Database,
    { orgId, timezone }: MemberCaller,
    firstWeekStart: string,
    teamId?: string
) {
    const expiredWeeks = database
        .selectFrom('checkInTotals')
        .select(['weekStart', 'personCount', 'notWorkingCount', 'averageMoodSum'])
        .where('orgId', '=', orgId)
        .where('weekStart', '>=', firstWeekStart)
        .where(eb => eb.and({ teamId }));
    const storedWeeks = database
        .selectFrom('users')
        .innerJoin('checkInWeeks', 'checkInWeeks.userId', 'users.id')
        .select(eb => [
            'weekStart',
            eb.fn.countAll<number>().as('personCount'),
            eb.lit<number>(0).as('notWorkingCount'),
            sql<number>`sum(mood_sum::float8 / check_in_count)`.as('averageMoodSum'),
        ])
        .where('users.orgId', '=', orgId)
        .where(matchesPeopleSearch({ teamId }))
        .where('checkInWeeks.orgId', '=', orgId)
        .where(wasEmployeeAt(sql`((week_start + 7)::timestamp at time zone ${timezone})`))
        .where('weekStart', '>=', firstWeekStart)
        .groupBy('weekStart');
    return database
        .selectFrom(storedWeeks.unionAll(expiredWeeks).as('weeks'))
        .select(({ fn }) => [
            'weekStart',
            fn.sum<number>('personCount').as('personCount'),
            fn.sum<number>('notWorkingCount').as('notWorkingCount'),
            sql<number>`round((sum(average_mood_sum) / sum(person_count))::numeric, 2)`.as('averageMood'),
        ])
        .groupBy('weekStart')
        .execute();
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
    const { riskGroups, employeeCounts, checkInWeeks, weeksOff, ...figures } = await database
        .transaction()
        .execute(async transaction => {
            await sql`set local max_parallel_workers_per_gather = 0`.execute(transaction);
            const employeeCounts = await countEmployeesByWeek(transaction, orgId, weekEnds, teamId);
            // A team without employees can still have administrators, whose risks count.
            const omitsConfidential = teamId !== undefined && (employeeCounts.at(-1) ?? 0) < MIN_PEOPLE_PER_AVERAGE;
            return {
                employeeCounts,
                isSmallTeam: omitsConfidential,
                commonRisks: await listCommonRisks(transaction, caller, teamId),
                riskGroups: await selectRisksByLifetime(transaction, caller, weekEnds, teamId)
                    .$if(omitsConfidential, query => query.where(({ not }) => not(isRiskItemConfidential)))
                    .execute(),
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
        const openGroups = riskGroups.filter(
            ({ openedIndex, closedIndex }) => openedIndex <= index && (closedIndex === null || closedIndex > index)
        );
        return {
            weekStart,
            openRiskCount: sumCounts(openGroups),
            // A phone whose clock is behind can date a check-in before its user joined.
            checkInRate:
                hasCheckIns && !isSmallTeam(teamId, workingCount)
                    ? checkedInCount / Math.max(workingCount, checkedInCount, 1)
                    : null,
            averageMood: personCount >= MIN_PEOPLE_PER_AVERAGE ? averageMood : null,
        };
    });
    return {
        ...figures,
        weeks: trendWeeks.slice(TREND_WEEK_COUNT),
        previousWeeks: trendWeeks.slice(0, TREND_WEEK_COUNT),
    };
}
