import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn, createCheckInBody } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();
const { owner, addEmployee } = await server.createOrganisation();

describe('POST /checkins', () => {
    it('stores the check-in', async () => {
        const employee = await addEmployee();
        const body = createCheckInBody({ mood: 2, workingSafely: false, note: 'O\'Brien\'s "desk"\n😟' });
        const response = await employee.requestRoute(apiRoutes.createCheckIn, { body });
        expect(response).toMatchObject({ status: 201, body: { ...body, userId: employee.user.id } });
    });

    it('returns 200 with the stored check-in for a repeated localId', async () => {
        const employee = await addEmployee();
        const checkIn = await createCheckIn(employee, { mood: 2 });
        const body = createCheckInBody({ localId: checkIn.localId, mood: 5 });
        expect(await employee.requestRoute(apiRoutes.createCheckIn, { body })).toMatchObject({
            status: 200,
            body: checkIn,
        });
    });

    it('stores five simultaneous requests with one localId once', async () => {
        const employee = await addEmployee();
        const body = createCheckInBody();
        const responses = await Promise.all(
            [1, 2, 3, 4, 5].map(() => employee.requestRoute(apiRoutes.createCheckIn, { body }))
        );
        expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 200, 201]);
        expect(await listAllPages(employee, apiRoutes.listCheckIns)).toHaveLength(1);
    });

    it("does not match another user's localId", async () => {
        const { localId } = await createCheckIn(await addEmployee());
        const employee = await addEmployee();
        expect(await createCheckIn(employee, { localId })).toMatchObject({ userId: employee.user.id });
    });

    it('keeps the time of the tap beside the time of receipt', async () => {
        const checkIn = await createCheckIn(await addEmployee(), { createdAt: '2027-01-13T00:50:00+01:00' });
        expect(checkIn).toMatchObject({
            createdAt: '2027-01-12T23:50:00.000Z',
            receivedAt: server.clock.now().toISOString(),
        });
    });

    it('caps a future createdAt at the time of receipt', async () => {
        const checkIn = await createCheckIn(await addEmployee(), { createdAt: '2030-01-01T00:00:00Z' });
        expect(checkIn.createdAt).toBe(checkIn.receivedAt);
    });

    it('accepts a note of 500 code points', async () => {
        const note = '😟'.repeat(500);
        expect(await createCheckIn(await addEmployee(), { note })).toMatchObject({ note });
    });

    it.each([
        ['mood 0', { mood: 0 }],
        ['mood 6', { mood: 6 }],
        ['mood 2.5', { mood: 2.5 }],
        ['a note of 501 characters', { note: 'x'.repeat(501) }],
    ])('returns 400 and stores nothing for %s', async (_description, fields) => {
        const employee = await addEmployee();
        const response = await employee.requestRoute(apiRoutes.createCheckIn, { body: createCheckInBody(fields) });
        expect(response.body).toMatchObject({
            code: 'invalid_request',
            message: expect.stringContaining(Object.keys(fields)[0]),
        });
        expect(await listAllPages(employee, apiRoutes.listCheckIns)).toEqual([]);
    });

    it('rejects a check-in that was made before "Delete my data"', async () => {
        const employee = await addEmployee();
        await employee.callApi(apiRoutes.deleteMyData);
        const body = createCheckInBody({ createdAt: '2027-01-13T09:00:00Z' });
        expect((await employee.requestRoute(apiRoutes.createCheckIn, { body })).body.code).toBe('data_deleted');
    });

    it('accepts a check-in that is made after "Delete my data"', async () => {
        const employee = await addEmployee();
        await employee.callApi(apiRoutes.deleteMyData);
        expect((await employee.requestRoute(apiRoutes.createCheckIn, { body: createCheckInBody() })).status).toBe(201);
    });

    it('keeps no earlier check-in that races with "Delete my data"', async () => {
        const employee = await addEmployee();
        const sendCheckIn = () =>
            employee.requestRoute(apiRoutes.createCheckIn, {
                body: createCheckInBody({ createdAt: '2027-01-13T09:00:00Z' }),
            });
        await Promise.all([employee.callApi(apiRoutes.deleteMyData), ...Array.from({ length: 30 }, sendCheckIn)]);
        expect(await listAllPages(employee, apiRoutes.listCheckIns)).toEqual([]);
    });
});

describe('GET /checkins', () => {
    it('lists newest first', async () => {
        const employee = await addEmployee();
        for (const day of [3, 1, 2])
            await createCheckIn(employee, { mood: day, createdAt: `2027-01-0${day}T09:00:00Z` });
        const checkIns = await listAllPages(employee, apiRoutes.listCheckIns);
        expect(checkIns.map(checkIn => checkIn.mood)).toEqual([3, 2, 1]);
    });

    it('lists each check-in once when they share a createdAt', async () => {
        const employee = await addEmployee();
        for (const mood of [1, 2, 3, 4, 5]) await createCheckIn(employee, { mood });
        const checkIns = await listAllPages(employee, apiRoutes.listCheckIns);
        expect(checkIns.map(checkIn => checkIn.mood).sort()).toEqual([1, 2, 3, 4, 5]);
    });

    it("omits other people's check-ins, for an administrator too", async () => {
        await createCheckIn(await addEmployee());
        expect(await listAllPages(owner, apiRoutes.listCheckIns)).toEqual([]);
    });

    it('returns 400 for a malformed cursor', async () => {
        expect((await owner.requestRoute(apiRoutes.listCheckIns, { query: { cursor: 'x' } })).status).toBe(400);
    });
});

describe('GET /users/:id/checkins', () => {
    it('returns the notes', async () => {
        const employee = await addEmployee();
        const checkIn = await createCheckIn(employee, { note: 'Tired' });
        const params = { id: employee.user.id };
        expect(await listAllPages(owner, apiRoutes.listPersonCheckIns, { params })).toEqual([checkIn]);
    });

    it("appears in the person's access history", async () => {
        const employee = await addEmployee();
        await createCheckIn(employee);
        await owner.callApi(apiRoutes.listPersonCheckIns, { params: { id: employee.user.id } });
        expect(await listAllPages(employee, apiRoutes.listAccessEvents)).toMatchObject([
            { administratorName: 'Owner', recordType: 'check_ins', accessType: 'opened' },
        ]);
    });

    it("returns 404 for another organisation's user", async () => {
        const otherOrganisation = await server.createOrganisation();
        const params = { id: otherOrganisation.owner.user.id };
        expect((await owner.requestRoute(apiRoutes.listPersonCheckIns, { params })).status).toBe(404);
    });
});
