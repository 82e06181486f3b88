import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { queryServer } from '../../dev/server/databases.ts';
import { findTablesContaining } from '../test/find-tables.ts';
import { createTestClient } from '../test/test-client.ts';
import { createTestEmail, startTestServer } from '../test/test-server.ts';
import { waitUntil } from '../test/wait-until.ts';

const server = await startTestServer();

it.each([
    ['2027-01-13 10:00:00+00', '2027-01-13T10:00:00.000Z'],
    ['2027-01-13 10:00:00.5+02', '2027-01-13T08:00:00.500Z'],
    ['1900-01-01 00:00:00.123456+00', '1900-01-01T00:00:00.123Z'],
])('reads the timestamp %s as %s', async (literal, expectedTimestamp) => {
    const { rows } = await sql`select ${literal}::timestamptz as created_at`.execute(server.database);

    expect(rows).toEqual([{ createdAt: expectedTimestamp }]);
});

/** Sends a sign-in code and an invite, which both fail with an SMTP error that quotes the returned address. */
async function failMailsToNewAddress() {
    const { owner } = await server.createOrganisation();
    const email = createTestEmail();
    server.mailer.onSend = () => Promise.reject(Object.assign(new Error(`<${email}> is busy`), { code: 'EMESSAGE' }));
    await server.anonymous.requestRoute(apiRoutes.requestCode, { body: { email } });
    await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    await server.waitForJobs();
    server.mailer.onSend = undefined;
    return email;
}

it('stores no SMTP error message with a failed mail', async () => {
    await failMailsToNewAddress();

    expect(await findTablesContaining(server.database, 'is busy')).toEqual([]);
});

describe('logs', () => {
    it('hold the SMTP error code but not the address that the error quotes', async () => {
        const email = await failMailsToNewAddress();

        expect(server.logLines.filter(line => line.includes('EMESSAGE')).length).toBeGreaterThanOrEqual(2);
        expect(server.logLines.join()).not.toContain(email);
    });

    it('hold no value of a PostgreSQL error', async () => {
        const error = await sql`select ${'private note'}::uuid`.execute(server.database).catch(cause => cause);

        server.dependencies.logger.error({ error }, 'Query failed');

        expect(server.logLines.at(-1)).toContain('22P02');
        expect(server.logLines.at(-1)).not.toContain('private note');
    });
});

it('finishes a request in progress before it stops', async () => {
    const replica = await server.startReplica();
    const [mailStarted, mailFinished] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
    const email = createTestEmail();
    server.mailer.onSend = async mail => {
        if (mail.to !== email) return;
        mailStarted.resolve();
        await mailFinished.promise;
    };
    const response = createTestClient(replica.url).requestRoute(apiRoutes.requestCode, { body: { email } });
    await mailStarted.promise;

    const stopped = replica.stop();
    mailFinished.resolve();
    await stopped;

    expect((await response).status).toBe(204);
});

it('returns 503 while the database rejects connections, and then recovers', async () => {
    const { owner } = await server.createOrganisation();
    await queryServer(`alter database ${server.databaseName} allow_connections false`);
    await queryServer('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
        server.databaseName,
    ]);

    const responses = [
        await server.anonymous.requestRoute(apiRoutes.getHealth),
        await owner.requestRoute(apiRoutes.getMe),
    ];
    await queryServer(`alter database ${server.databaseName} allow_connections true`);

    expect(responses).toMatchObject(Array(2).fill({ status: 503, body: { code: 'service_unavailable' } }));
    await waitUntil(async () => (await owner.requestRoute(apiRoutes.getMe)).status === 200);
});
