import {
    addCalendarDays,
    getCalendarDate,
    getWeekStart,
    getZonedInstant,
    MIN_PEOPLE_PER_AVERAGE,
    TREND_WEEK_COUNT,
    type Insights,
    type TrendWeek,
} from '@nookwell/contract';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { selectEmployees } from '../../accounts/members/queries.ts';
import { selectOpenRisks } from '../../assessments/risks/open-risks.ts';

const COMMON_RISK_COUNT = 10;

/** The index of the first week that ends after `instant`: 0 for anything earlier, and null for null. */
function getWeekIndex<Index extends number | null>(instant: Expression<unknown>, weekEnds: string[]) {
    return sql<Index>`width_bucket(${instant}, ${weekEnds}::timestamptz[])`;
}

function sumCounts(groups: { count: number }[]): number {
    return groups.reduce((countSum, group) => countSum + group.count, 0);
}

function listCommonRisks(database: Database, orgId: string): Promise<Insights['commonRisks']> {
    const personRisks = selectOpenRisks(database, orgId).select(['title', 'section', 'colour', 'userId']).distinct();
    return database
        .selectFrom(personRisks.as('personRisks'))
        .select(eb => ['title', 'section', 'colour', eb.fn.countAll<number>().as('personCount')])
        .groupBy(['title', 'section', 'colour'])
        .orderBy('personCount', 'desc')
        .orderBy('colour')
        .orderBy('title')
        .limit(COMMON_RISK_COUNT)
        .execute();
}

/** An item stops being open when it is resolved, its assessment is superseded or its user is removed. */
function countRisksByLifetime(database: Database, orgId: string, weekEnds: string[]) {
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
        .where('riskItems.orgId', '=', orgId)
        .groupBy(['openedIndex', 'closedIndex'])
        .execute();
}

function countEmployeesByJoinWeek(database: Database, orgId: string, weekEnds: string[]) {
    return selectEmployees(database, orgId)
        .select(eb => [
            getWeekIndex<number>(eb.ref('createdAt'), weekEnds).as('joinedIndex'),
            eb.fn.countAll<number>().as('count'),
        ])
        .groupBy('joinedIndex')
        .execute();
}

/** `averageMood` is the mean of each person's mean, so someone who checks in often counts once. */
function summariseCheckInWeeks(database: Database, orgId: string, firstWeekStart: string) {
    return selectEmployees(database, orgId)
        .innerJoin('checkInWeeks', 'checkInWeeks.userId', 'users.id')
        .select(eb => [
            'weekStart',
            eb.fn.countAll<number>().as('personCount'),
            sql<number>`round(avg(mood_sum::float8 / check_in_count)::numeric, 2)`.as('averageMood'),
        ])
        .where('checkInWeeks.orgId', '=', orgId)
        .where('weekStart', '>=', firstWeekStart)
        .groupBy('weekStart')
        .execute();
}

export async function getInsights(database: Database, { orgId, timezone }: MemberCaller, now: Date): Promise<Insights> {
    const weekCount = 2 * TREND_WEEK_COUNT;
    const firstWeekStart = addCalendarDays(getWeekStart(getCalendarDate(now, timezone)), -7 * (weekCount - 1));
    const weekStarts = Array.from({ length: weekCount }, (_, index) => addCalendarDays(firstWeekStart, 7 * index));
    const weekEnds = weekStarts.map(date => getZonedInstant(addCalendarDays(date, 7), '00:00', timezone).toISOString());

    const [commonRisks, riskGroups, employeeGroups, checkInWeeks] = await Promise.all([
        listCommonRisks(database, orgId),
        countRisksByLifetime(database, orgId, weekEnds),
        countEmployeesByJoinWeek(database, orgId, weekEnds),
        summariseCheckInWeeks(database, orgId, firstWeekStart),
    ]);

    const trendWeeks = weekStarts.map((weekStart, index): TrendWeek => {
        const { personCount = 0, averageMood = null } = checkInWeeks.find(week => week.weekStart === weekStart) ?? {};
        const employeeCount = sumCounts(employeeGroups.filter(group => group.joinedIndex <= index));
        const openGroups = riskGroups.filter(
            ({ openedIndex, closedIndex }) => openedIndex <= index && (closedIndex === null || closedIndex > index)
        );
        return {
            weekStart,
            openRiskCount: sumCounts(openGroups),
            // A phone whose clock is behind can date a check-in before its user joined.
            checkInRate: personCount / Math.max(employeeCount, personCount, 1),
            averageMood: personCount >= MIN_PEOPLE_PER_AVERAGE ? averageMood : null,
        };
    });
    return {
        commonRisks,
        weeks: trendWeeks.slice(TREND_WEEK_COUNT),
        previousWeeks: trendWeeks.slice(0, TREND_WEEK_COUNT),
    };
}
