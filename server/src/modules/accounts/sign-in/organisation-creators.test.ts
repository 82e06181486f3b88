import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTestClient } from '../../../../test/test-client.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const FORBIDDEN = { status: 403, body: { code: 'organisation_creation_forbidden' } };
const body = { name: 'Example Ltd', timezone: 'UTC', displayName: 'Owner' };

const startServerWithCreators = (organisationCreators: string[]) =>
    startTestServer({ settings: { publicUrl: 'https://nookwell.example.com', organisationCreators } });
const createOrganisation = client => client.requestRoute(apiRoutes.createOrganisation, { body });

describe('on an empty server', async () => {
    const server = await startServerWithCreators([]);
    const urls = [server.url, (await server.startReplica()).url];

    it('creates one of several simultaneous organisations', async () => {
        const sessions = await Promise.all(Array.from({ length: 6 }, () => server.signInAsVerified()));

        const responses = await Promise.all(
            sessions.map(({ token }, index) => createOrganisation(createTestClient(urls[index % 2], token)))
        );

        expect(responses.map(response => response.status).sort()).toEqual([201, 403, 403, 403, 403, 403]);
    });
});

describe('after the only organisation is deleted', async () => {
    const server = await startServerWithCreators([]);

    it('returns 403', async () => {
        const { owner, organisation } = await server.createOrganisation();
        await owner.callApi(apiRoutes.deleteOrganisation, { body: { name: organisation.name } });
        await server.waitForJobs();

        expect(await createOrganisation(await server.signInAsVerified())).toMatchObject(FORBIDDEN);
    });
});

describe('after the first organisation', async () => {
    const server = await startServerWithCreators(['owner@example.org', 'example.net']);
    const { owner } = await server.createOrganisation();

    it.each(['owner@example.org', 'anyone@example.net'])('lets the listed address %s create one', async email => {
        expect((await createOrganisation(await server.signInAsVerified(email))).status).toBe(201);
    });

    it.each(['other@example.org', 'a@sub.example.net', 'a@notexample.net'])('returns 403 to %s', async email => {
        expect(await createOrganisation(await server.signInAsVerified(email))).toMatchObject(FORBIDDEN);
    });

    it('returns 409 to its owner, who repeats the request', async () => {
        expect((await createOrganisation(owner)).body.code).toBe('already_member');
    });
});
