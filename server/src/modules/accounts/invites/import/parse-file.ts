import { COUNT_LIMITS, isBlankText, nameSchema, type ImportSelection, type SkipReason } from '@nookwell/contract';
import { parseAddress, resemblesAddress, splitFields } from './addresses.ts';
import { readSheets, rejectFile } from './read-sheets.ts';
import { readTable, shortenText, type Row, type Table } from './read-table.ts';

const MAX_ROW_COUNT = COUNT_LIMITS.rowsPerInviteImport;
const MAX_COLUMN_COUNT = 500;

export type Upload = ImportSelection & { bytes: Uint8Array; isLayoutOnly?: boolean };
type PersonCells = { rowNumber: number; address?: string; team?: string };
type Person = { email: string; team: string | null };
/** One address of the file, or one row that should have held an address. */
export type ImportEntry = { rowNumber: number; value: string } & (Person | { reason: SkipReason });

function createEntry({ rowNumber, address = '', team = '' }: PersonCells): ImportEntry {
    if (team.includes('\uFFFD')) rejectFile('import_encoding_invalid', 'a team is not UTF-8', rowNumber);
    const value = shortenText(address);
    // A cell holds one person, so `john,smith@example.com` and a cell with two addresses are errors.
    const email = parseAddress(address) ?? parseAddress(splitFields(address).join());
    if (!email) return { rowNumber, value, reason: isBlankText(address) ? 'missing_email' : 'invalid_email' };
    const name = isBlankText(team) ? null : nameSchema.safeParse(team).data;
    return name === undefined ? { rowNumber, value, reason: 'invalid_team' } : { rowNumber, value, email, team: name };
}

/** A line of a list holds any number of addresses, with or without names. A line without one is kept whole. */
function splitLine({ rowNumber, cells }: Row): PersonCells[] {
    const addresses = splitFields(cells.join()).filter(resemblesAddress);
    return (addresses.length > 0 ? addresses : [cells.filter(Boolean).join()]).map(address => ({ rowNumber, address }));
}

function selectCells({ rows, columns, isList }: Table, { emailColumn, teamColumn }: ImportSelection): PersonCells[] {
    if (emailColumn === 'all' || (isList && (emailColumn ?? teamColumn) === undefined)) return rows.flatMap(splitLine);
    const indexes = columns.filter(column => column.hasAddresses).map(column => column.index);
    const index = indexes.find(index => (emailColumn === undefined ? indexes.length === 1 : index === emailColumn));
    if (index === undefined) rejectFile('import_column_required', `emailColumn must be one of ${indexes.join(', ')}`);
    return rows.map(({ rowNumber, cells }) => ({ rowNumber, address: cells[index], team: cells[teamColumn ?? -1] }));
}

/** The task of the worker thread. */
export async function parseFile({ bytes, isLayoutOnly, ...selection }: Upload) {
    const allSheets = await readSheets(bytes);
    const tables = allSheets.map(({ data }) => readTable(data));
    const table = tables[selection.sheet ?? tables.findIndex(Boolean)];
    if (!table) rejectFile('import_has_no_addresses', 'no row holds an e-mail address');

    const columns = table.isList ? [] : table.columns;
    const people = isLayoutOnly ? [] : selectCells(table, selection);
    if (Math.max(people.length, table.rows.length) > MAX_ROW_COUNT || columns.length > MAX_COLUMN_COUNT) {
        rejectFile('import_too_large', `the file has over ${MAX_ROW_COUNT} rows or ${MAX_COLUMN_COUNT} columns`);
    }
    const sheets = allSheets.flatMap(({ sheet }, index) => (tables[index] ? { index, name: sheet } : []));
    return { sheets, columns, entries: people.map(createEntry) };
}
