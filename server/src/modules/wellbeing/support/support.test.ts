import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import {
    changeRole,
    createSupportBody,
    createSupportRequest,
    removePerson,
    updateSupportRequest,
} from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

async function createOrganisationWithRequest(fields = {}) {
    const organisation = await server.createOrganisation();
    const employee = await organisation.addEmployee();
    const request = await createSupportRequest(employee, fields);
    return { ...organisation, employee, request, params: { id: request.id } };
}

describe('POST /support', () => {
    it('stores an open request', async () => {
        const { addEmployee } = await server.createOrganisation();
        const body = createSupportBody({ category: 'mental_health', urgency: 'urgent', message: 'Please call me' });
        const response = await (await addEmployee()).requestRoute(apiRoutes.createSupportRequest, { body });
        expect(response).toMatchObject({ status: 201, body: { ...body, status: 'open' } });
    });

    it('returns 200 with the stored request when a lost response is retried', async () => {
        const { employee, request } = await createOrganisationWithRequest();
        const body = createSupportBody({ localId: request.localId });
        expect(await employee.requestRoute(apiRoutes.createSupportRequest, { body })).toMatchObject({
            status: 200,
            body: request,
        });
    });

    it('returns 400 for a message of 1,001 characters', async () => {
        const { owner } = await server.createOrganisation();
        const body = createSupportBody({ message: 'x'.repeat(1001) });
        expect((await owner.requestRoute(apiRoutes.createSupportRequest, { body })).status).toBe(400);
    });

    it('accepts 100 requests from one person in a row', async () => {
        const { owner } = await server.createOrganisation();
        const requests = await Promise.all(Array.from({ length: 100 }, () => createSupportRequest(owner)));
        expect(new Set(requests.map(request => request.id)).size).toBe(100);
    });

    it('rejects a request that was made before "Delete my data"', async () => {
        const { owner } = await server.createOrganisation();
        await owner.callApi(apiRoutes.deleteMyData);
        const body = createSupportBody({ createdAt: '2027-01-13T09:00:00Z' });
        expect((await owner.requestRoute(apiRoutes.createSupportRequest, { body })).body.code).toBe('data_deleted');
    });
});

describe('GET /support', () => {
    it('orders the queue by status, urgency and waiting time, and closed requests newest first', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const expectedQueue = [
            ['open', 'urgent', 5],
            ['open', 'urgent', 6],
            ['open', 'normal', 1],
            ['acknowledged', 'urgent', 4],
            ['acknowledged', 'normal', 2],
            ['closed', 'normal', 7],
            ['closed', 'urgent', 3],
        ];
        for (const [status, urgency, hour] of expectedQueue.toSorted((first, second) => first[2] - second[2])) {
            server.clock.advance({ minutes: 1 });
            const createdAt = `2027-01-13T0${hour}:00:00Z`;
            const request = await createSupportRequest(await addEmployee(), { urgency, createdAt });
            if (status !== 'open') await updateSupportRequest(owner, request, { status });
        }
        const queue = await listAllPages(owner, apiRoutes.listSupportRequests);
        expect(
            queue.map(({ status, urgency, createdAt }) => [status, urgency, new Date(createdAt).getUTCHours()])
        ).toEqual(expectedQueue);
    });

    it('counts the waiting time from receipt, whatever createdAt says', async () => {
        const { owner, request, addEmployee } = await createOrganisationWithRequest();
        server.clock.advance({ minutes: 1 });
        const backdatedRequest = await createSupportRequest(await addEmployee(), { createdAt: '2020-01-01T00:00:00Z' });
        expect(await listAllPages(owner, apiRoutes.listSupportRequests)).toMatchObject([
            { id: request.id },
            { id: backdatedRequest.id },
        ]);
    });

    it.each(['open', 'acknowledged', 'closed'])('filters by status %s', async status => {
        const { owner, employee } = await createOrganisationWithRequest();
        await updateSupportRequest(owner, await createSupportRequest(employee), { status: 'acknowledged' });
        await updateSupportRequest(owner, await createSupportRequest(employee), { status: 'closed' });
        for (const member of [owner, employee]) {
            expect(await listAllPages(member, apiRoutes.listSupportRequests, { query: { status } })).toMatchObject([
                { status },
            ]);
        }
    });

    it('names the author in the queue, without the message', async () => {
        const { owner, employee } = await createOrganisationWithRequest({ message: 'Confidential' });
        expect(await listAllPages(owner, apiRoutes.listSupportRequests)).toMatchObject([
            { person: { id: employee.user.id, email: employee.email }, message: null },
        ]);
    });

    it("keeps a removed person's request in the queue", async () => {
        const { owner, employee } = await createOrganisationWithRequest();
        await removePerson(owner, employee);
        expect(await listAllPages(owner, apiRoutes.listSupportRequests)).toHaveLength(1);
    });

    it('gives an employee only their own requests', async () => {
        const { employee, request, addEmployee } = await createOrganisationWithRequest();
        await createSupportRequest(await addEmployee());
        expect(await listAllPages(employee, apiRoutes.listSupportRequests)).toEqual([request]);
    });

    it('returns 403 to a demoted administrator for scope=queue', async () => {
        const { owner, addAdministrator } = await server.createOrganisation();
        const administrator = await addAdministrator();
        await changeRole(owner, administrator, 'employee');
        const response = await administrator.requestRoute(apiRoutes.listSupportRequests, { query: { scope: 'queue' } });
        expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
    });

    it("lists an administrator's own request only with scope=own", async () => {
        const { owner } = await server.createOrganisation();
        const request = await createSupportRequest(owner);
        expect(await listAllPages(owner, apiRoutes.listSupportRequests)).toEqual([]);
        expect(await listAllPages(owner, apiRoutes.listSupportRequests, { query: { scope: 'own' } })).toEqual([
            request,
        ]);
    });
});

