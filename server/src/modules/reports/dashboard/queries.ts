import { getCalendarDate, hasScope, type Dashboard } from '@nookwell/contract';
import { expressionBuilder } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { DatabaseSchema } from '../../../database/schema.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { isAssessmentDue } from '../../accounts/members/assessment-due.ts';
import { matchesPeopleSearch } from '../../accounts/members/directory.ts';
import { selectEmployees } from '../../accounts/members/queries.ts';
import { isOpenAction } from '../../assessments/actions/queries.ts';
import { isPendingReview } from '../../assessments/reviews/queries.ts';
import { selectOpenRisks } from '../../assessments/risks/open-risks.ts';
import { countDay } from '../../wellbeing/check-ins/day-queries.ts';
import { selectQueue } from '../../wellbeing/support/queries.ts';

const rowCount = expressionBuilder<DatabaseSchema, keyof DatabaseSchema>().fn.countAll<number>();

function countEmployees(database: Database, caller: MemberCaller, now: Date, teamId?: string) {
    const isDue = isAssessmentDue(caller.assessmentValidityDays, now);
    return selectEmployees(database, caller.orgId)
        .where(matchesPeopleSearch({ teamId }))
        .select(eb => [rowCount.as('employeeCount'), rowCount.filterWhere(eb.not(isDue)).as('currentAssessmentCount')])
        .executeTakeFirstOrThrow();
}

async function countToday(database: Database, caller: MemberCaller, now: Date, teamId?: string) {
    if (!hasScope(caller, 'wellbeing')) return { workingTodayCount: null, checkedInTodayCount: null };
    const { employeeCount, checkedInCount } = await countDay(
        database,
        caller,
        getCalendarDate(now, caller.timezone),
        teamId
    );
    return { workingTodayCount: employeeCount, checkedInTodayCount: checkedInCount };
}

function countOpenRisksBySection(database: Database, caller: MemberCaller, teamId?: string) {
    return selectOpenRisks(database, caller, teamId)
        .select([
            'section',
            rowCount.filterWhere('colour', '=', 'red').as('redCount'),
            rowCount.filterWhere('colour', '=', 'amber').as('amberCount'),
        ])
        .groupBy('section')
        .orderBy('redCount', 'desc')
        .orderBy('amberCount', 'desc')
        .orderBy('section')
        .execute();
}

/** Takes no team: a filter must never hide a request. */
function countOpenRequests(database: Database, caller: MemberCaller) {
    return selectQueue(database, caller)
        .select([
            rowCount.as('openRequestCount'),
            rowCount.filterWhere('urgency', '=', 'urgent').as('openUrgentRequestCount'),
        ])
        .where('status', '=', 'open')
        .executeTakeFirstOrThrow();
}

function getSetup(database: Database, orgId: string): Promise<Dashboard['setup']> {
    const members = database.selectFrom('users').where('orgId', '=', orgId).where('removedAt', 'is', null);
    const invites = database.selectFrom('invites').where('orgId', '=', orgId).where('revokedAt', 'is', null);
    const questions = database.selectFrom('questions').where('orgId', '=', orgId).where('retired', '=', false);
    return database
        .selectFrom('organisations')
        .select(({ eb, exists, or }) => [
            exists(questions).as('hasQuestions'),
            // Invites are purged, so a second member also shows that someone was invited.
            or([exists(invites), exists(members.where('role', '<>', 'owner'))]).as('hasInvitedPeople'),
            exists(members.where('role', '=', 'admin')).as('hasSecondAdministrator'),
            'scheduleEnabled as hasSchedule',
            eb(eb.fn('jsonb_array_length', ['supportContacts']), '>', 0).as('hasSupportContact'),
        ])
        .where('id', '=', orgId)
        .$castTo<Dashboard['setup']>()
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `organisation ${orgId} has been deleted`));
}

export async function getDashboard(
    database: Database,
    caller: MemberCaller,
    now: Date,
    teamId?: string
): Promise<Dashboard> {
    const { orgId } = caller;
    const [employeeCounts, todayCounts, openRisksBySection, requestCounts, reviewCounts, actionCounts, setup] =
        await Promise.all([
            countEmployees(database, caller, now, teamId),
            countToday(database, caller, now, teamId),
            countOpenRisksBySection(database, caller, teamId),
            countOpenRequests(database, caller),
            database
                .selectFrom('assessments')
                .where(isPendingReview(orgId, teamId))
                .select(rowCount.as('pendingReviewCount'))
                .executeTakeFirstOrThrow(),
            database
                .selectFrom('actions')
                .where(isOpenAction(caller, getCalendarDate(now, caller.timezone), teamId))
                .select(rowCount.as('overdueActionCount'))
                .executeTakeFirstOrThrow(),
            getSetup(database, orgId),
        ]);
    const openRedCount = openRisksBySection.reduce((redCount, section) => redCount + section.redCount, 0);
    return {
        ...employeeCounts,
        ...requestCounts,
        ...reviewCounts,
        ...actionCounts,
        openRisksBySection,
        openRedCount,
        setup,
        ...todayCounts,
        ...(!hasScope(caller, 'workstation') && { currentAssessmentCount: null, pendingReviewCount: null }),
    };
}
