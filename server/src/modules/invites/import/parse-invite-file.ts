import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { COUNT_LIMITS } from '@nookwell/contract';
import { ApiError } from '../../../http/errors.ts';
import { validateEntry, type ImportEntry, type RawEntry } from './entries.ts';
import { readList } from './read-list.ts';
import { findTableLayout, readTable } from './read-table.ts';

const MAX_ROW_COUNT = COUNT_LIMITS.rowsPerInviteImport;
// Empty rows and cells of several lines do not count as rows, but still cost memory.
const MAX_LINE_COUNT = 10 * MAX_ROW_COUNT;
// A pasted list can hold every address, with its name, on one line.
const MAX_LINE_LENGTH = 100 * MAX_ROW_COUNT;

function readEntries(lines: string[]): Generator<RawEntry> {
    const layout = findTableLayout(lines);
    if (!layout) return readList(lines, 0);
    return layout.columnCount > 1 ? readTable(lines, layout) : readList(lines, layout.headerRowIndex + 1);
}

/** Parses a CSV file or a pasted list of addresses. */
export function parseInviteFile(bytes: Uint8Array): ImportEntry[] {
    const text = legacyHookDecode(bytes, 'utf-8');
    if (text.includes('\u0000')) {
        throw new ApiError('import_unreadable', 'the body is not text; save the spreadsheet as CSV');
    }
    const lines = text.split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
    if (lines.length > MAX_LINE_COUNT) {
        throw new ApiError('import_too_large', `the file has more than ${MAX_LINE_COUNT} lines`);
    }
    if (lines.some(line => line.length > MAX_LINE_LENGTH)) {
        throw new ApiError('import_too_large', `a line has more than ${MAX_LINE_LENGTH} characters`);
    }

    const rawEntries: RawEntry[] = [];
    for (const entry of readEntries(lines)) {
        if (rawEntries.length === MAX_ROW_COUNT) {
            throw new ApiError('import_too_large', `the file has more than ${MAX_ROW_COUNT} rows; split it`);
        }
        rawEntries.push(entry);
    }
    if (!rawEntries.some(entry => entry.address.includes('@'))) {
        throw new ApiError('import_has_no_addresses', 'no row holds an e-mail address');
    }
    return rawEntries.map(validateEntry);
}