describe('GET /support/:id', () => {
    it('gives an administrator the message', async () => {
        const { owner, params } = await createOrganisationWithRequest({ message: 'Confidential' });
        expect(await owner.callApi(apiRoutes.getSupportRequest, { params })).toMatchObject({ message: 'Confidential' });
    });

    it("appears in the author's access history", async () => {
        const { owner, employee, params } = await createOrganisationWithRequest();
        await owner.callApi(apiRoutes.getSupportRequest, { params });
        expect(await listAllPages(employee, apiRoutes.listAccessEvents)).toMatchObject([
            { administratorName: 'Owner', recordType: 'support_request', accessType: 'opened' },
        ]);
    });

    it('returns 404 to another employee', async () => {
        const { addEmployee, params } = await createOrganisationWithRequest();
        expect((await (await addEmployee()).requestRoute(apiRoutes.getSupportRequest, { params })).status).toBe(404);
    });

    it.each(['employee', 'admin'])('hides the notes from an author with role %s', async role => {
        const { owner, employee, request, params } = await createOrganisationWithRequest();
        await updateSupportRequest(owner, request, { adminNote: 'Private note' });
        await changeRole(owner, employee, role);
        expect(await employee.callApi(apiRoutes.getSupportRequest, { params })).toEqual(request);
    });
});

