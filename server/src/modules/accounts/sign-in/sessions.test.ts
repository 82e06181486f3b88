import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTestClient } from '../../../../test/test-client.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createSessionLookup } from './session-lookup.ts';

const server = await startTestServer();

const SESSION_EXPIRED = { status: 401, body: { code: 'session_expired' } };

function listSessions(userId: string) {
    return server.database
        .selectFrom('sessions')
        .select(['pushToken', 'lastUsedAt'])
        .where('userId', '=', userId)
        .execute();
}

async function listPushTokens(userId: string) {
    return (await listSessions(userId)).flatMap(session => session.pushToken ?? []).sort();
}

describe('a session', () => {
    it('is rejected for an unknown token', async () => {
        expect(await createTestClient(server.url, 'unknown').requestRoute(apiRoutes.getMe)).toMatchObject(
            SESSION_EXPIRED
        );
    });

    it('identifies its own user among lookups that share a query', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        const getCaller = createSessionLookup(server);

        const results = await Promise.allSettled(
            [employee.token, 'unknown', owner.token, employee.token].map(getCaller)
        );

        expect(results).toMatchObject([
            { value: { userId: employee.user.id, role: 'employee' } },
            { reason: { code: 'session_expired' } },
            { value: { userId: owner.user.id, role: 'owner' } },
            { value: { userId: employee.user.id, role: 'employee' } },
        ]);
    });

    it('expires after 90 days without use', async () => {
        const { owner } = await server.createOrganisation();

        server.clock.advance({ days: 90, seconds: 1 });

        expect(await owner.requestRoute(apiRoutes.getMe)).toMatchObject(SESSION_EXPIRED);
    });

    it('is extended by use', async () => {
        const { owner } = await server.createOrganisation();
        server.clock.advance({ days: 89 });
        await owner.callApi(apiRoutes.getMe);

        server.clock.advance({ days: 89 });

        expect((await owner.requestRoute(apiRoutes.getMe)).status).toBe(200);
    });

    it('is not written by a request within an hour of the last write', async () => {
        const { owner } = await server.createOrganisation();
        const sessionsBefore = await listSessions(owner.user.id);
        server.clock.advance({ minutes: 59 });

        await owner.callApi(apiRoutes.getMe);

        expect(await listSessions(owner.user.id)).toEqual(sessionsBefore);
    });

    it('is revoked by sign-out on that device only', async () => {
        const { owner } = await server.createOrganisation();
        const secondDevice = await server.signInAs(owner.user);

        await owner.callApi(apiRoutes.signOut);

        expect(await owner.requestRoute(apiRoutes.getMe)).toMatchObject(SESSION_EXPIRED);
        expect((await secondDevice.requestRoute(apiRoutes.getMe)).status).toBe(200);
    });

    it('cannot reach a member route before it has an organisation', async () => {
        const person = await server.signInAsVerified();

        expect(await person.requestRoute(apiRoutes.listAdministrators)).toMatchObject({
            status: 403,
            body: { code: 'forbidden' },
        });
    });
});

describe('PUT /me/push-token', () => {
    it('stores one token per device', async () => {
        const { owner } = await server.createOrganisation();
        const secondDevice = await server.signInAs(owner.user);

        await owner.callApi(apiRoutes.setPushToken, { body: { token: 'phone' } });
        await secondDevice.callApi(apiRoutes.setPushToken, { body: { token: 'tablet' } });

        expect(await listPushTokens(owner.user.id)).toEqual(['phone', 'tablet']);
    });

    it('clears the token with null', async () => {
        const { owner } = await server.createOrganisation();
        await owner.callApi(apiRoutes.setPushToken, { body: { token: 'cleared' } });

        await owner.callApi(apiRoutes.setPushToken, { body: { token: null } });

        expect(await listPushTokens(owner.user.id)).toEqual([]);
    });

    it("takes the token from the device's previous user", async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        await owner.callApi(apiRoutes.setPushToken, { body: { token: 'shared' } });

        await employee.callApi(apiRoutes.setPushToken, { body: { token: 'shared' } });

        expect(await listPushTokens(owner.user.id)).toEqual([]);
    });
});
