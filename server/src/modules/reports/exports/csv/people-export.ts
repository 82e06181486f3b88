import { getAssessmentExpiry, getCalendarDate, type RiskColour } from '@nookwell/contract';
import { sql } from 'kysely';
import { isAssessmentDue } from '../../../accounts/members/assessment-due.ts';
import { getVisibleColumns, isRiskItemVisible, type Viewer } from '../../../accounts/members/visibility.ts';
import { selectCalendarDate, type CsvExport, type ExportContext, type ExportRow } from './csv-export.ts';

function countOpenRisks(viewer: Viewer, colour: RiskColour) {
    return sql<number>`(
        select count(*) from risk_items
        where assessment_id = assessments.id and status = 'open' and colour = ${colour} and ${isRiskItemVisible(viewer)}
    )`;
}

async function listPeopleRows({ database, clock, caller, t }: ExportContext, userIds: string[]): Promise<ExportRow[]> {
    const { timezone, assessmentValidityDays } = caller;
    const visibleColumns = getVisibleColumns(caller);
    const people = await database
        .selectFrom('users')
        .leftJoin('assessments', join => join.onRef('userId', '=', 'users.id').on('status', '=', sql.lit('submitted')))
        .select(['users.id', 'users.role', 'submittedAt', visibleColumns.overallLevel.as('overallLevel')])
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
        const expiry = submittedAt && getAssessmentExpiry(submittedAt, assessmentValidityDays);
        const cells = {
            'field.role': t(`role.${person.role}`),
            'field.joined': person.joinedDate,
            'field.assessment': t(person.isDue ? 'status.due' : 'status.current'),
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

export const peopleExport: CsvExport = {
    fileName: 'people.csv',
    auditEventType: 'people_exported',
    recordType: 'people_list',
    includesInvites: true,
    columns: [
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
    ],
    wellbeingColumns: ['field.lastCheckIn'],
    listRows: listPeopleRows,
};
