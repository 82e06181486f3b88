import { COUNT_LIMITS, isBlankText, nameSchema, type ImportSelection, type SkipReason } from '@nookwell/contract';
import { parseAddress, resemblesAddress, splitFields } from './addresses.ts';
import { readSheets, rejectFile } from './read-sheets.ts';
import { readTable, shortenText, type Row, type Table } from './read-table.ts';

const MAX_ROW_COUNT = COUNT_LIMITS.rowsPerInviteImport;
const MAX_COLUMN_COUNT = 500;

type ParsedCells = { email: string; team?: string } | { reason: SkipReason };
/** One address of the file, or one row that should have held an address. */
export type ImportEntry = { rowNumber: number; value: string } & ParsedCells;

function createEntry(rowNumber: number, addressCell = '', teamCell = ''): ImportEntry {
    if (teamCell.includes('\uFFFD')) rejectFile('import_encoding_invalid', `the team in row ${rowNumber} is not UTF-8`);
    const row = { rowNumber, value: shortenText(addressCell) };
    // A cell holds one person, so `john,smith@example.com` and a cell with two addresses are errors.
    const fields = splitFields(addressCell);
    const email = fields.filter(field => field.includes('@')).length === 1 && parseAddress(fields.join());
    if (!email) return { ...row, reason: fields.length === 0 ? 'missing_email' : 'invalid_email' };
    const team = nameSchema.safeParse(teamCell).data;
    return team || isBlankText(teamCell) ? { ...row, email, team } : { ...row, reason: 'invalid_team' };
}

/** A line of a list holds any number of addresses, with or without names. A line without one is reported. */
function readLine({ rowNumber, cells }: Row): ImportEntry[] {
    const addresses = splitFields(cells.join()).filter(resemblesAddress);
    const texts = addresses.length > 0 ? addresses.slice(0, MAX_ROW_COUNT + 1) : [cells.filter(Boolean).join()];
    return texts.map(text => createEntry(rowNumber, text));
}

/** Undefined when several columns hold addresses and `emailColumn` names none. */
function readEntries({ rows, columns, isList }: Table, { emailColumn, teamColumn }: ImportSelection) {
    if (emailColumn === 'all' || (isList && (emailColumn ?? teamColumn) === undefined)) return rows.flatMap(readLine);
    const addressColumns = columns.filter(
        ({ index, hasAddresses }) => hasAddresses && index === (emailColumn ?? index)
    );
    const [column] = addressColumns;
    if (!column || addressColumns.length > 1) return undefined;
    return rows.map(({ rowNumber, cells }) => createEntry(rowNumber, cells[column.index], cells[teamColumn ?? -1]));
}

/** The task of the worker thread. */
export async function parseFile({ bytes, ...selection }: ImportSelection & { bytes: Uint8Array }) {
    const allSheets = await readSheets(bytes);
    const tables = allSheets.map(({ data }) => readTable(data));
    const table = tables[selection.sheet ?? tables.findIndex(Boolean)];
    if (!table) rejectFile('import_has_no_addresses', 'no row holds an e-mail address');

    const columns = table.isList ? [] : table.columns;
    const entries = readEntries(table, selection);
    if ((entries ?? table.rows).length > MAX_ROW_COUNT || columns.length > MAX_COLUMN_COUNT) {
        rejectFile('import_too_large', `the file has over ${MAX_ROW_COUNT} rows or ${MAX_COLUMN_COUNT} columns`);
    }
    const sheets = allSheets.flatMap(({ sheet }, index) => (tables[index] ? { index, name: sheet } : []));
    return { sheets, columns, entries };
}
