import { setImmediate } from 'node:timers/promises';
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
const TIME_SLICE_MS = 10;

function readEntries(lines: string[]): Generator<RawEntry | null> {
    const layout = findTableLayout(lines);
    if (!layout) return readList(lines, 0);
    return layout.columnCount > 1 ? readTable(lines, layout) : readList(lines, layout.headerRowIndex + 1);
}

/** Parses a CSV file or a pasted list of addresses. Other requests are served between its time slices. */
export async function parseInviteFile(bytes: Uint8Array): Promise<ImportEntry[]> {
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

    const entries: ImportEntry[] = [];
    let hasAddress = false;
    let sliceStartMs = 0;
    for (const rawEntry of readEntries(lines)) {
        if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
            await setImmediate();
            sliceStartMs = performance.now();
        }
        if (!rawEntry) continue;
        if (entries.length === MAX_ROW_COUNT) {
            throw new ApiError('import_too_large', `the file has more than ${MAX_ROW_COUNT} rows; split it`);
        }
        hasAddress ||= rawEntry.address.includes('@');
        entries.push(validateEntry(rawEntry));
    }
    if (!hasAddress) throw new ApiError('import_has_no_addresses', 'no row holds an e-mail address');
    return entries;
}
