import { DEFAULT_WORKING_DAYS, type WorkingDays } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { matchesPeopleSearch } from '../members/directory.ts';
import { wasEmployeeAt } from '../members/role-history.ts';
import { isWorkingOn } from './conditions.ts';

export function findCurrentPattern(database: Database, userId: string) {
    return database
        .selectFrom('workingPatterns')
        .select(['startDate', 'weekdays', 'awayUntil', 'timezone'])
        .where('userId', '=', userId)
        .where('endDate', 'is', null)
        .executeTakeFirst();
}

export async function getWorkingDays(database: Database, userId: string): Promise<WorkingDays> {
    return (await findCurrentPattern(database, userId)) ?? DEFAULT_WORKING_DAYS;
}

export function listWorkingPatterns(database: Database, userIds: string[]) {
    return database
        .selectFrom('workingPatterns')
        .select(['startDate', 'endDate', 'weekdays', 'awayUntil', 'timezone'])
        .where('userId', 'in', userIds)
        .orderBy('startDate')
        .execute();
}

/**
 * Per week from `firstWeekStart` to `lastWeekStart`: the employees who had no working day in it, and how many of those
 * checked in nevertheless. The weekly rate subtracts both. A week without such an employee has no row.
 */
export function countWeeksOff(
    database: Database,
    { orgId, timezone }: MemberCaller,
    firstWeekStart: string,
    lastWeekStart: string,
    teamId?: string
) {
    // Every pattern has a working weekday, so only a week with an absence or a change of pattern can have none.
    const candidateWeeks = sql<{ userId: string; weekStart: string }>`(
        select distinct user_id, week_start::date
        from working_patterns, generate_series(
            greatest(get_week_start(start_date), ${firstWeekStart}::date)::timestamp,
            least(coalesce(away_until, start_date), end_date, ${lastWeekStart}::date)::timestamp,
            '7 days'
        ) as week_start
        where org_id = ${orgId}
    )`;
    const weekEnd = sql<string>`((week.week_start + 7)::timestamp at time zone ${timezone})`;
    return database
        .selectFrom(candidateWeeks.as('week'))
        .innerJoin('users', 'users.id', 'week.userId')
        .leftJoin('checkInWeeks', join =>
            join.onRef('checkInWeeks.userId', '=', 'users.id').onRef('checkInWeeks.weekStart', '=', 'week.weekStart')
        )
        .select(({ fn }) => [
            'week.weekStart',
            fn.countAll<number>().as('employeeCount'),
            fn.count<number>('checkInWeeks.userId').as('checkedInCount'),
        ])
        .where(matchesPeopleSearch({ teamId }))
        .where(wasEmployeeAt(weekEnd))
        .where(
            sql<boolean>`not exists (
                select from generate_series(0, 6) as day_index where ${isWorkingOn(sql`(week.week_start + day_index)`)}
            )`
        )
        .groupBy('week.weekStart')
        .execute();
}
