import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../../test/test-server.ts';
import { waitUntil } from '../../../../../test/wait-until.ts';

const server = await startTestServer();

const CSV = 'email,role\none@example.com,employee\ntwo@example.com,admin\n';
const CSV_INVITES = [
    { email: 'one@example.com', role: 'employee' },
    { email: 'two@example.com', role: 'admin' },
];

it('stores nothing in a dry run', async () => {
    const { owner } = await server.createOrganisation();

    const preview = await owner.callApi(apiRoutes.importInvites, { bytes: CSV, query: { dryRun: 'true' } });

    expect(preview).toEqual({ invited: CSV_INVITES, skipped: [] });
    expect((await owner.callApi(apiRoutes.listInvites)).items).toEqual([]);
});

it('invites nobody twice when two imports run concurrently', async () => {
    const { owner } = await server.createOrganisation();

    const results = await Promise.all([1, 2].map(() => owner.callApi(apiRoutes.importInvites, { bytes: CSV })));

    expect(results.flatMap(result => result.invited)).toEqual(CSV_INVITES);
    expect((await owner.callApi(apiRoutes.listInvites)).items).toMatchObject(CSV_INVITES);
});

it('gives the reason for each skipped row', async () => {
    const { owner } = await server.createOrganisation();
    await owner.callApi(apiRoutes.createInvite, { body: { email: 'invited@example.com', role: 'employee' } });
    const bytes = ['new@example.com', 'NEW@example.com', owner.email, 'invited@example.com', 'broken@'].join('\n');

    expect((await owner.callApi(apiRoutes.importInvites, { bytes })).skipped).toEqual([
        { rowNumber: 2, reason: 'duplicate' },
        { rowNumber: 3, reason: 'already_member' },
        { rowNumber: 4, reason: 'already_invited' },
        { rowNumber: 5, reason: 'invalid_email' },
    ]);
});

it('replaces expired invites', async () => {
    const { owner } = await server.createOrganisation();
    await owner.callApi(apiRoutes.importInvites, { bytes: CSV });
    await server.waitForJobs();
    server.clock.advance({ days: 7 });

    expect((await owner.callApi(apiRoutes.importInvites, { bytes: CSV })).invited).toEqual(CSV_INVITES);
});

it.each([
    ['no body', {}, 400, 'import_has_no_addresses'],
    ['a JSON body', { bytes: '{}', headers: { 'content-type': 'application/json' } }, 415, 'unsupported_media_type'],
    ['10,001 rows', { bytes: 'one@example.com\n'.repeat(10_001) }, 413, 'import_too_large'],
])('rejects %s', async (_description, request, status, code) => {
    const { owner } = await server.createOrganisation();

    expect(await owner.requestRoute(apiRoutes.importInvites, request)).toMatchObject({ status, body: { code } });
});

it('delivers an alert while the mails of 10,000 invites are stalled', async () => {
    const { owner, organisation, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const stall = Promise.withResolvers<void>();
    server.mailer.onSend = mail => (mail.to.startsWith('bulk') ? stall.promise : undefined);
    const bytes = Array.from({ length: 10_000 }, (_, index) => `bulk${index}@example.com`).join('\n');
    await owner.callApi(apiRoutes.importInvites, { bytes });

    await employee.callApi(apiRoutes.createSupportRequest, {
        body: { localId: 'request', category: 'other', urgency: 'urgent' },
    });
    await waitUntil(() => server.mailer.getMailsTo(owner.email).length > 0);

    expect((await owner.callApi(apiRoutes.getInviteDelivery)).pendingCount).toBe(10_000);
    await owner.callApi(apiRoutes.deleteOrganisation, { body: { name: organisation.name } });
    stall.resolve();
});
