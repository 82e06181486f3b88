import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { readReleasedFile, startUpgradedServer } from './start-upgraded-server.ts';

const server = await startUpgradedServer('1.1.0');

// The responses of release 1.1.0 to every read route, on the same database after its pending jobs had run.
const releasedResponses = JSON.parse(await readReleasedFile('1.1.0', 'responses.json'));

// The requests are repeated in their recorded order, because a read can add to the audit log or an access history.
const reads = [];
for (const { caller, path, body } of releasedResponses) {
    const response = await server.createClient(caller).sendRequest('GET', path);
    reads.push({ title: `GET ${path} as ${caller}`, path, releasedBody: body, response });
}

const csvReads = reads.filter(({ path }) => path.endsWith('.csv'));
const pdfReads = reads.filter(({ path }) => path.endsWith('.pdf'));
const jsonReads = reads.filter(read => !csvReads.includes(read) && !pdfReads.includes(read));

/** GET /me/data orders `riskItems` by createdAt only, so the order within one assessment is unspecified. */
function normaliseBody(path: string, body) {
    if (path !== '/me/data') return body;
    return { ...body, riskItems: body.riskItems.toSorted((first, second) => first.id.localeCompare(second.id)) };
}

for (const { title, path, releasedBody, response } of jsonReads) {
    it(`returns every released field for ${title}`, () => {
        expect(normaliseBody(path, response.body)).toMatchObject(normaliseBody(path, releasedBody));
    });
}

for (const { title, releasedBody, response } of csvReads) {
    it(`returns every released row and column for ${title}`, () => {
        const { data: rows } = Papa.parse(response.text, { header: true, skipEmptyLines: true });

        expect(rows).toMatchObject(releasedBody);
    });
}

for (const { title, releasedBody, response } of pdfReads) {
    it(`returns every released word for ${title}`, async () => {
        const { text } = await extractText(new Uint8Array(response.bytes), { mergePages: true });

        expect(text.split(/\s+/)).toEqual(expect.arrayContaining(releasedBody.split(/\s+/)));
    });
}
