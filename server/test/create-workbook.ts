import writeWorkbook from 'write-excel-file/node';

/** Returns an .xlsx file with one sheet for each entry of `rowsBySheetName`. */
export function createWorkbook(rowsBySheetName: Record<string, unknown[][]>): Promise<Buffer> {
    return writeWorkbook(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
