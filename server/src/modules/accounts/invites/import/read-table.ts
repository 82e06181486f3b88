import { isBlankText, type ImportColumn } from '@nookwell/contract';
import { hasAddress, resemblesAddress } from './addresses.ts';

export type Row = { rowNumber: number; cells: string[] };
/** `isList`: one column, or one line without a header, so its addresses are different people's. */
export type Table = { rows: Row[]; columns: ImportColumn[]; isList: boolean };

export const shortenText = (text = '') => text.slice(0, 300).toWellFormed();
const formatCell = (value: unknown) => (value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? ''));

function getColumns(rows: Row[], header?: Row): ImportColumn[] {
    const columns: Record<number, ImportColumn> = {};
    function addCell(cell: string, index: number) {
        if (cell === '') return;
        columns[index] ??= { index, name: shortenText(header?.cells[index]), samples: [], hasAddresses: false };
        const column = columns[index];
        if (column.samples.length < 3) column.samples = [...new Set([...column.samples, shortenText(cell)])];
        column.hasAddresses ||= hasAddress(cell);
    }
    for (const { cells } of rows) cells.forEach(addCell);
    return Object.values(columns);
}

/** Returns the filled rows below any title and header, and their filled columns. Undefined without an address. */
export function readTable(data: unknown[][]): Table | undefined {
    const filledRows = data
        .map((row, index) => ({ rowNumber: index + 1, cells: row.map(value => formatCell(value).trim()) }))
        .filter(({ cells }) => !cells.every(isBlankText));
    const firstAddressIndex = filledRows.findIndex(({ cells }) => cells.some(hasAddress));
    const addressColumn = filledRows[firstAddressIndex]?.cells.findIndex(hasAddress);
    if (addressColumn === undefined) return undefined;

    // The header is the first of the widest rows above the addresses; a title is narrower.
    const [header] = filledRows
        .slice(0, firstAddressIndex)
        .filter(({ cells }) => cells[addressColumn] && !resemblesAddress(cells[addressColumn]))
        .sort((first, second) => second.cells.filter(Boolean).length - first.cells.filter(Boolean).length);
    const rows = filledRows.filter(({ rowNumber }) => rowNumber > (header?.rowNumber ?? 0));

    const columns = getColumns(rows, header);
    const isList = columns.length === 1 || (rows.length === 1 && columns.filter(({ name }) => name).length < 2);
    return { rows, columns, isList };
}
