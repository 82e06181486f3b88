import {
    addCalendarDays,
    getZonedInstant,
    idSchema,
    timestampInputSchema,
    type DayCheckInsQuery,
    type Page,
    type PageQuery,
    type PersonReference,
    type ReviewedCheckIn,
} from '@nookwell/contract';
import { sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage } from '../../../database/pagination.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { matchesPeopleSearch } from '../../accounts/members/directory.ts';
import { getPageByName } from '../../accounts/members/page-by-name.ts';
import { wasActiveAt, wasEmployeeAt } from '../../accounts/members/role-history.ts';
import { filterByTeam, isFigureWithheld, isSmallTeam } from '../../accounts/teams/small-team.ts';
import { isDayOff, isWorkingOn } from '../../accounts/working-days/conditions.ts';
import { CHECK_IN_COLUMNS } from './queries.ts';

const dayKeySchema = z.tuple([z.boolean(), timestampInputSchema, idSchema]);

/** The condition of the index `check_ins_notable`. */
const isNotable = sql<SqlBool>`(is_flagged or note is not null)`;

function getDayEnd(date: string, timezone: string): string {
    return getZonedInstant(addCalendarDays(date, 1), '00:00', timezone).toISOString();
}

/**
 * Counts users as they were at the end of `date`. Someone who joined later was not expected to check in. Someone who
 * was not working is left out of the rate even if they checked in, but their flagged check-ins count.
 */
export async function countDay(database: Database, { orgId, timezone }: MemberCaller, date: string, teamId?: string) {
    const dayEnd = getDayEnd(date, timezone);
    const dayTotals = database
        .selectFrom('checkIns')
        .select(eb => ['userId', eb.fn.countAll<number>().filterWhere('isFlagged', '=', true).as('flaggedCount')])
        .where('orgId', '=', orgId)
        .where('calendarDate', '=', date)
        .groupBy('userId');
    // A join reads the working patterns once, where a selected `isWorkingOn` would read them per user.
    const usersOff = database
        .selectFrom('workingPatterns')
        .select('userId')
        .distinct()
        .where('orgId', '=', orgId)
        .where(isDayOff(date));
    const counts = await database
        .selectFrom('users')
        .leftJoin(dayTotals.as('day'), 'day.userId', 'users.id')
        .leftJoin(usersOff.as('usersOff'), 'usersOff.userId', 'users.id')
        .select(({ fn, lit }) => {
            const employeeCount = fn.countAll<number>().filterWhere(wasEmployeeAt(dayEnd));
            const workingCount = employeeCount.filterWhere('usersOff.userId', 'is', null);
            return [
                workingCount.as('employeeCount'),
                workingCount.filterWhere('day.userId', 'is not', null).as('checkedInCount'),
                employeeCount.filterWhere('usersOff.userId', 'is not', null).as('notWorkingCount'),
                fn.coalesce(fn.sum<number | null>('flaggedCount'), lit(0)).as('flaggedCount'),
            ];
        })
        .where('orgId', '=', orgId)
        .where(matchesPeopleSearch({ teamId }))
        .where(wasActiveAt(dayEnd))
        .where(eb => eb.or([eb('createdAt', '<', dayEnd), eb('day.userId', 'is not', null)]))
        .executeTakeFirstOrThrow();
    return { ...counts, checkedInCount: isSmallTeam(teamId, counts.employeeCount) ? null : counts.checkedInCount };
}

/** The check-ins of the users who were active at the end of `date`. */
function selectDayCheckIns(database: Database, { orgId, timezone }: MemberCaller, date: string, teamId?: string) {
    return database
        .selectFrom('checkIns')
        .innerJoin('users', 'users.id', 'checkIns.userId')
        .where('checkIns.orgId', '=', orgId)
        .where('calendarDate', '=', date)
        .where(matchesPeopleSearch({ teamId }))
        .where(wasActiveAt(getDayEnd(date, timezone)));
}

/** Counts by mood the check-ins that are neither flagged nor have a note. */
export async function countOtherMoods(database: Database, caller: MemberCaller, date: string, teamId?: string) {
    const checkIns = selectDayCheckIns(database, caller, date).where(({ not }) => not(isNotable));
    const personCounts = await checkIns
        .select(({ fn }) => ['teamId', fn.count<number>('userId').distinct().as('personCount')])
        .groupBy('teamId')
        .execute();
    if (isFigureWithheld(personCounts, teamId)) {
        return { otherMoods: [], areMoodsWithheld: filterByTeam(personCounts, teamId).length > 0 };
    }
    const otherMoods = await checkIns
        .where(matchesPeopleSearch({ teamId }))
        .select(({ fn }) => ['mood', fn.countAll<number>().as('count')])
        .groupBy('mood')
        .orderBy('mood', 'desc')
        .execute();
    return { otherMoods, areMoodsWithheld: false };
}

/** Flagged first, then newest first. */
export async function listDayCheckIns(
    database: Database,
    caller: MemberCaller,
    date: string,
    { filter, teamId, ...pageQuery }: DayCheckInsQuery
): Promise<Page<ReviewedCheckIn>> {
    const query = selectDayCheckIns(database, caller, date, teamId)
        .select([...CHECK_IN_COLUMNS, 'isFlagged', 'displayName'])
        .$if(filter === 'notable', builder => builder.where(isNotable));
    const page = await getPage(query, pageQuery, {
        columns: ['isFlagged', 'checkIns.createdAt', 'checkIns.id'],
        direction: 'desc',
        keySchema: dayKeySchema,
        getKey: row => [row.isFlagged, row.createdAt, row.id],
    });
    return mapPage(page, row => ({ ...row, person: { id: row.userId, displayName: row.displayName } }));
}

export function listDayAbsences(
    database: Database,
    { orgId, timezone }: MemberCaller,
    date: string,
    { teamId, ...pageQuery }: PageQuery & { teamId?: string }
): Promise<Page<PersonReference>> {
    const dayEnd = getDayEnd(date, timezone);
    const query = database
        .selectFrom('users')
        .select(['id', 'displayName'])
        .where('orgId', '=', orgId)
        .where(matchesPeopleSearch({ teamId }))
        .where('createdAt', '<', dayEnd)
        .where(wasEmployeeAt(dayEnd))
        .where(isWorkingOn(date))
        .where('lastCheckInDate', 'is distinct from', date)
        .where(eb => {
            const dayCheckIn = eb
                .selectFrom('checkIns')
                .select('checkIns.id')
                .whereRef('userId', '=', 'users.id')
                .where('checkIns.orgId', '=', orgId)
                .where('calendarDate', '=', date)
                // These bounds contain `date` in every time zone, and narrow the scan of the user's history.
                .where('checkIns.createdAt', '>=', addCalendarDays(date, -1))
                .where('checkIns.createdAt', '<', addCalendarDays(date, 2))
                .limit(1);
            // The planner expects `is null` to match almost no row, and would then sort every user.
            return eb.or([eb('lastCheckInDate', '<', date), eb.not(eb.exists(dayCheckIn))]);
        });
    return getPageByName(query, pageQuery);
}
