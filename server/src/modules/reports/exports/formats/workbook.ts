import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Table } from './table.ts';
import { createFixedParts, WORKSHEET_PATH } from './workbook-parts.ts';
import { generateWorksheet } from './worksheet.ts';

/**
 * Streams an .xlsx file with one worksheet. `write-excel-file` takes all rows as one array, so its memory grows with
 * the export; here each chunk is compressed and sent before the next is read.
 */
export async function* generateWorkbook(table: Table): AsyncGenerator<Uint8Array> {
    const pendingChunks: Uint8Array[] = [];
    const archive = new Zip((error, chunk) => {
        if (error) throw error;
        pendingChunks.push(chunk);
    });

    const parts = { ...createFixedParts(table.title), [WORKSHEET_PATH]: generateWorksheet(table) };
    for (const [path, texts] of Object.entries(parts)) {
        const file = new ZipDeflate(path, { level: 1 });
        archive.add(file);
        for await (const text of texts) {
            file.push(strToU8(text));
            yield* pendingChunks.splice(0);
        }
        file.push(new Uint8Array(), true);
    }
    archive.end();
    yield* pendingChunks;
}
