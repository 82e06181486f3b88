import { addCalendarDays, getAssessmentCutoff, getCalendarDate, type Dashboard } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { ApiError } from '../../http/errors.ts';
import { QUEUE_RANKS } from '../support/queries.ts';

type DashboardRow = Omit<Dashboard, 'openRedCount' | 'setup'> & Dashboard['setup'];

/** Reads the trigger-maintained counters in one statement, so the figures are exact and from one snapshot. */
export async function getDashboard(database: Database, caller: MemberCaller, now: Date): Promise<Dashboard> {
    const { orgId, userId } = caller;
    const today = getCalendarDate(now, caller.timezone);
    const cutoff = getAssessmentCutoff(caller.assessmentValidityDays, now).toISOString();
    // Assessments are counted per UTC date. Those of the cutoff's own date are counted from the users' rows.
    const firstWholeDate = addCalendarDays(cutoff.slice(0, 10), 1);
    const [urgentRank, normalRank] = QUEUE_RANKS.open;

    const { rows } = await sql<DashboardRow>`
        with org_counters as not materialized (select metric, key, value from counters where org_id = ${orgId})
        select
            (select coalesce(sum(value), 0) from org_counters where metric = 'employees') as employee_count,
            (select coalesce(sum(value), 0) from org_counters where metric = 'last_check_ins' and key >= ${today})
                as checked_in_today_count,
            (select coalesce(sum(value), 0) from org_counters
                where metric = 'last_assessments' and key >= ${firstWholeDate})
                + (select count(*) from users
                    where org_id = ${orgId} and removed_at is null and role = 'employee'
                        and reassessment_requested_at is null
                        and last_assessment_at >= ${cutoff} and last_assessment_at < ${firstWholeDate})
                as current_assessment_count,
            (select coalesce(sum(value), 0) from org_counters where metric = 'pending_reviews') as pending_review_count,
            (select coalesce(sum(value), 0) from org_counters where metric = 'open_actions' and key < ${today})
                as overdue_action_count,
            (select coalesce(json_agg(sections order by red_count desc, amber_count desc, section), '[]')
                from (
                    select key as section,
                        coalesce(sum(value) filter (where metric = 'open_red_risks'), 0) as red_count,
                        coalesce(sum(value) filter (where metric = 'open_amber_risks'), 0) as amber_count
                    from org_counters where metric in ('open_red_risks', 'open_amber_risks')
                    group by key having sum(value) > 0
                ) as sections) as open_risks_by_section,
            requests.*,
            exists (select from questions where org_id = ${orgId} and not retired) as has_questions,
            exists (select from invites where org_id = ${orgId} and revoked_at is null) as has_invited_people,
            exists (select from users where org_id = ${orgId} and removed_at is null and role = 'admin')
                as has_second_administrator,
            schedule_enabled as has_schedule,
            coalesce(support_contact_name, support_contact_phone) is not null as has_support_contact
        from organisations, (
            select count(*) as open_request_count,
                count(*) filter (where queue_rank = ${urgentRank}) as open_urgent_request_count
            from support_requests where org_id = ${orgId} and queue_rank <= ${normalRank} and user_id <> ${userId}
        ) as requests
        where id = ${orgId}
    `.execute(database);
    const [row] = rows;
    if (!row) throw new ApiError('not_found', `organisation ${orgId} has been deleted`);

    const { hasQuestions, hasInvitedPeople, hasSecondAdministrator, hasSchedule, hasSupportContact, ...counts } = row;
    return {
        ...counts,
        openRedCount: counts.openRisksBySection.reduce((redCount, section) => redCount + section.redCount, 0),
        setup: {
            hasQuestions,
            // Invites are purged, so a second member also shows that someone was invited.
            hasInvitedPeople: hasInvitedPeople || hasSecondAdministrator || counts.employeeCount > 0,
            hasSecondAdministrator,
            hasSchedule,
            hasSupportContact,
        },
    };
}
