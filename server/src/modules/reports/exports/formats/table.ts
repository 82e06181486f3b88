import { setImmediate } from 'node:timers/promises';
import type { MessageKey } from '../messages.ts';
import type { Cells, ExportContext, TableExport } from '../tables/table-export.ts';

const ROWS_PER_CHUNK = 100;

export type ColumnFormat = 'date' | 'dateTime' | 'name' | 'paragraph' | 'short';
export type Row = Cells[MessageKey][];

/** What a file format receives. A date is `yyyy-MM-dd`, and a date with its time `yyyy-MM-dd HH:mm:ss`. */
export type Table = {
    title: string;
    columns: { header: string; format: ColumnFormat }[];
    chunks: AsyncIterable<Row[]>;
};

/** An unlisted column is `short`. */
const COLUMN_FORMATS: Partial<Record<MessageKey, ColumnFormat>> = {
    'field.joined': 'date',
    'field.left': 'date',
    'field.submitted': 'date',
    'field.validUntil': 'date',
    'field.signedOff': 'date',
    'field.lastCheckIn': 'date',
    'field.resolved': 'date',
    'field.confirmed': 'date',
    'field.dueDate': 'date',
    'field.actionCompleted': 'date',
    'field.completed': 'date',
    'field.recorded': 'date',
    'field.firstDayOff': 'date',
    'field.lastDayOff': 'date',
    'field.reportedOn': 'date',
    'field.time': 'dateTime',
    'field.originalTime': 'dateTime',
    'field.name': 'name',
    'field.email': 'name',
    'field.team': 'name',
    'field.signedOffBy': 'name',
    'field.assignee': 'name',
    'field.event': 'name',
    'field.actor': 'name',
    'field.subject': 'name',
    'field.recorder': 'name',
    'field.timezone': 'name',
    'field.location': 'name',
    'field.equipment': 'name',
    'field.reportMethod': 'name',
    'field.reportReference': 'name',
    'field.risk': 'paragraph',
    'field.resolvedNote': 'paragraph',
    'field.instruction': 'paragraph',
    'field.actionNote': 'paragraph',
    'field.completionNote': 'paragraph',
    'field.training': 'paragraph',
    'field.detail': 'paragraph',
    'field.description': 'paragraph',
    'field.injury': 'paragraph',
    'field.cause': 'paragraph',
    'field.actionTaken': 'paragraph',
};

/** A batch of people can have thousands of rows. Encoding is synchronous, so other requests run between chunks. */
async function* generateChunks(batches: AsyncIterable<Cells[]>, keys: MessageKey[]): AsyncGenerator<Row[]> {
    for await (const batch of batches) {
        for (let index = 0; index < batch.length; index += ROWS_PER_CHUNK) {
            yield batch.slice(index, index + ROWS_PER_CHUNK).map(cells => keys.map(key => cells[key]));
            await setImmediate();
        }
    }
}

export function createTable(context: ExportContext, tableExport: TableExport): Table {
    const keys = tableExport.getColumns(context.caller);
    return {
        title: context.t(tableExport.title),
        columns: keys.map(key => ({ header: context.t(key), format: COLUMN_FORMATS[key] ?? 'short' })),
        chunks: generateChunks(tableExport.generateBatches(context), keys),
    };
}
