import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../../../../test/create-workbook.ts';
import { startTestServer } from '../../../../../test/test-server.ts';
import { waitUntil } from '../../../../../test/wait-until.ts';

const server = await startTestServer();

const CSV = 'email,role\none@example.com,employee\ntwo@example.com,admin\n';
const TWO_COLUMN_CSV = 'Personal,Work\nhome@example.org,one@example.com';
const CSV_INVITES = [
    { email: 'one@example.com', role: 'employee', team: null },
    { email: 'two@example.com', role: 'employee', team: null },
];

it('stores nothing in a dry run', async () => {
    const { owner } = await server.createOrganisation();

    const preview = await owner.callApi(apiRoutes.importInvites, { bytes: CSV, query: { dryRun: 'true' } });

    expect(preview).toEqual({ invited: CSV_INVITES, skipped: [], teamChanges: [], removedEmails: [] });
    expect((await owner.callApi(apiRoutes.listInvites)).items).toEqual([]);
});

it('invites nobody twice when two imports run concurrently', async () => {
    const { owner } = await server.createOrganisation();

    const results = await Promise.all([1, 2].map(() => owner.callApi(apiRoutes.importInvites, { bytes: CSV })));

    expect(results.flatMap(result => result.invited)).toEqual(CSV_INVITES);
    expect((await owner.callApi(apiRoutes.listInvites)).items).toHaveLength(2);
});

it('gives the reason and value of each skipped row', async () => {
    const { owner } = await server.createOrganisation();
    await owner.callApi(apiRoutes.createInvite, { body: { email: 'invited@example.com', role: 'employee' } });
    const bytes = ['new@example.com', 'NEW@example.com', owner.email, 'invited@example.com', 'broken@'].join('\n');

    expect((await owner.callApi(apiRoutes.importInvites, { bytes })).skipped).toEqual([
        { rowNumber: 2, reason: 'duplicate', value: 'NEW@example.com' },
        { rowNumber: 3, reason: 'already_member', value: owner.email },
        { rowNumber: 4, reason: 'already_invited', value: 'invited@example.com' },
        { rowNumber: 5, reason: 'invalid_email', value: 'broken@' },
    ]);
});

it('makes an employee of a person whose role column says admin', async () => {
    const { owner } = await server.createOrganisation();

    await owner.callApi(apiRoutes.importInvites, { bytes: CSV });

    expect((await owner.callApi(apiRoutes.listInvites)).items.map(({ role }) => role)).toEqual([
        'employee',
        'employee',
    ]);
});

it('marks a person who was removed earlier', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const { user } = await addEmployee();
    await owner.callApi(apiRoutes.removePerson, { params: { id: user.id } });

    const bytes = `new@example.com\n${user.email}`;

    expect((await owner.callApi(apiRoutes.importInvites, { bytes })).removedEmails).toEqual([user.email]);
});

