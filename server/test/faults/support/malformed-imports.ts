import { MAX_INVITE_IMPORT_BYTES } from '@nookwell/contract';

const TABLE_START = 'name,email\nA,one@example.com\n';

/** Fills the largest accepted body, after `start`, with lines that each repeat `unit` for `lineLength` characters. */
function fillBody(start: string, unit: string, lineLength: number): Buffer {
    const line = `${unit.repeat(Math.floor(lineLength / unit.length))}\n`;
    const lineCount = Math.floor((MAX_INVITE_IMPORT_BYTES - start.length) / Buffer.byteLength(line));
    return Buffer.from(start + line.repeat(lineCount));
}

/**
 * Bodies within the byte limit that multiply the work or memory of a parser. Each entry has a description, the
 * expected error code or 'preview', and the function that creates the body.
 */
export const MALFORMED_IMPORTS = [
    ['a list of one-letter fields', 'import_has_no_addresses', () => fillBody('', 'a,', 999_000)],
    ['a list of at signs', 'import_too_large', () => fillBody('', '@a ', 999_000)],
    ['a list of characters that expand under NFKC', 'import_has_no_addresses', () => fillBody('', '\uFDFA', 39_000)],
    ['a list of ligatures', 'import_has_no_addresses', () => fillBody('', '\uFB03,', 999_000)],
    [
        'a list of unordered combining marks',
        'import_has_no_addresses',
        () => fillBody('', '\u0301'.repeat(19_000) + '\u0316'.repeat(19_000), 38_000),
    ],
    ['a list of invalid addresses', 'preview', () => fillBody('', 'a@.', 528)],
    ['a list of separators', 'import_has_no_addresses', () => fillBody('', ', ', 54)],
    ['rows that could each be the header', 'import_has_no_addresses', () => fillBody('', 'mail,role,', 1000)],
    ['headers above rows of addresses', 'preview', () => fillBody('mail,role\n'.repeat(50), 'a@,', 1000)],
    ['a table of empty cells', 'preview', () => fillBody(TABLE_START, ',', 54)],
    ['a table of very wide rows', 'preview', () => fillBody(TABLE_START, ' ,', 39_000)],
    ['a table of stray quotes', 'import_unreadable', () => fillBody(TABLE_START, '"a', 1000)],
    ['a table with one unclosed quote', 'import_unreadable', () => fillBody(`${TABLE_START}"`, 'a,', 1000)],
    ['a table of cells with many addresses', 'preview', () => fillBody('email,name\none@example.com\n', '@a;', 39_000)],
];
