import { setImmediate } from 'node:timers/promises';
import { COUNT_LIMITS } from '@nookwell/contract';
import { ApiError } from '../../../../http/errors.ts';
import { validateEntry, type ImportEntry, type RawEntry } from './entries.ts';
import { readLines } from './read-lines.ts';
import { readList } from './read-list.ts';
import { findTableLayout, readTable } from './read-table.ts';

const MAX_ROW_COUNT = COUNT_LIMITS.rowsPerInviteImport;
const TIME_SLICE_MS = 10;

function readEntries(bytes: Uint8Array): Generator<RawEntry | null> {
    const layout = findTableLayout(readLines(bytes));
    const lines = readLines(bytes);
    if (!layout) return readList(lines, 0);
    return layout.columnCount > 1 ? readTable(lines, layout) : readList(lines, layout.headerRowIndex + 1);
}

/** Parses a CSV file or a pasted list of addresses. Other requests are served between its time slices. */
export async function parseInviteFile(bytes: Uint8Array): Promise<ImportEntry[]> {
    const entries: ImportEntry[] = [];
    let hasAddress = false;
    let sliceStartMs = 0;
    for (const rawEntry of readEntries(bytes)) {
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
