import Papa from 'papaparse';
import { ApiError } from '../../../http/errors.ts';

const MAX_ROW_LENGTH = 100_000;

/**
 * Yields the rows of CSV text with their indexes. Papa Parse allocates an object for each stray quote of its input,
 * so it gets `MAX_ROW_LENGTH` characters at a time.
 */
export function* readRows(text: string, delimiter: string): Generator<[number, string[]]> {
    let rowIndex = 0;
    let offset = 0;
    while (offset < text.length) {
        const results: Papa.ParseStepResult<string[]>[] = [];
        const endOffset = offset + MAX_ROW_LENGTH;
        Papa.parse<string[]>(text.slice(offset, endOffset), {
            delimiter,
            newline: '\n',
            step: result => results.push(result),
        });
        // The last row may continue after `endOffset`, so the next iteration starts with it.
        if (endOffset < text.length) results.pop();

        for (const { data, errors } of results) {
            // The rows after an unbalanced quote would be read as one cell.
            if (errors.length > 0)
                throw new ApiError('import_unreadable', `row ${rowIndex + 1} has an unbalanced quote`);
            yield [rowIndex++, data];
        }
        if (endOffset >= text.length) return;

        const parsedLength = results.at(-1)?.meta.cursor;
        if (!parsedLength) {
            const cause = `an unbalanced quote, or more than ${MAX_ROW_LENGTH} characters`;
            throw new ApiError('import_unreadable', `row ${rowIndex + 1} has ${cause}`);
        }
        offset += parsedLength;
    }
}
