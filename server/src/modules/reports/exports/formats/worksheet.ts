import { millisecondsInDay } from 'date-fns/constants';
import escapeHtml from 'escape-html';
import type { ColumnFormat, Row, Table } from './table.ts';
import { SPREADSHEET_NAMESPACE, STYLE_INDEXES, XML_DECLARATION } from './workbook-parts.ts';

/** In characters. */
const COLUMN_WIDTHS: Record<ColumnFormat, number> = { date: 12, dateTime: 18, name: 30, paragraph: 48, short: 16 };
const FILTER_BUTTON_WIDTH = 4;
/** The serial date of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// A character that XML 1.0 lacks is written as `_xHHHH_`, and so is an underscore that would start such a sequence.
const ESCAPED_CHARACTER = /(?![\t\n])\p{Cc}|[\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

function escapeText(text: string): string {
    return escapeHtml(text).replace(
        ESCAPED_CHARACTER,
        character => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`
    );
}

/** `A1` for `columnIndex` 0 and `rowNumber` 1. */
function getCellReference(columnIndex: number, rowNumber: number): string {
    const prefix = LETTERS[Math.floor(columnIndex / LETTERS.length) - 1] ?? '';
    return `${prefix}${LETTERS[columnIndex % LETTERS.length]}${rowNumber}`;
}

/** An inline string is never evaluated or converted, so `=2+3` and `007` need no prefix. */
function createTextCell(reference: string, text: string, styleIndex: number): string {
    return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t xml:space="preserve">${escapeText(text)}</t></is></c>`;
}

function createCell(reference: string, value: Row[number], format: ColumnFormat): string {
    if (value === null || value === undefined) return '';
    if (typeof value === 'number') return `<c r="${reference}" s="${STYLE_INDEXES.number}"><v>${value}</v></c>`;
    if (format !== 'date' && format !== 'dateTime') return createTextCell(reference, value, STYLE_INDEXES.text);
    // A serial date has no time zone, so the local time is read as UTC.
    const [date, time = '00:00:00'] = value.split(' ');
    const serial = Date.parse(`${date}T${time}Z`) / millisecondsInDay + UNIX_EPOCH_SERIAL;
    return `<c r="${reference}" s="${STYLE_INDEXES[format]}"><v>${serial}</v></c>`;
}

/** Everything up to the first data row. The header row is frozen. */
function createPreamble(columns: Table['columns']): string {
    const widths = columns.map(({ header, format }, index) => {
        const width = Math.max(COLUMN_WIDTHS[format], header.length + FILTER_BUTTON_WIDTH);
        return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
    });
    const headerCells = columns.map(({ header }, index) =>
        createTextCell(getCellReference(index, 1), header, STYLE_INDEXES.header)
    );
    return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
        <sheetViews><sheetView workbookViewId="0">
            <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
        </sheetView></sheetViews>
        <cols>${widths.join('')}</cols>
        <sheetData><row r="1">${headerCells.join('')}</row>`;
}

export async function* generateWorksheet({ columns, chunks }: Table): AsyncGenerator<string> {
    yield createPreamble(columns);
    let rowNumber = 1;
    for await (const rows of chunks) {
        let xml = '';
        for (const row of rows) {
            rowNumber++;
            const cells = columns.map(({ format }, index) =>
                createCell(getCellReference(index, rowNumber), row[index], format)
            );
            xml += `<row r="${rowNumber}">${cells.join('')}</row>`;
        }
        yield xml;
    }
    yield `</sheetData><autoFilter ref="A1:${getCellReference(columns.length - 1, rowNumber)}"/></worksheet>`;
}
