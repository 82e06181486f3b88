import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../test/test-server.ts';
import { createRatedQuestion } from '../test/wellbeing-requests.ts';

const server = await startTestServer();

async function createOrganisationWithQuestions() {
    const { owner } = await server.createOrganisation();
    await owner.callApi(apiRoutes.importStarterSet);
    const requestQuestions = (headers = {}, token = owner.token) =>
        fetch(`${server.url}/questions`, { headers: { authorization: `Bearer ${token}`, ...headers } });
    return { owner, requestQuestions, entityTag: (await requestQuestions()).headers.get('etag') };
}

it('compresses a large response', async () => {
    const { requestQuestions } = await createOrganisationWithQuestions();

    const response = await requestQuestions({ 'accept-encoding': 'gzip' });

    expect(response.headers.get('content-encoding')).toBe('gzip');
});

it('returns 304 for an unchanged response, and still forbids caching', async () => {
    const { requestQuestions, entityTag } = await createOrganisationWithQuestions();

    const response = await requestQuestions({ 'if-none-match': entityTag });

    expect([response.status, response.headers.get('cache-control')]).toEqual([304, 'no-store']);
});

it('returns 200 once the content has changed', async () => {
    const { owner, requestQuestions, entityTag } = await createOrganisationWithQuestions();
    await createRatedQuestion(owner);

    expect((await requestQuestions({ 'if-none-match': entityTag })).status).toBe(200);
});

it('authorises a conditional request', async () => {
    const { requestQuestions, entityTag } = await createOrganisationWithQuestions();

    expect((await requestQuestions({ 'if-none-match': entityTag }, 'unknown')).status).toBe(401);
});
