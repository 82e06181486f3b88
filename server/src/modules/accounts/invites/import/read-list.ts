import { isRoleWord, splitFields, type RawEntry } from './entries.ts';

const LIST_MARKER = /^\s*([-*•]|\d+[.)])\s/;

/** A mistyped address without an `@`, such as `name.example.com`, is reported, whereas a person's name is not. */
function resemblesAddress(field: string): boolean {
    return field.includes('@') || (!field.includes(' ') && /\w\.[a-z]{2}/i.test(field));
}

/**
 * Reads lines that have no header: any number of addresses each, with or without display names.
 * A line with one address may end in its role. Yields null for a line without an entry.
 */
export function* readList(lines: Iterable<string>, firstRowIndex: number): Generator<RawEntry | null> {
    let lineEndCount = 0;
    for (const line of lines) {
        const rowNumber = lineEndCount + 1;
        if (line.endsWith('\n')) lineEndCount++;
        const fields = rowNumber <= firstRowIndex ? [] : splitFields(line.replace(LIST_MARKER, ''));
        const lastField = fields.at(-1);
        if (lastField === undefined) {
            yield null;
            continue;
        }

        const addresses = fields.filter(resemblesAddress);
        const role = addresses.length === 1 && isRoleWord(lastField) ? lastField : '';
        if (addresses.length === 0) yield { rowNumber, address: lastField, role: '' };
        for (const address of addresses) yield { rowNumber, address, role };
    }
}
