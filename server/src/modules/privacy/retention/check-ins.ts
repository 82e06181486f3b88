import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { wasEmployeeAt } from '../../accounts/members/role-history.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { isWorkingOn } from '../../accounts/working-days/conditions.ts';
import type { Cutoff } from './cutoffs.ts';

/** A `confidential_answer` belongs to an assessment. */
const CHECK_IN_SIGNAL_KINDS = ['not_safe', 'low_week'] as const;

export function selectExpiredWeeks(database: Database, { orgId, date }: Cutoff) {
    return database.selectFrom('checkInWeeks').where('orgId', '=', orgId).where('weekStart', '<', date);
}

/** A signal needs no search of its own: it has the calendar date of one of its user's check-ins. */
export async function listUsersWithExpiredCheckIns(database: Database, cutoff: Cutoff, limit: number) {
    const contacts = database
        .selectFrom('signalContacts')
        .select('userId')
        .where('orgId', '=', cutoff.orgId)
        .where('createdAt', '<', cutoff.instant);
    const rows = await selectExpiredWeeks(database, cutoff).select('userId').union(contacts).limit(limit).execute();
    return rows.map(row => row.userId);
}

/** Adds the user's weeks before the cutoff to their team's totals, as Insights counts them. Requires `lockUser`. */
export async function addToWeeklyTotals(transaction: Database, cutoff: Cutoff, userId: string): Promise<void> {
    await sql`
        with weeks as (
            select team_id, week_start, 1 as person_count,
                (not exists (
                    select from generate_series(0, 6) as day_index
                    where ${isWorkingOn(sql`(check_in_weeks.week_start + day_index)`)}
                ))::integer as not_working_count,
                mood_sum::float8 / check_in_count as average_mood_sum
            from users join check_in_weeks on check_in_weeks.user_id = users.id
            where users.id = ${userId} and week_start < ${cutoff.date}
                and ${wasEmployeeAt(sql`((week_start + 7)::timestamp at time zone ${cutoff.timezone})`)}
        ), previous_totals as (
            delete from check_in_totals as totals using weeks
            where totals.org_id = ${cutoff.orgId} and totals.week_start = weeks.week_start
                and totals.team_id is not distinct from weeks.team_id
            returning totals.team_id, totals.week_start, totals.person_count, totals.not_working_count,
                totals.average_mood_sum
        )
        insert into check_in_totals (org_id, team_id, week_start, person_count, not_working_count, average_mood_sum)
        select ${cutoff.orgId}, team_id, week_start, sum(person_count), sum(not_working_count), sum(average_mood_sum)
        from (select * from weeks union all select * from previous_totals) as summands
        group by team_id, week_start
    `.execute(transaction);
}

/** Deletes one user's expired check-ins, the signals that they raised and the contact notes of the same age. */
export async function deleteExpiredCheckIns(transaction: Database, cutoff: Cutoff, userId: string): Promise<void> {
    const { orgId, date, instant } = cutoff;
    await lockUser(transaction, orgId, userId);
    await addToWeeklyTotals(transaction, cutoff, userId);
    await transaction.deleteFrom('checkIns').where('userId', '=', userId).where('calendarDate', '<', date).execute();
    await transaction
        .deleteFrom('signals')
        .where('userId', '=', userId)
        .where('kind', 'in', CHECK_IN_SIGNAL_KINDS)
        .where('calendarDate', '<', date)
        .execute();
    await transaction
        .deleteFrom('signalContacts')
        .where('userId', '=', userId)
        .where('createdAt', '<', instant)
        .execute();
    await transaction
        .updateTable('retentionPolicies')
        .set({ checkInsDeletedBefore: date })
        .where('orgId', '=', orgId)
        .where(eb => eb('checkInsDeletedBefore', 'is', null).or('checkInsDeletedBefore', '<', date))
        .execute();
}
