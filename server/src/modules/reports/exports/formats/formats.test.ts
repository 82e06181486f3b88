import { apiRoutes } from '@nookwell/contract';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { createOrganisationWithRisk, resolveRisk } from '../../../../../test/assessment-fixtures.ts';
import { createTeamsWithRecords } from '../../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../../test/test-server.ts';
import { generateWorkbook } from './workbook.ts';
import { generateWorksheet } from './worksheet.ts';

const server = await startTestServer();

const TEXT_TABLE = { title: 'Sheet', columns: [{ header: 'Text', format: 'short' }] };

async function downloadSheet(client, route) {
    return readSheet((await client.requestRoute(route)).bytes);
}

/** The value that a workbook holds for a cell of the CSV file. */
function parseCsvCell(text) {
    if (/^\d{4}-\d\d-\d\d$/.test(text)) return new Date(text);
    if (/^\d{4}-\d\d-\d\d [\d:]+$/.test(text)) return new Date(`${text}Z`);
    return /^\d+$/.test(text) ? Number(text) : text || null;
}

/** A serial date is a float, which the reader converts to within a millisecond. */
function roundToSecond(cell) {
    return cell instanceof Date ? new Date(Math.round(cell.getTime() / 1000) * 1000) : cell;
}

it.each([
    ['en', '"Name","E-mail",'],
    ['de', '"Name";"E-Mail";'],
    ['es', '"Nombre";"Correo";'],
])("separates a CSV file in %s as that language's Excel does", async (language, expectedStart) => {
    const administrator = await (await server.createOrganisation()).addAdministrator({ language });

    const { text } = await administrator.requestRoute(apiRoutes.exportPeople);

    expect(text.slice(1, 1 + expectedStart.length)).toBe(expectedStart);
});

it.each(['People', 'Risks', 'Training', 'Incidents', 'AuditLog'])(
    'the %s workbook holds the cells of the CSV file, with dates and numbers typed',
    async name => {
        const { owner, salesEmployee } = await createTeamsWithRecords(server);
        await resolveRisk(salesEmployee, salesEmployee.riskItem, 'Fitted');

        const rows = await downloadSheet(owner, apiRoutes[`export${name}Workbook`]);

        const { text } = await owner.requestRoute(apiRoutes[`export${name}`]);
        // The later download of the audit log also lists itself.
        const csvRows = Papa.parse(text, { skipEmptyLines: true }).data.slice(0, name === 'AuditLog' ? -1 : undefined);
        expect(rows.map(row => row.map(roundToSecond))).toEqual(csvRows.map(row => row.map(parseCsvCell)));
    }
);

it.each(['=2+3', '007', '2027-01-13', '- cable moved', '<b>"A" & B</b>', 'Łucja 🪑\nsecond line'])(
    'keeps the note %j as text in a workbook',
    async note => {
        const { owner, employee, riskItem } = await createOrganisationWithRisk(server);
        await resolveRisk(employee, riskItem, note);

        const [headers, row] = await downloadSheet(owner, apiRoutes.exportRisksWorkbook);

        expect(row[headers.indexOf('What was done')]).toBe(note);
    }
);

it.each([
    ['a\u0001b\uFFFF', 'a_x0001_b_xFFFF_'],
    ['_x0041_', '_x005F_x0041_'],
])('escapes %j as %s in a worksheet', async (text, expectedText) => {
    const texts = await Array.fromAsync(generateWorksheet({ ...TEXT_TABLE, chunks: [[[text]]] }));

    expect(texts.join('')).toContain(`>${expectedText}</t>`);
});

it('freezes the header row', async () => {
    const { owner } = await server.createOrganisation();

    const { bytes } = await owner.requestRoute(apiRoutes.exportPeopleWorkbook);

    expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).toMatch(/<pane ySplit="1" [^>]*state="frozen"/);
});

it('sends a workbook while its rows are still being read', async () => {
    function* generateEndlessChunks() {
        for (let index = 0; ; index++) yield [[`Row ${index}`]];
    }
    let byteCount = 0;

    for await (const chunk of generateWorkbook({ ...TEXT_TABLE, chunks: generateEndlessChunks() })) {
        byteCount += chunk.length;
        if (byteCount > 50_000) break;
    }

    expect(byteCount).toBeGreaterThan(50_000);
});
