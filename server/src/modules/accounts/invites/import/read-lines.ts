import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { COUNT_LIMITS } from '@nookwell/contract';
import { ApiError } from '../../../../http/errors.ts';

/** Above the 32,767 characters of a spreadsheet cell. */
export const MAX_SEGMENT_LENGTH = 40_000;
// Empty rows and cells of several lines do not count as rows, but still take time.
const MAX_LINE_COUNT = 10 * COUNT_LIMITS.rowsPerInviteImport;
const CHUNK_BYTES = 8192;

/** Returns the length of `text` up to and including its last separator, or failing that its last space. */
function getSegmentLength(text: string): number {
    const separatorIndex = Math.max(...[',', ';', '|', '\t'].map(separator => text.lastIndexOf(separator)));
    const segmentLength = 1 + (separatorIndex >= 0 ? separatorIndex : text.lastIndexOf(' '));
    if (segmentLength === 0) {
        throw new ApiError('import_unreadable', `a field has more than ${MAX_SEGMENT_LENGTH} characters`);
    }
    return segmentLength;
}

/**
 * Yields the lines of a file, each ending in `\n` but the last. No string is large, which bounds memory and the time
 * per item: a long line, such as a whole pasted list, is yielded in segments that end at a separator.
 */
export function* readLines(bytes: Uint8Array): Generator<string> {
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
    let lineCount = 0;
    let remainder = '';
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        const stream = offset + CHUNK_BYTES < bytes.length;
        const text = remainder + decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream });
        if (text.includes('\u0000')) {
            throw new ApiError('import_unreadable', 'the body is not text; save the spreadsheet as CSV');
        }
        // A final \r may be followed by the \n of the next chunk.
        const lines = text.split(/\r\n|\n|\r(?!$)/);
        remainder = lines.pop() ?? '';
        lineCount += lines.length;
        if (lineCount > MAX_LINE_COUNT) {
            throw new ApiError('import_too_large', `the file has more than ${MAX_LINE_COUNT} lines`);
        }
        for (const line of lines) yield `${line}\n`;

        if (remainder.length > MAX_SEGMENT_LENGTH) {
            const segmentLength = getSegmentLength(remainder);
            yield remainder.slice(0, segmentLength);
            remainder = remainder.slice(segmentLength);
        }
    }
    yield remainder.replace(/\r$/, '');
}
