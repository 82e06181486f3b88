import { readdir } from 'node:fs/promises';
import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { createTestEmail } from '../test-accounts.ts';
import { createDeployment } from './support/deployment.ts';

const { database, mailServer, outputLines, startReplica } = await createDeployment(afterAll, { isEmpty: true });
const replicas = await Promise.all([startReplica(), startReplica()]);
const startupLines = [...outputLines];

/** Sends `count` simultaneous requests, alternating between the replicas, and counts the responses by status. */
async function countStatuses(count: number, sendRequest: (replica) => Promise<{ status: number }>) {
    const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(replicas[index % 2])));
    const groups = Object.groupBy(responses, response => response.status);
    return Object.fromEntries(Object.entries(groups).map(([status, group]) => [status, group.length]));
}

const verifyCode = (replica, body) => replica.anonymous.requestRoute(apiRoutes.verifyCode, { body });
const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

it('runs each migration once when two replicas start together on an empty database', async () => {
    const fileNames = await readdir(new URL('../../src/database/migrations', import.meta.url));

    const { rows } = await sql`select name || '.ts' as file_name from kysely_migration order by name`.execute(database);

    expect(rows.map(row => row.fileName)).toEqual(fileNames.sort());
    expect(startupLines.map(line => JSON.parse(line).msg)).toEqual(['Server started', 'Server started']);
});

it('accepts a sign-in code once', async () => {
    const email = createTestEmail();
    const code = await replicas[0].requestSignInCode(email);

    expect(await countStatuses(10, replica => verifyCode(replica, { email, code }))).toEqual({ 200: 1, 400: 9 });
});

it('accepts an invite once', async () => {
    const { owner } = await replicas[0].createOrganisation();
    const invitee = await replicas[0].signInAsVerified();
    const invite = await owner.callApi(apiRoutes.createInvite, { body: { email: invitee.email, role: 'employee' } });
    const body = { inviteCode: invite.code, displayName: 'Employee' };

    const statusCounts = await countStatuses(10, replica =>
        replica.connectClient(invitee).requestRoute(apiRoutes.acceptInvite, { body })
    );

    expect(statusCounts).toEqual({ [apiRoutes.acceptInvite.status]: 1, 410: 9 });
    expect((await owner.callApi(apiRoutes.listPeople)).items).toHaveLength(2);
});

it('sends five codes to one address and network', async () => {
    const email = createTestEmail();

    const statusCounts = await countStatuses(12, replica =>
        replica.anonymous.requestRoute(apiRoutes.requestCode, { body: { email } })
    );

    expect(statusCounts).toEqual({ 204: 5, 429: 7 });
    expect(mailServer.getMailsTo(email)).toHaveLength(5);
});

it('voids a code after five wrong attempts', async () => {
    const email = createTestEmail();
    const code = await replicas[0].requestSignInCode(email);

    await countStatuses(5, replica => verifyCode(replica, { email, code: getWrongCode(code) }));

    expect(await verifyCode(replicas[1], { email, code })).toMatchObject({ body: { code: 'code_expired' } });
});

it('allows twenty wrong attempts for one address and network', async () => {
    const email = createTestEmail();

    const statusCounts = await countStatuses(30, replica => verifyCode(replica, { email, code: '000000' }));

    expect(statusCounts).toEqual({ 400: 20, 429: 10 });
});

it.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async signal => {
    const replica = await startReplica();

    expect(await replica.stop(signal)).toBe(0);
});

it('logs that it stops', async () => {
    const replica = await startReplica();

    await replica.stop();

    expect(JSON.parse(outputLines.at(-1))).toMatchObject({ msg: 'Server stopping', signal: 'SIGTERM' });
});
