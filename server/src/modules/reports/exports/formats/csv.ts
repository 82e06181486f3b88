import type { Language } from '@nookwell/contract';
import { stringify } from 'csv-stringify/sync';
import type { Table } from './table.ts';

// Excel splits at its locale's list separator, which is a semicolon where the decimal mark is a comma.
const DELIMITERS: Record<Language, string> = { en: ',', de: ';', es: ';' };

// Quoting all text keeps a line feed or semicolon inside its cell, whatever delimiter the spreadsheet expects.
const CSV_OPTIONS = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' } as const;

export async function* generateCsv({ columns, chunks }: Table, language: Language): AsyncGenerator<string> {
    const options = { ...CSV_OPTIONS, delimiter: DELIMITERS[language] };
    yield stringify([columns.map(column => column.header)], { ...options, bom: true });
    for await (const rows of chunks) yield stringify(rows, options);
}
