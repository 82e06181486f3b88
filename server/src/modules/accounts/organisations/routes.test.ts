import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const NEW_ORGANISATION = { name: 'Example Ltd', timezone: 'Europe/London', displayName: 'Owner' };

describe('POST /orgs', () => {
    it('makes the caller the owner, with the same token', async () => {
        const person = await server.signInAsVerified();

        const response = await person.requestRoute(apiRoutes.createOrganisation, { body: NEW_ORGANISATION });

        expect(response).toMatchObject({ status: 201, body: { user: { email: person.email, role: 'owner' } } });
        expect(await person.callApi(apiRoutes.getMe)).toEqual(response.body);
    });

    it("links the address's other devices", async () => {
        const person = await server.signInAsVerified();
        const secondDevice = await server.signInAsVerified(person.email);

        const membership = await person.callApi(apiRoutes.createOrganisation, { body: NEW_ORGANISATION });

        expect(await secondDevice.callApi(apiRoutes.getMe)).toEqual(membership);
    });

    it('creates one organisation for a double tap', async () => {
        const person = await server.signInAsVerified();
        const body = { ...NEW_ORGANISATION, name: 'Double Tap Ltd' };

        const responses = await Promise.all(
            [1, 2].map(() => person.requestRoute(apiRoutes.createOrganisation, { body }))
        );

        expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
        expect(
            await server.database.selectFrom('organisations').select('id').where('name', '=', body.name).execute()
        ).toHaveLength(1);
    });
});

describe('settings', () => {
    it('shows changed settings to employees', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        const body = { name: 'Renamed Ltd', assessmentValidityDays: 180, supportResponseHours: 'Weekdays' };

        await owner.callApi(apiRoutes.updateOrganisation, { body: { ...body, version: 1 } });

        expect((await employee.callApi(apiRoutes.getMe)).organisation).toMatchObject(body);
    });

    it('stores the schedule', async () => {
        const { owner } = await server.createOrganisation();
        const body = { enabled: true, time: '08:30', weekdays: [1, 7], timezone: 'Asia/Calcutta' };

        expect(
            (await owner.callApi(apiRoutes.updateSchedule, { body: { ...body, version: 1 } })).checkInSchedule
        ).toEqual({ ...body, isLocalTime: false });
    });

    it.each([{ time: '24:00' }, { weekdays: [0] }, { timezone: 'Europe/Nowhere' }])(
        'rejects a schedule with %j',
        async field => {
            const { owner } = await server.createOrganisation();
            const body = { enabled: true, time: '08:30', weekdays: [1], timezone: 'UTC', version: 1, ...field };

            const response = await owner.requestRoute(apiRoutes.updateSchedule, { body });

            expect(response).toMatchObject({
                status: 400,
                body: { message: expect.stringContaining(Object.keys(field)[0]) },
            });
        }
    );
});
