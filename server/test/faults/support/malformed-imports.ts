import { MAX_INVITE_IMPORT_BYTES } from '@nookwell/contract';

const TABLE_START = 'name,email\nA,one@example.com\n';

/** Fills the largest accepted body, after `start`, with lines that each repeat `unit` for `lineLength` characters. */
function fillBody(start: string, unit: string, lineLength: number): Buffer {
    const line = `${unit.repeat(Math.floor(lineLength / unit.length))}\n`;
    const lineCount = Math.floor((MAX_INVITE_IMPORT_BYTES - start.length) / Buffer.byteLength(line));
    return Buffer.from(start + line.repeat(lineCount));
}

/** Bodies within the byte limit that multiply the work or memory of a parser. */
export const MALFORMED_IMPORTS = {
    'a list of one-letter fields': () => fillBody('', 'a,', 999_000),
    'a list of at signs': () => fillBody('', '@a ', 999_000),
    'a list of characters that expand under NFKC': () => fillBody('', '\uFDFA', 39_000),
    'a list of ligatures': () => fillBody('', '\uFB03,', 999_000),
    'a list of unordered combining marks': () =>
        fillBody('', '\u0301'.repeat(19_000) + '\u0316'.repeat(19_000), 38_000),
    'a list of invalid addresses': () => fillBody('', 'a@.', 528),
    'a list of separators': () => fillBody('', ', ', 54),
    'rows that could each be the header': () => fillBody('', 'mail,role,', 1000),
    'headers above rows of addresses': () => fillBody('mail,role\n'.repeat(50), 'a@,', 1000),
    'a table of empty cells': () => fillBody(TABLE_START, ',', 54),
    'a table of very wide rows': () => fillBody(TABLE_START, ' ,', 39_000),
    'a table of stray quotes': () => fillBody(TABLE_START, '"a', 1000),
    'a table with one unclosed quote': () => fillBody(`${TABLE_START}"`, 'a,', 1000),
    'a table of cells with many addresses': () =>
        fillBody(TABLE_START.replace('name,email\nA,', 'email,name\n'), '@a;', 39_000),
};
