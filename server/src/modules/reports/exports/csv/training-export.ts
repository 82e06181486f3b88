import { selectCalendarDate, type CsvExport, type ExportContext, type ExportRow } from './csv-export.ts';

async function listCompletionRows({ database, caller, t }: ExportContext, userIds: string[]): Promise<ExportRow[]> {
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

export const trainingExport: CsvExport = {
    fileName: 'training.csv',
    auditEventType: 'training_exported',
    recordType: 'training',
    columns: ['field.training', 'field.type', 'field.completed'],
    listRows: listCompletionRows,
};
