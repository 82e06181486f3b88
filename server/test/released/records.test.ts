import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { BODY_CONVERSIONS } from './body-changes.ts';
import { readReleasedFile, RELEASED_VERSIONS, startUpgradedServer } from './start-upgraded-server.ts';

/** GET /me/data orders `riskItems` by createdAt only, so the order within one assessment is unspecified. */
function normaliseBody(path: string, body) {
    if (path !== '/me/data') return body;
    return { ...body, riskItems: body.riskItems.toSorted((first, second) => first.id.localeCompare(second.id)) };
}

describe.each(RELEASED_VERSIONS)('the database of %s', async version => {
    const server = await startUpgradedServer(version);
    const { getExpectedBody, getComparedBody } = BODY_CONVERSIONS[version];

    // The release's own responses, on the same database after its pending jobs had run.
    const releasedResponses = JSON.parse(await readReleasedFile(version, 'responses.json'));

    // The requests are repeated in their recorded order, because a read can add to the audit log or an access history.
    const reads = [];
    for (const { caller, path, body } of releasedResponses) {
        const response = await server.createClient(caller).sendRequest('GET', path);
        reads.push({ title: `GET ${path} as ${caller}`, path, releasedBody: getExpectedBody(path, body), response });
    }

    const csvReads = reads.filter(({ path }) => path.endsWith('.csv'));
    const pdfReads = reads.filter(({ path }) => path.endsWith('.pdf'));
    const jsonReads = reads.filter(read => !csvReads.includes(read) && !pdfReads.includes(read));

    for (const { title, path, releasedBody, response } of jsonReads) {
        it(`returns every released field for ${title}`, () => {
            const body = getComparedBody(path, response.body);

            expect(normaliseBody(path, body)).toMatchObject(normaliseBody(path, releasedBody));
        });
    }

    for (const { title, releasedBody, response } of csvReads) {
        it(`returns every released row and column for ${title}`, () => {
            const { data: rows } = Papa.parse(response.text, { header: true, skipEmptyLines: true });

            expect(rows).toHaveLength(releasedBody.length);
            expect(rows).toEqual(expect.arrayContaining(releasedBody.map(row => expect.objectContaining(row))));
        });
    }

    for (const { title, releasedBody, response } of pdfReads) {
        it(`returns every released word for ${title}`, async () => {
            const { text } = await extractText(new Uint8Array(response.bytes), { mergePages: true });

            expect(text.split(/\s+/)).toEqual(expect.arrayContaining(releasedBody.split(/\s+/)));
        });
    }
});
