import {
    addCalendarDays,
    getZonedInstant,
    idSchema,
    timestampInputSchema,
    type Page,
    type PageQuery,
    type PersonReference,
    type ReviewedCheckIn,
} from '@nookwell/contract';
import * as z from 'zod';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage } from '../../../database/pagination.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { getPageByName } from '../../accounts/members/page-by-name.ts';
import { wasActiveAt, wasEmployeeAt } from '../../accounts/members/role-history.ts';
import { CHECK_IN_COLUMNS } from './queries.ts';

const dayKeySchema = z.tuple([z.boolean(), timestampInputSchema, idSchema]);

function getDayEnd(date: string, timezone: string): string {
    return getZonedInstant(addCalendarDays(date, 1), '00:00', timezone).toISOString();
}

/** Counts users as they were at the end of `date`. Someone who joined later was not expected to check in. */
export function countDay(database: Database, { orgId, timezone }: MemberCaller, date: string) {
    const dayEnd = getDayEnd(date, timezone);
    const dayTotals = database
        .selectFrom('checkIns')
        .select(eb => ['userId', eb.fn.countAll<number>().filterWhere('isFlagged', '=', true).as('flaggedCount')])
        .where('orgId', '=', orgId)
        .where('calendarDate', '=', date)
        .groupBy('userId');
    return database
        .selectFrom('users')
        .leftJoin(dayTotals.as('day'), 'day.userId', 'users.id')
        .select(eb => [
            eb.fn.countAll<number>().filterWhere(wasEmployeeAt(dayEnd)).as('employeeCount'),
            eb.fn.count<number>('day.userId').filterWhere(wasEmployeeAt(dayEnd)).as('checkedInCount'),
            eb.fn.coalesce(eb.fn.sum<number | null>('day.flaggedCount'), eb.lit(0)).as('flaggedCount'),
        ])
        .where('orgId', '=', orgId)
        .where(wasActiveAt(dayEnd))
        .where(eb => eb.or([eb('createdAt', '<', dayEnd), eb('day.userId', 'is not', null)]))
        .executeTakeFirstOrThrow();
}

/** Lists the check-ins of the users who were active at the end of `date`: flagged first, then newest first. */
export async function listDayCheckIns(
    database: Database,
    { orgId, timezone }: MemberCaller,
    date: string,
    pageQuery: PageQuery
): Promise<Page<ReviewedCheckIn>> {
    const query = database
        .selectFrom('checkIns')
        .innerJoin('users', 'users.id', 'checkIns.userId')
        .select([...CHECK_IN_COLUMNS, 'isFlagged', 'displayName'])
        .where('checkIns.orgId', '=', orgId)
        .where('calendarDate', '=', date)
        .where(wasActiveAt(getDayEnd(date, timezone)));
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
    pageQuery: PageQuery
): Promise<Page<PersonReference>> {
    const dayEnd = getDayEnd(date, timezone);
    const query = database
        .selectFrom('users')
        .select(['id', 'displayName'])
        .where('orgId', '=', orgId)
        .where('createdAt', '<', dayEnd)
        .where(wasEmployeeAt(dayEnd))
        .where('lastCheckInDate', 'is distinct from', date)
        .where(eb => {
            const dayCheckIn = eb
                .selectFrom('checkIns')
                .select('checkIns.id')
                .whereRef('userId', '=', 'users.id')
                .where('calendarDate', '=', date)
                // These bounds contain `date` in every time zone, and narrow the scan of the user's history.
                .where('checkIns.createdAt', '>=', addCalendarDays(date, -1))
                .where('checkIns.createdAt', '<', addCalendarDays(date, 2))
                .limit(1);
            return eb.or([eb('lastCheckInDate', '<', date), eb(dayCheckIn, 'is', null)]);
        });
    return getPageByName(query, pageQuery);
}
