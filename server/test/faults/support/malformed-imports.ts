import { MAX_INVITE_IMPORT_BYTES } from '@nookwell/contract';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { createWorkbook } from '../../create-workbook.ts';

const TABLE_START = 'name,email\nA,one@example.com\n';
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const WORKBOOK_PARTS = unzipSync(await createWorkbook({ Staff: [['one@example.com']] }));

/** Fills the largest accepted body, after `start`, with lines that each repeat `unit` for `lineLength` characters. */
function fillBody(start: string, unit: string, lineLength: number): Buffer {
    const line = `${unit.repeat(Math.floor(lineLength / unit.length))}\n`;
    const lineCount = Math.floor((MAX_INVITE_IMPORT_BYTES - start.length) / Buffer.byteLength(line));
    return Buffer.from(start + line.repeat(lineCount));
}

function createWorkbookFromXml(sheetData: string): Buffer {
    const sheet = strToU8(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`);
    return Buffer.from(zipSync({ ...WORKBOOK_PARTS, [SHEET_PATH]: sheet }));
}

/** A workbook whose directory declares 1,000 bytes for a sheet of 50 MB. */
function createUnderstatedWorkbook(): Buffer {
    const bytes = createWorkbookFromXml(' '.repeat(50_000_000));
    // In a central directory entry, the unpacked size is 22 bytes before the name.
    bytes.writeUInt32LE(1000, bytes.lastIndexOf(SHEET_PATH) - 22);
    return bytes;
}

/**
 * Bodies within the byte limit that multiply the work or memory of a parser. Each entry has a description, the
 * expected error code or 'preview', and the function that creates the body.
 */
export const MALFORMED_IMPORTS = [
    ['a list of one-letter fields', 'import_too_large', () => fillBody('', 'a,', 999_000)],
    ['a list of at signs', 'import_has_no_addresses', () => fillBody('', '@a ', 39_000)],
    ['a list of characters that expand under NFKC', 'import_has_no_addresses', () => fillBody('', '\uFDFA', 39_000)],
    ['a list of ligatures', 'import_has_no_addresses', () => fillBody('', '\uFB03,', 999_000)],
    [
        'a list of unordered combining marks',
        'import_has_no_addresses',
        () => fillBody('', '\u0301'.repeat(19_000) + '\u0316'.repeat(19_000), 38_000),
    ],
    ['a list of invalid addresses', 'preview', () => fillBody('one@example.com\n', 'a@.', 528)],
    ['a table of empty cells', 'import_too_large', () => fillBody(TABLE_START, ',', 54)],
    ['a table of 10,000 full rows', 'preview', () => fillBody(TABLE_START, 'abcdefghi,', 530)],
    ['a table of very wide rows', 'import_too_large', () => fillBody(TABLE_START, 'abcdefghi,', 39_000)],
    ['a table of stray quotes', 'import_too_large', () => fillBody(TABLE_START, '"a', 1000)],
    ['a table with one unclosed quote', 'import_unreadable', () => fillBody(`${TABLE_START}"`, 'abcdefghi,', 1000)],
    ['a workbook that unpacks to 50 MB', 'import_too_large', () => createWorkbookFromXml(' '.repeat(50_000_000))],
    ['a workbook that understates its size', 'import_unreadable', createUnderstatedWorkbook],
    [
        'a workbook with one cell in its last row and column',
        'import_too_large',
        () => createWorkbookFromXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    ],
];
