import Papa from 'papaparse';
import { normaliseCell, parseAddress, splitFields, type RawEntry } from './entries.ts';
import { readRows } from './read-rows.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 100;
const HEADER_SEARCH_LENGTH = 30_000;
const MAX_HEADER_LENGTH = 60;

const EMAIL_HEADER = /mail|correo/;
const WORK_HEADER = /work|business|company|geschäftlich|dienstlich|trabajo|empresa/;
const OTHER_PERSON_HEADER = /manager|supervisor|emergency|vorgesetzt|notfall|responsable|jefe|emergencia/;
const ROLE_HEADER = /^((user|nookwell|app)[ _-]?)?(role|rolle|rol|access|permissions?|berechtigung|permisos?)$/;

interface TableLayout {
    delimiter: string;
    headerRowIndex: number;
    columnCount: number;
    emailColumnIndex: number;
    /** -1 without a role column. */
    roleColumnIndex: number;
    /** The number of valid addresses among the rows searched; the right delimiter yields the most. */
    addressCount: number;
}

function hasAddress(row: string[]): boolean {
    return row.some(cell => cell.includes('@'));
}

function rankEmailHeader(header: string): number {
    if (!EMAIL_HEADER.test(header)) return 0;
    return WORK_HEADER.test(header) ? 2 : 1;
}

/** Returns the layout that results if `rows[headerRowIndex]` is the header, or undefined if it cannot be. */
function getLayout(rows: string[][], headerRowIndex: number, delimiter: string): TableLayout | undefined {
    const headers = (rows[headerRowIndex] ?? []).map(cell =>
        cell.length > MAX_HEADER_LENGTH ? '' : normaliseCell(cell).normalize()
    );
    const roleColumnIndex = headers.findIndex(header => ROLE_HEADER.test(header));
    const dataRows = rows.slice(headerRowIndex + 1);
    if (hasAddress(headers)) return undefined;

    // Beside a role header, the address column may have any name.
    const [emailColumn] = headers
        .map((header, index) => ({ header, index, rank: rankEmailHeader(header) }))
        .filter(({ header, rank }) => (rank > 0 || roleColumnIndex >= 0) && !OTHER_PERSON_HEADER.test(header))
        .filter(({ index }) => dataRows.some(row => row[index]?.includes('@')))
        .sort((first, second) => second.rank - first.rank);
    if (!emailColumn) return undefined;

    return {
        delimiter,
        headerRowIndex,
        columnCount: headers.filter(header => header !== '').length,
        emailColumnIndex: emailColumn.index,
        roleColumnIndex,
        addressCount: dataRows.filter(row => parseAddress(row[emailColumn.index] ?? '')).length,
    };
}

/**
 * Finds the header below any title rows. Papa Parse's own delimiter detection needs rows of equal length, which title
 * rows and commas in names break, so each delimiter is judged by the addresses that it yields.
 */
export function findTableLayout(lines: Iterable<string>): TableLayout | undefined {
    let sample = '';
    let lineCount = 0;
    for (const line of lines) {
        sample += line;
        if (++lineCount === HEADER_SEARCH_ROW_COUNT || sample.length > HEADER_SEARCH_LENGTH) break;
    }
    const layouts = DELIMITERS.flatMap(delimiter => {
        const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data;
        return rows.flatMap((_row, rowIndex) => getLayout(rows, rowIndex, delimiter) ?? []);
    });
    return layouts.sort(
        (first, second) =>
            second.addressCount - first.addressCount ||
            second.columnCount - first.columnCount ||
            second.headerRowIndex - first.headerRowIndex
    )[0];
}

/** Reads the address and role columns, and no other. Yields null for a row without an entry. */
export function* readTable(lines: Iterable<string>, layout: TableLayout): Generator<RawEntry | null> {
    for (const [rowIndex, row] of readRows(lines, layout.delimiter)) {
        if (rowIndex <= layout.headerRowIndex || normaliseCell(row.join('')) === '') {
            yield null;
            continue;
        }
        const fields = splitFields(row[layout.emailColumnIndex] ?? '');
        const addresses = fields.filter(field => field.includes('@'));
        // A cell holds one person, so `john,smith@example.com` is an error and not an address after a name.
        const isDisplayForm = addresses.length === 1 && addresses[0]?.endsWith('>');
        const address = isDisplayForm ? addresses.join() : fields.join();
        yield { rowNumber: rowIndex + 1, address, role: row[layout.roleColumnIndex] ?? '' };
    }
}
