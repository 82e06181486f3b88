import type { RiskItem } from '@nookwell/contract';
import { isRiskItemConfidential, isRiskItemVisible } from '../../../accounts/members/visibility.ts';
import { completedByName } from '../../../assessments/actions/queries.ts';
import { translateSection, type Translate } from '../messages.ts';
import { generatePersonRows, type PersonRow } from './person-rows.ts';
import { selectCalendarDate, type ExportContext, type TableExport } from './table-export.ts';

type SharedFields = Pick<RiskItem, 'section' | 'colour' | 'status'> & {
    submittedDate: string | null;
    supersededAt: string | null;
};

/** The current items, then the superseded ones that still have an open action. */
function selectRisks({ database, caller }: ExportContext, userIds: string[]) {
    return database
        .selectFrom('riskItems')
        .select(['riskItems.userId', 'section', 'colour', 'status', 'supersededAt'])
        .select(selectCalendarDate('riskItems.createdAt', caller.timezone).as('submittedDate'))
        .where('riskItems.orgId', '=', caller.orgId)
        .where('riskItems.userId', 'in', userIds)
        .where(isRiskItemVisible(caller))
        .where(eb =>
            eb('supersededAt', 'is', null).or(
                eb.exists(
                    eb
                        .selectFrom('actions')
                        .whereRef('riskItemId', '=', 'riskItems.id')
                        .where('completedAt', 'is', null)
                )
            )
        )
        .orderBy('supersededAt', order => order.desc().nullsFirst())
        .orderBy('colour');
}

function createSharedCells(t: Translate, { submittedDate, section, colour, status, supersededAt }: SharedFields) {
    return {
        'field.submitted': submittedDate,
        'field.section': translateSection(t, section),
        'field.colour': t(`colour.${colour}`),
        'field.status': supersededAt ? t('report.superseded') : t(`status.${status}`),
    };
}

/** One row per action of a risk item, the latest first. Only that row counts the item. */
async function listDetailedRows(context: ExportContext, userIds: string[]): Promise<PersonRow[]> {
    const { t, caller } = context;
    const risks = await selectRisks(context, userIds)
        .leftJoin('actions', 'actions.riskItemId', 'riskItems.id')
        .leftJoin('users as assignees', 'assignees.id', 'actions.assigneeId')
        .select(['title', 'severity', 'resolvedNote', 'kind', 'note', 'dueDate', 'completionNote', 'displayName'])
        .select(['instruction', 'isRequested', selectCalendarDate('confirmedAt', caller.timezone).as('confirmedDate')])
        .select(selectCalendarDate('resolvedAt', caller.timezone).as('resolvedDate'))
        .select(selectCalendarDate('completedAt', caller.timezone).as('completedDate'))
        .select(['riskItems.id', completedByName.as('completedByName')])
        .where(eb => eb.not(isRiskItemConfidential))
        .orderBy('severity', 'desc')
        .orderBy('title')
        .orderBy('riskItems.id')
        .orderBy('completedAt', order => order.desc().nullsFirst())
        .execute();
    return risks.map((risk, index) => ({
        userId: risk.userId,
        cells: {
            ...createSharedCells(t, risk),
            'field.risk': risk.title,
            'field.count': risk.id === risks[index - 1]?.id ? 0 : 1,
            'field.severity': risk.severity,
            'field.resolved': risk.resolvedDate,
            'field.resolvedNote': risk.resolvedNote,
            'field.action': risk.kind && t(risk.isRequested ? `kind.${risk.kind}` : 'kind.assigned'),
            'field.actionNote': risk.note,
            'field.assignee': risk.displayName,
            'field.dueDate': risk.dueDate,
            'field.actionCompleted': risk.completedDate,
            'field.completionNote': risk.completionNote,
            'field.instruction': risk.instruction,
            'field.confirmed': risk.confirmedDate,
            'field.completedBy': risk.completedByName,
        },
    }));
}

/** One row per person, section, colour and status of the confidential items. */
async function listCountRows(context: ExportContext, userIds: string[]): Promise<PersonRow[]> {
    const { t } = context;
    const groups = await selectRisks(context, userIds)
        .select(({ fn }) => fn.countAll<number>().as('riskCount'))
        .where(isRiskItemConfidential)
        .groupBy(['riskItems.userId', 'riskItems.createdAt', 'supersededAt', 'section', 'colour', 'status'])
        .orderBy('section')
        .orderBy('status')
        .execute();
    return groups.map(group => ({
        userId: group.userId,
        cells: { ...createSharedCells(t, group), 'field.risk': t('withheldRisk'), 'field.count': group.riskCount },
    }));
}

async function listRiskRows(context: ExportContext, userIds: string[]): Promise<PersonRow[]> {
    return [...(await listDetailedRows(context, userIds)), ...(await listCountRows(context, userIds))];
}

export const risksExport: TableExport = {
    title: 'sheet.risks',
    auditEventType: 'risks_exported',
    getColumns: () => [
        'field.name',
        'field.email',
        'field.submitted',
        'field.section',
        'field.risk',
        'field.count',
        'field.colour',
        'field.severity',
        'field.status',
        'field.resolved',
        'field.resolvedNote',
        'field.action',
        'field.actionNote',
        'field.assignee',
        'field.dueDate',
        'field.actionCompleted',
        'field.completionNote',
        'field.team',
        'field.left',
        'field.instruction',
        'field.confirmed',
        'field.completedBy',
    ],
    generateBatches: context => generatePersonRows(context, 'risks', listRiskRows),
};
