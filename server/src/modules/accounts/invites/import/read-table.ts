import { isBlankText } from '@nookwell/contract';
import { parseAddress, resemblesAddress, splitFields } from './addresses.ts';

export type Row = { rowNumber: number; cells: string[] };
export type Table = NonNullable<ReturnType<typeof readTable>>;

export const shortenText = (text = '') => text.slice(0, 300).toWellFormed();
const formatCell = (value: unknown) => (value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? ''));
const hasAddress = (cell: string) => splitFields(cell).some(parseAddress);

/** Returns the filled rows below any title and header, and their filled columns. Undefined without an address. */
export function readTable(data: unknown[][]) {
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

    const cellsByColumn: string[][] = [];
    for (const { cells } of rows) cells.forEach((cell, index) => cell && (cellsByColumn[index] ??= []).push(cell));
    const columns = cellsByColumn.flatMap((cells, index) => ({
        index,
        name: shortenText(header?.cells[index]),
        samples: [...new Set(cells)].slice(0, 3).map(shortenText),
        hasAddresses: cells.some(hasAddress),
    }));
    // In one column, or one line without a header, the addresses are different people's.
    const isList = columns.length === 1 || (rows.length === 1 && columns.filter(({ name }) => name).length < 2);
    return { rows, columns, isList };
}
