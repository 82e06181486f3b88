import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createRollout } from '../../../../../test/rollout-fixtures.ts';
import { startTestServer } from '../../../../../test/test-server.ts';

const server = await startTestServer();

async function listNotJoinedLines(administrator) {
    const { text } = await administrator.requestRoute(apiRoutes.exportPeople);
    return text.split('\r\n').filter(line => line.includes('Not joined'));
}

it('exports a person who has not joined, with their address and role', async () => {
    const { owner, createInvite } = await createRollout(server);
    const { email } = await createInvite();

    expect(await listNotJoinedLines(owner)).toEqual([
        expect.stringMatching(`^,"${email}",.*"Employee",,"Not joined",,`),
    ]);
});

it('exports more invites than one page holds', async () => {
    const { owner } = await server.createOrganisation();
    const emails = Array.from({ length: 101 }, (_, index) => `imported${index}@example.com`);
    await owner.callApi(apiRoutes.importInvites, { bytes: emails.join('\n') });

    expect(await listNotJoinedLines(owner)).toHaveLength(101);
});

it('exports no used or revoked invite', async () => {
    const { owner, createInvite, acceptInvite } = await createRollout(server);
    await acceptInvite(await createInvite());
    await owner.callApi(apiRoutes.revokeInvite, { params: await createInvite() });

    expect(await listNotJoinedLines(owner)).toEqual([]);
});

it('exports no invite for a wellbeing administrator', async () => {
    const { addAdministrator, createInvite } = await createRollout(server);
    await createInvite();

    expect(await listNotJoinedLines(await addAdministrator({ adminScope: 'wellbeing' }))).toEqual([]);
});
