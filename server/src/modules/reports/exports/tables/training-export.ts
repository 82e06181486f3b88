import { generatePersonRows, type PersonRow } from './person-rows.ts';
import { selectCalendarDate, type ExportContext, type TableExport } from './table-export.ts';

async function listCompletionRows({ database, caller, t }: ExportContext, userIds: string[]): Promise<PersonRow[]> {
    const completions = await database
        .selectFrom('trainingCompletions')
        .innerJoin('trainingItems', 'trainingItems.id', 'trainingCompletions.trainingId')
        .select(['userId', 'title', 'type', selectCalendarDate('completedAt', caller.timezone).as('completedDate')])
        .where('userId', 'in', userIds)
        .orderBy('title')
        .execute();
    return completions.map(({ userId, title, type, completedDate }) => ({
        userId,
        cells: { 'field.training': title, 'field.type': t(`type.${type}`), 'field.completed': completedDate },
    }));
}

export const trainingExport: TableExport = {
    title: 'sheet.training',
    auditEventType: 'training_exported',
    getColumns: () => [
        'field.name',
        'field.email',
        'field.training',
        'field.type',
        'field.completed',
        'field.team',
        'field.left',
    ],
    generateBatches: context => generatePersonRows(context, 'training', listCompletionRows),
};
