import Papa from 'papaparse';
import { ApiError } from '../../../../http/errors.ts';
import { MAX_SEGMENT_LENGTH } from './read-lines.ts';

const BATCH_LENGTH = 8192;

/** Yields the rows of CSV lines with their indexes. It parses in batches: Papa Parse keeps an object per stray quote. */
export function* readRows(lines: Iterable<string>, delimiter: string): Generator<[number, string[]]> {
    let rowIndex = 0;

    /** Returns the text of the last row unless `isLastBatch`, since the next batch may continue that row. */
    function* parseBatch(text: string, isLastBatch: boolean): Generator<[number, string[]], string> {
        const results: Papa.ParseStepResult<string[]>[] = [];
        Papa.parse<string[]>(text, { delimiter, newline: '\n', step: result => results.push(result) });
        if (!isLastBatch) results.pop();
        for (const { data, errors } of results) {
            // The rows after an unbalanced quote would be read as one cell.
            if (errors[0]) throw new ApiError('import_unreadable', `row ${rowIndex + 1} has an unbalanced quote`);
            yield [rowIndex++, data];
        }
        return text.slice(results.at(-1)?.meta.cursor);
    }

    let partialRow = '';
    let batch = '';
    for (const line of lines) {
        batch += line;
        if (batch.length < BATCH_LENGTH) continue;
        partialRow = yield* parseBatch(partialRow + batch, false);
        batch = '';
        if (partialRow.length > MAX_SEGMENT_LENGTH) {
            const cause = `an unbalanced quote, or more than ${MAX_SEGMENT_LENGTH} characters`;
            throw new ApiError('import_unreadable', `row ${rowIndex + 1} has ${cause}`);
        }
    }
    yield* parseBatch(partialRow + batch, true);
}