it('accepts a workbook under its own media type', async () => {
    const { owner } = await server.createOrganisation();
    const bytes = await createWorkbook({ Staff: [['one@example.com'], ['two@example.com']] });
    const headers = { 'content-type': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' };

    expect((await owner.callApi(apiRoutes.importInvites, { bytes, headers })).invited).toEqual(CSV_INVITES);
});

it('lists the columns without the parsed rows', async () => {
    const { owner } = await server.createOrganisation();

    expect(await owner.callApi(apiRoutes.listImportColumns, { bytes: 'Mail,Team\none@example.com,Sales' })).toEqual({
        sheets: [{ index: 0, name: '' }],
        columns: [
            { index: 0, name: 'Mail', samples: ['one@example.com'], hasAddresses: true },
            { index: 1, name: 'Team', samples: ['Sales'], hasAddresses: false },
        ],
    });
});

describe('with a team column', () => {
    const importTeams = (owner, lines, query = {}) =>
        owner.callApi(apiRoutes.importInvites, {
            bytes: ['Mail,Team', ...lines].join('\n'),
            query: { teamColumn: '1', ...query },
        });

    async function getCountsByTeam(owner) {
        const { items: teams } = await owner.callApi(apiRoutes.listTeams);
        const { items: counts } = await owner.callApi(apiRoutes.countTeamPeople);
        return Object.fromEntries(teams.map(({ id, name }) => [name, counts.find(({ teamId }) => teamId === id)]));
    }

    it('makes one team of names that differ in case or spacing', async () => {
        const { owner } = await server.createOrganisation();

        await importTeams(owner, ['a@example.com,R & D', 'b@example.com,r&d', 'c@example.com, R  &  d ']);

        expect(await getCountsByTeam(owner)).toEqual({ 'R & D': expect.objectContaining({ inviteCount: 3 }) });
    });

    it('creates no team in a dry run', async () => {
        const { owner } = await server.createOrganisation();

        await importTeams(owner, ['a@example.com,Sales'], { dryRun: 'true' });

        expect(await getCountsByTeam(owner)).toEqual({});
    });

    it('moves members and invited people to their new team', async () => {
        const { owner } = await server.createOrganisation();
        await importTeams(owner, ['a@example.com,Sales']);

        const { teamChanges } = await importTeams(owner, ['a@example.com,Finance', `${owner.email},Finance`]);

        expect(teamChanges).toEqual([
            { rowNumber: 2, email: 'a@example.com', team: 'Finance', previousTeam: 'Sales' },
            { rowNumber: 3, email: owner.email, team: 'Finance', previousTeam: null },
        ]);
        expect((await getCountsByTeam(owner)).Finance).toMatchObject({ memberCount: 1, inviteCount: 1 });
    });

    it('keeps the team of a person whose team cell is empty', async () => {
        const { owner } = await server.createOrganisation();
        await importTeams(owner, [`${owner.email},Sales`]);

        await importTeams(owner, [`${owner.email},`]);

        expect((await getCountsByTeam(owner)).Sales.memberCount).toBe(1);
    });

    it("leaves another organisation's invite for the same address alone", async () => {
        const [{ owner }, other] = [await server.createOrganisation(), await server.createOrganisation()];
        for (const client of [owner, other.owner]) await importTeams(client, ['a@example.com,Sales']);

        await importTeams(owner, ['a@example.com,Finance']);

        expect((await getCountsByTeam(other.owner)).Sales.inviteCount).toBe(1);
    });

    it('rejects 501 teams in the preview', async () => {
        const { owner } = await server.createOrganisation();
        const lines = Array.from({ length: 501 }, (_, index) => `p${index}@example.com,Team ${index}`);

        await expect(importTeams(owner, lines, { dryRun: 'true' })).rejects.toThrow('too_many_teams');
    });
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
    ['a damaged workbook', { bytes: 'PK\u0003\u0004\u0014\u0000' }, 400, 'import_unreadable'],
    ['two address columns and no emailColumn', { bytes: TWO_COLUMN_CSV }, 400, 'import_column_required'],
    ['an emailColumn without addresses', { bytes: CSV, query: { emailColumn: '1' } }, 400, 'import_column_required'],
    ['an empty emailColumn', { bytes: TWO_COLUMN_CSV, query: { emailColumn: '' } }, 400, 'invalid_request'],
    ['10,001 rows', { bytes: 'one@example.com\n'.repeat(10_001) }, 413, 'import_too_large'],
])('rejects %s', async (_description, request, status, code) => {
    const { owner } = await server.createOrganisation();

    expect(await owner.requestRoute(apiRoutes.importInvites, request)).toMatchObject({ status, body: { code } });
});

it('names the row of an unbalanced quote', async () => {
    const { owner } = await server.createOrganisation();

    const { body } = await owner.requestRoute(apiRoutes.listImportColumns, { bytes: `${CSV}"three@example.com\n` });

    expect(body).toMatchObject({ code: 'import_unreadable', rowNumber: 4 });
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
