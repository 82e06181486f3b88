import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { MAX_INVITE_IMPORT_BYTES, type ErrorCode } from '@nookwell/contract';
import { strFromU8, strToU8, unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { parseAddress } from './addresses.ts';

const MAX_CELL_COUNT = 1_000_000;
// The name in `"Doe, Jane" <jane@example.com>`, as a mail client copies it, is not valid CSV.
const QUOTED_DISPLAY_NAME = /"[^"\n]*[^",;|\t\n]" *(?=<[^\s<>@"]+@)/g;
// A spreadsheet writes these for formatting alone, down to row 1,048,576.
const EMPTY_XML_ROW = /<row\b[^<>]*(?:\/>|>(?:<c\b[^<>]*\/>)*<\/row>)/g;

/** An error keeps only its `message` and `cause` between threads. */
export function rejectFile(code: ErrorCode, message: string, rowNumber?: number): never {
    throw new Error(message, { cause: { code, message, rowNumber } });
}

/** Also rejects NaN, the count for a malformed cell reference. */
function assertCellCount(cellCount: number): void {
    if (!(cellCount < MAX_CELL_COUNT)) rejectFile('import_too_large', `the file has ${MAX_CELL_COUNT} cells or more`);
}

function readCsv(text: string): string[][] {
    if (text.includes('\u0000')) rejectFile('import_unreadable', 'the body is neither text nor .xlsx');
    // A quote inside a cell counts as a separator, because Papa Parse keeps an error object for each.
    assertCellCount(text.split(/[,;|\t\n]|(?<![,;|\t\n])"(?![,;|\t\n])/, MAX_CELL_COUNT).length);

    // Papa Parse's own guess needs rows of equal length. The right delimiter splits most rows, and isolates addresses.
    function getScore(delimiter: string): number {
        const rows = Papa.parse<string[]>(text.slice(0, 30_000), { delimiter }).data;
        return rows.filter(row => row.length > 1).length + rows.filter(row => row.some(parseAddress)).length;
    }
    const [delimiter] = [',', ';', '\t', '|'].sort((first, second) => getScore(second) - getScore(first));
    const { data, errors } = Papa.parse<string[]>(text.replace(QUOTED_DISPLAY_NAME, ''), { delimiter });
    const rowNumber = errors[0] && Number(errors[0].row) + 1;
    return rowNumber ? rejectFile('import_unreadable', `row ${rowNumber} has an unbalanced quote`, rowNumber) : data;
}

/** The workbook reader fills in every cell up to the last row and column that a reference such as `r="B12"` names. */
function countCells(xml: string): number {
    let [rowCount, columnCount] = [0, 1];
    for (const [, letters = '', digits] of xml.matchAll(/(?<!xmlns:)\br\s*=\s*["']([A-Z]*)([^"']*)/g)) {
        const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
        [rowCount, columnCount] = [Math.max(rowCount, Number(digits)), Math.max(columnCount, columnNumber)];
    }
    return rowCount * columnCount;
}

/** The workbook reader has no limits, so it gets a checked, uncompressed copy. No part outgrows its declared size. */
function unpackWorkbook(bytes: Uint8Array): Buffer {
    let [byteCount, cellCount] = [0, 0];
    function acceptPart({ name, size, originalSize }: UnzipFileInfo): boolean {
        if (!/\.(xml|rels)$/.test(name)) return false;
        byteCount += Math.max(size, originalSize);
        if (byteCount > MAX_INVITE_IMPORT_BYTES) rejectFile('import_too_large', 'the workbook unpacks to over 5 MiB');
        return true;
    }
    const parts = unzipSync(bytes, { filter: acceptPart });
    for (const [name, part] of Object.entries(parts)) {
        const xml = strFromU8(part).replace(EMPTY_XML_ROW, '');
        if (xml.includes('sheetData')) cellCount += countCells(xml);
        parts[name] = strToU8(xml);
    }
    assertCellCount(cellCount);
    return Buffer.from(zipSync(parts, { level: 0 }));
}

/** Returns the sheets of a workbook, or text as one sheet without a name. */
export async function readSheets(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
    if (strFromU8(bytes.subarray(0, 4)) === 'PK\u0003\u0004') return readWorkbook(unpackWorkbook(bytes));
    return [{ sheet: '', data: readCsv(legacyHookDecode(bytes).replace(/\r\n?/g, '\n')) }];
}
