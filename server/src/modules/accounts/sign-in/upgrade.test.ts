import { apiRoutes } from '@nookwell/contract';
import pg from 'pg';
import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../../../../../dev/server/databases.ts';
import { readReleasedFile } from '../../../../test/released/start-upgraded-server.ts';
import { createTestDatabase, startTestServer } from '../../../../test/test-server.ts';

const databaseUrl = getDatabaseUrl(await createTestDatabase('template0'));
const client = new pg.Client(databaseUrl);
await client.connect();
await client.query(await readReleasedFile('1.1.0', 'database.sql'));
await client.query(`
    update public.users set email = 'owner@xn--mller-kva.example'
    where id = (select id from public.users where role = 'owner' limit 1)`);
await client.end();

const server = await startTestServer({
    databaseUrl,
    settings: { publicUrl: 'https://nookwell.example.com', organisationCreators: [] },
});

it('signs in a user whose address release 1.1.0 stored in Punycode', async () => {
    const email = 'owner@xn--mller-kva.example';
    await server.anonymous.callApi(apiRoutes.requestCode, { body: { email } });
    const code = server.mailer.getLatestSignInCode('owner@müller.example');

    const { user } = await server.anonymous.callApi(apiRoutes.verifyCode, { body: { email, code } });

    expect(user).toMatchObject({ role: 'owner', email: 'owner@müller.example' });
});

it('counts an organisation of release 1.1.0 as the first', async () => {
    await expect(server.createOrganisation()).rejects.toThrow('organisation_creation_forbidden');
});