describe('PATCH /support/:id', () => {
    it('shows the acknowledgement to the author', async () => {
        const { owner, employee, request, params } = await createOrganisationWithRequest();
        await updateSupportRequest(owner, request, { status: 'acknowledged' });
        expect(await employee.callApi(apiRoutes.getSupportRequest, { params })).toMatchObject({
            status: 'acknowledged',
            acknowledgedAt: server.clock.now().toISOString(),
        });
    });

    it('says that the author has been removed', async () => {
        const { owner, employee, request } = await createOrganisationWithRequest();
        await removePerson(owner, employee);
        expect(await updateSupportRequest(owner, request, { status: 'acknowledged' })).toMatchObject({
            person: { removedAt: server.clock.now().toISOString() },
        });
    });

    it('keeps the name of whoever acknowledged and wrote a note after they have changed it', async () => {
        const { owner, request, params } = await createOrganisationWithRequest();
        await updateSupportRequest(owner, request, { status: 'acknowledged', adminNote: 'Called' });
        await owner.callApi(apiRoutes.updateMe, { body: { displayName: 'Renamed' } });
        expect(await owner.callApi(apiRoutes.getSupportRequest, { params })).toMatchObject({
            acknowledgedByName: 'Owner',
            adminNotes: [{ by: 'Owner' }],
        });
    });

    it('keeps the first of two simultaneous acknowledgements', async () => {
        const { owner, addAdministrator, request } = await createOrganisationWithRequest();
        const administrators = [owner, await addAdministrator()];
        const [firstResult, secondResult] = await Promise.all(
            administrators.map(administrator =>
                updateSupportRequest(administrator, request, { status: 'acknowledged' })
            )
        );
        expect(secondResult.acknowledgedBy).toBe(firstResult.acknowledgedBy);
    });

    it('does not reopen a closed request', async () => {
        const { owner, request, params } = await createOrganisationWithRequest();
        await updateSupportRequest(owner, request, { status: 'closed' });
        const response = await owner.requestRoute(apiRoutes.updateSupportRequest, {
            params,
            body: { status: 'acknowledged' },
        });
        expect(response.body.code).toBe('request_closed');
    });

    it('keeps the time of the first closure', async () => {
        const { owner, request } = await createOrganisationWithRequest();
        const { closedAt } = await updateSupportRequest(owner, request, { status: 'closed' });
        server.clock.advance({ minutes: 1 });
        expect(await updateSupportRequest(owner, request, { status: 'closed' })).toMatchObject({ closedAt });
    });

    it('appends notes, also to a closed request', async () => {
        const { owner, request } = await createOrganisationWithRequest();
        await updateSupportRequest(owner, request, { status: 'closed', adminNote: 'Called' });
        const { adminNotes } = await updateSupportRequest(owner, request, { adminNote: 'Followed up' });
        expect(adminNotes).toMatchObject([
            { by: 'Owner', text: 'Called' },
            { by: 'Owner', text: 'Followed up' },
        ]);
    });

    it.each([
        [{ adminNote: 'Called', localId: 'note-1' }, 1],
        [{ adminNote: 'Called twice', localId: 'note-1' }, 2],
        [{ adminNote: 'Called', localId: 'note-2' }, 2],
        [{ adminNote: 'Called' }, 2],
    ])('after a note with localId note-1, stores %j as note number %i', async (body, expectedCount) => {
        const { owner, request } = await createOrganisationWithRequest();
        await updateSupportRequest(owner, request, { adminNote: 'Called', localId: 'note-1' });
        expect((await updateSupportRequest(owner, request, body)).adminNotes).toHaveLength(expectedCount);
    });

    it('rejects a note past the limit', async () => {
        const { owner, request, params } = await createOrganisationWithRequest();
        const note = { requestId: request.id, text: 'Note', createdAt: request.createdAt };
        await server.database
            .insertInto('adminNotes')
            .values(Array(COUNT_LIMITS.notesPerSupportRequest).fill(note))
            .execute();
        const response = await owner.requestRoute(apiRoutes.updateSupportRequest, {
            params,
            body: { adminNote: 'Note' },
        });
        expect(response.body.code).toBe('limit_reached');
    });

    it("rejects an administrator's own request while another administrator exists", async () => {
        const { owner, addAdministrator } = await server.createOrganisation();
        await addAdministrator();
        const params = { id: (await createSupportRequest(owner)).id };
        const response = await owner.requestRoute(apiRoutes.updateSupportRequest, {
            params,
            body: { status: 'closed' },
        });
        expect(response.body.code).toBe('own_record');
    });

    it('lets a sole administrator close their own request', async () => {
        const { owner } = await server.createOrganisation();
        const request = await createSupportRequest(owner);
        expect(await updateSupportRequest(owner, request, { status: 'closed' })).toMatchObject({ status: 'closed' });
    });

    it.each([{ status: 'acknowledged' }, { status: 'closed', adminNote: 'Note' }])(
        "rejects %j on a sole administrator's own request",
        async body => {
            const { owner } = await server.createOrganisation();
            const params = { id: (await createSupportRequest(owner)).id };
            expect((await owner.requestRoute(apiRoutes.updateSupportRequest, { params, body })).body.code).toBe(
                'own_record'
            );
        }
    );
});
