import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { listAuditEvents } from '../../../../../test/assessment-fixtures.ts';
import { createTeamsWithRecords, downloadRows } from '../../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../../test/test-server.ts';

const server = await startTestServer();

const PERSON_ROUTES = [apiRoutes.exportPeople, apiRoutes.exportRisks, apiRoutes.exportTraining];

describe.each([...PERSON_ROUTES, apiRoutes.exportIncidents, apiRoutes.exportAuditLog])('teamId of $path', route => {
    it("selects the team's rows", async () => {
        const { owner, sales } = await createTeamsWithRecords(server);

        expect(await downloadRows(owner, route, { teamId: sales.id })).toMatchObject([{ Team: 'Sales' }]);
    });

    it("returns 404 for another organisation's team", async () => {
        const { sales } = await createTeamsWithRecords(server);
        const { owner } = await createTeamsWithRecords(server);

        expect((await owner.requestRoute(route, { query: { teamId: sales.id } })).status).toBe(404);
    });

    it('names the team in the audit log', async () => {
        const { owner, sales } = await createTeamsWithRecords(server);

        await downloadRows(owner, route, { teamId: sales.id });

        expect((await listAuditEvents(owner)).at(-1)).toMatchObject({ detail: 'Sales' });
    });
});

it('writes no entry in the access history of another team', async () => {
    const { owner, sales, financeEmployee } = await createTeamsWithRecords(server);

    await downloadRows(owner, apiRoutes.exportRisks, { teamId: sales.id });

    expect((await financeEmployee.callApi(apiRoutes.listAccessEvents)).items).toEqual([]);
});

it('filters the people who have not joined by their team', async () => {
    const { owner, sales, finance, createInvite } = await createTeamsWithRecords(server);
    const { email } = await createInvite({ teamId: sales.id });
    await createInvite({ teamId: finance.id });

    const rows = await downloadRows(owner, apiRoutes.exportPeople, { teamId: sales.id });

    expect(rows).toMatchObject([{ Name: 'Sales employee' }, { 'E-mail': email, Team: 'Sales' }]);
});

it.each([
    [apiRoutes.exportPeople, 13, 'Last check-in'],
    [apiRoutes.exportRisks, 16, 'Outcome'],
    [apiRoutes.exportTraining, 4, 'Completed'],
])('appends the team to the released columns of $0.path', async (route, lastReleasedIndex, expectedHeader) => {
    const { owner } = await createTeamsWithRecords(server);

    const [row] = await downloadRows(owner, route);

    expect(Object.keys(row).slice(lastReleasedIndex, lastReleasedIndex + 2)).toEqual([expectedHeader, 'Team']);
});

it.each(PERSON_ROUTES)('includeLeavers adds a leaver to $path, with the date', async route => {
    const { owner, sales, salesEmployee } = await createTeamsWithRecords(server);
    await owner.callApi(apiRoutes.removePerson, { params: salesEmployee.user });

    const rows = await downloadRows(owner, route, { teamId: sales.id, includeLeavers: 'true' });

    expect(rows).toMatchObject([{ Name: 'Sales employee', 'Left on': '2027-01-13' }]);
});

it('lists every leaver of one address across batches', async () => {
    const { owner, organisation } = await server.createOrganisation();
    const { id: orgId, createdAt } = organisation;
    const leaver = { orgId, email: 'leaver@example.com', displayName: 'Leaver', role: 'employee', createdAt };
    const leavers = Array.from({ length: 101 }, () => ({ ...leaver, removedAt: createdAt }));
    await server.database.insertInto('users').values(leavers).execute();

    const rows = await downloadRows(owner, apiRoutes.exportPeople, { includeLeavers: 'true' });

    expect(rows.filter(row => row.Assessment === 'Left')).toHaveLength(101);
});
