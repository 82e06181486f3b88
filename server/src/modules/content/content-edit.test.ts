import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createQuestionInput } from '../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();

describe.each([
    ['createQuestion', 'listQuestions', createQuestionInput('desk')],
    ['createTrainingItem', 'listTraining', { type: 'guide', title: 'Guide', markdown: 'Text' }],
    ['createInfoPage', 'listInfoPages', { title: 'Page', markdown: 'Text' }],
])('%s', (createRouteName, listRouteName, fields) => {
    const createRecord = (client, localId) =>
        client.requestRoute(apiRoutes[createRouteName], { body: { ...fields, localId } });
    const listRecords = async client => (await client.callApi(apiRoutes[listRouteName])).items;

    it('returns 200 with the stored record for a repeated localId', async () => {
        const { owner } = await server.createOrganisation();
        const firstResponse = await createRecord(owner, 'local-1');

        const secondResponse = await createRecord(owner, 'local-1');

        expect(firstResponse.status).toBe(201);
        expect(secondResponse).toMatchObject({ status: 200, body: firstResponse.body });
    });

    it('stores five simultaneous requests with one localId once', async () => {
        const { owner } = await server.createOrganisation();

        await Promise.all(Array.from({ length: 5 }, () => createRecord(owner, 'local-1')));

        expect(await listRecords(owner)).toHaveLength(1);
    });

    it("does not match another organisation's localId", async () => {
        await createRecord((await server.createOrganisation()).owner, 'local-1');
        const { owner } = await server.createOrganisation();

        expect((await createRecord(owner, 'local-1')).status).toBe(201);
    });

    it('stores each request without a localId', async () => {
        const { owner } = await server.createOrganisation();

        await Promise.all([createRecord(owner, undefined), createRecord(owner, undefined)]);

        expect(await listRecords(owner)).toHaveLength(2);
    });
});
