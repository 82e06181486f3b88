import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createSupportRequest, updateSupportRequest } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

async function createRequests(author, requestCount, urgency = 'urgent') {
    const requests = [];
    while (requests.length < requestCount) requests.push(await createSupportRequest(author, { urgency }));
    return requests;
}

async function createOrganisationWithRequests(requestCount, urgency = 'urgent') {
    const organisation = await server.createOrganisation();
    const author = await organisation.addEmployee();
    return { ...organisation, author, requests: await createRequests(author, requestCount, urgency) };
}

const getRequest = (member, { id }) => member.callApi(apiRoutes.getSupportRequest, { params: { id } });
const closeExcessRequests = (member, { id }) => member.callApi(apiRoutes.closeExcessRequests, { params: { id } });
const listOpenRequests = member => listAllPages(member, apiRoutes.listSupportRequests, { query: { status: 'open' } });
const getIds = requests => requests.map(request => request.id).sort();

describe('isExcess', () => {
    it.each([
        [4, 'urgent', 'urgent', false],
        [5, 'urgent', 'urgent', true],
        [5, 'urgent', 'normal', true],
        [5, 'normal', 'normal', true],
        [5, 'normal', 'urgent', false],
    ])('after %i %s requests, is for the next %s one %s', async (requestCount, earlierUrgency, urgency, isExcess) => {
        const { owner, author } = await createOrganisationWithRequests(requestCount, earlierUrgency);
        const request = await createSupportRequest(author, { urgency });
        expect(await getRequest(owner, request)).toMatchObject({ isExcess });
    });

    it('is false again an hour later', async () => {
        const { owner, author } = await createOrganisationWithRequests(6);
        server.clock.advance({ hours: 1 });
        expect(await getRequest(owner, await createSupportRequest(author))).toMatchObject({ isExcess: false });
    });

    it('is false for exactly five of 20 simultaneous requests', async () => {
        const { owner, author } = await createOrganisationWithRequests(0);
        await Promise.all(Array.from({ length: 20 }, () => createSupportRequest(author)));
        expect((await listOpenRequests(owner)).filter(request => !request.isExcess)).toHaveLength(5);
    });
});

describe('GET /support', () => {
    it("sorts a colleague's later normal request before urgent excess requests", async () => {
        const { owner, addEmployee } = await createOrganisationWithRequests(8);
        server.clock.advance({ minutes: 1 });
        const request = await createSupportRequest(await addEmployee(), { urgency: 'normal' });
        expect((await listOpenRequests(owner)).findIndex(({ id }) => id === request.id)).toBe(5);
    });
});

describe('GET /support/:id', () => {
    it("counts the author's open excess requests and names the newest", async () => {
        const { owner, requests } = await createOrganisationWithRequests(8);
        await updateSupportRequest(owner, requests[7], { status: 'acknowledged' });
        expect((await getRequest(owner, requests[0])).excessRequests).toEqual({
            count: 2,
            lastRequestId: requests[6].id,
        });
    });
});

describe('POST /support/:id/close-excess', () => {
    it('leaves only the first five requests open', async () => {
        const { owner, requests } = await createOrganisationWithRequests(8);
        await closeExcessRequests(owner, requests[7]);
        expect(getIds(await listOpenRequests(owner))).toEqual(getIds(requests.slice(0, 5)));
    });

    it('leaves a request open that arrived after the named one, in the same millisecond', async () => {
        const { owner, requests } = await createOrganisationWithRequests(8);
        await closeExcessRequests(owner, requests[6]);
        expect(await getRequest(owner, requests[7])).toMatchObject({ status: 'open' });
    });

    it('leaves an acknowledged request as it is', async () => {
        const { owner, requests } = await createOrganisationWithRequests(8);
        await updateSupportRequest(owner, requests[6], { status: 'acknowledged' });
        await closeExcessRequests(owner, requests[7]);
        expect(await getRequest(owner, requests[6])).toMatchObject({ status: 'acknowledged' });
    });

    it("leaves another author's excess request open", async () => {
        const { owner, addEmployee, requests } = await createOrganisationWithRequests(6);
        const otherRequests = await createRequests(await addEmployee(), 6);
        await closeExcessRequests(owner, otherRequests[5]);
        expect(await getRequest(owner, requests[5])).toMatchObject({ status: 'open' });
    });

    it('keeps the time of the first closure when it is repeated', async () => {
        const { owner, author, requests } = await createOrganisationWithRequests(6);
        const closedAt = server.clock.now().toISOString();
        await closeExcessRequests(owner, requests[5]);
        server.clock.advance({ minutes: 1 });
        await closeExcessRequests(owner, requests[5]);
        expect(await getRequest(author, requests[5])).toMatchObject({ status: 'closed', closedAt });
    });
});
