import { getAssessmentExpiry, getCalendarDate, hasScope, type RiskColour } from '@nookwell/contract';
import { sql } from 'kysely';
import { isAssessmentDue } from '../../../accounts/members/assessment-due.ts';
import { getVisibleColumns, isRiskItemVisible, type Viewer } from '../../../accounts/members/visibility.ts';
import { generateInviteRows } from './invite-rows.ts';
import { generatePersonRows, type PersonRow } from './person-rows.ts';
import { selectCalendarDate, type ExportContext, type TableExport } from './table-export.ts';

function countOpenRisks(viewer: Viewer, colour: RiskColour) {
    return sql<number>`(
        select count(*) from risk_items
        where assessment_id = assessments.id and status = 'open' and colour = ${colour} and ${isRiskItemVisible(viewer)}
    )`;
}

async function listPeopleRows({ database, clock, caller, t }: ExportContext, userIds: string[]): Promise<PersonRow[]> {
    const { timezone, assessmentValidityDays } = caller;
    const visibleColumns = getVisibleColumns(caller);
    const people = await database
        .selectFrom('users')
        .leftJoin('assessments', join => join.onRef('userId', '=', 'users.id').on('status', '=', sql.lit('submitted')))
        .select([
            'users.id',
            'users.role',
            'users.removedAt',
            'users.reviewDueAt',
            'submittedAt',
            visibleColumns.overallLevel.as('overallLevel'),
        ])
        .select([
            visibleColumns.score.as('score'),
            isAssessmentDue(assessmentValidityDays, clock.now()).as('isDue'),
            'signerName',
            selectCalendarDate('users.createdAt', timezone).as('joinedDate'),
            'users.lastCheckInDate',
            selectCalendarDate('submittedAt', timezone).as('submittedDate'),
            selectCalendarDate('signedOffAt', timezone).as('signedOffDate'),
            countOpenRisks(caller, 'red').as('openRedCount'),
            countOpenRisks(caller, 'amber').as('openAmberCount'),
        ])
        .where('users.id', 'in', userIds)
        .execute();

    return people.map(({ id, submittedAt, overallLevel, ...person }) => {
        const expiry = submittedAt && getAssessmentExpiry(submittedAt, assessmentValidityDays, person.reviewDueAt);
        const cells = {
            'field.role': t(`role.${person.role}`),
            'field.joined': person.joinedDate,
            'field.assessment': person.removedAt ? t('status.left') : t(person.isDue ? 'status.due' : 'status.current'),
            'field.submitted': person.submittedDate,
            'field.validUntil': expiry && getCalendarDate(expiry, timezone),
            'field.level': overallLevel && t(`colour.${overallLevel}`),
            'field.score': person.score,
            'field.openRed': submittedAt && person.openRedCount,
            'field.openAmber': submittedAt && person.openAmberCount,
            'field.signedOff': person.signedOffDate,
            'field.signedOffBy': person.signerName,
            'field.lastCheckIn': person.lastCheckInDate,
        };
        return { userId: id, cells };
    });
}

export const peopleExport: TableExport = {
    title: 'sheet.people',
    auditEventType: 'people_exported',
    getColumns: caller => [
        'field.name',
        'field.email',
        'field.role',
        'field.joined',
        'field.assessment',
        'field.submitted',
        'field.validUntil',
        'field.level',
        'field.score',
        'field.openRed',
        'field.openAmber',
        'field.signedOff',
        'field.signedOffBy',
        ...(hasScope(caller, 'wellbeing') ? (['field.lastCheckIn'] as const) : []),
        'field.team',
        'field.left',
    ],
    async *generateBatches(context) {
        yield* generatePersonRows(context, 'people_list', listPeopleRows);
        yield* generateInviteRows(context);
    },
};
