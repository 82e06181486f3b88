import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

/** The owner is in Sales, which also has one invite. Finance is empty. */
async function createTeams() {
    const { owner, addEmployee } = await server.createOrganisation();
    const invitedEmail = createTestEmail();
    const bytes = `${owner.email},Sales\n${invitedEmail},Sales`;
    await owner.callApi(apiRoutes.importInvites, { bytes, query: { teamColumn: '1' } });
    const [sales] = (await owner.callApi(apiRoutes.listTeams)).items;
    const finance = await owner.callApi(apiRoutes.createTeam, { body: { name: 'Finance' } });
    return { owner, addEmployee, invitedEmail, sales, finance };
}

const getCounts = async (owner, team) =>
    (await owner.callApi(apiRoutes.countTeamPeople)).items.find(({ teamId }) => teamId === team.id);
const getLastAuditEvent = async owner => (await owner.callApi(apiRoutes.listAuditEvents)).items[0];
const renameTeam = (owner, team, name) =>
    owner.requestRoute(apiRoutes.renameTeam, { params: { id: team.id }, body: { name, version: team.version } });
const mergeTeam = (owner, team, target) =>
    owner.requestRoute(apiRoutes.mergeTeam, {
        params: { id: team.id },
        body: { version: team.version, targetId: target.id, targetVersion: target.version },
    });
const setTeam = (owner, userId, team, previousTeam) =>
    owner.requestRoute(apiRoutes.setPersonTeam, {
        params: { id: userId },
        body: { teamId: team?.id ?? null, previousTeamId: previousTeam?.id ?? null },
    });

it('returns the existing team for a name that differs in case and spacing', async () => {
    const { owner, sales } = await createTeams();

    const response = await owner.requestRoute(apiRoutes.createTeam, { body: { name: ' SA LES' } });

    expect(response).toMatchObject({ status: 200, body: sales });
});

it("passes an invite's team to the person who joins", async () => {
    const { owner, invitedEmail, sales } = await createTeams();
    const [invite] = (await owner.callApi(apiRoutes.listInvites)).items;
    const invitee = await server.signInAsVerified(invitedEmail);

    await invitee.callApi(apiRoutes.acceptInvite, { body: { inviteCode: invite.code, displayName: 'Employee' } });

    expect(await getCounts(owner, sales)).toMatchObject({ memberCount: 2, inviteCount: 0 });
});

it('keeps the team when an invite is replaced', async () => {
    const { owner, invitedEmail, sales } = await createTeams();

    await owner.callApi(apiRoutes.createInvite, { body: { email: invitedEmail, role: 'admin' } });

    expect((await getCounts(owner, sales)).inviteCount).toBe(1);
});

it("includes the team in a person's download", async () => {
    const { owner } = await createTeams();

    expect((await owner.callApi(apiRoutes.downloadMyData)).teams).toEqual([{ userId: owner.user.id, name: 'Sales' }]);
});

describe('renaming', () => {
    it('is audited with both names', async () => {
        const { owner, sales } = await createTeams();

        await renameTeam(owner, sales, 'SALES');

        expect(await getLastAuditEvent(owner)).toMatchObject({ type: 'team_renamed', detail: 'Sales → SALES' });
    });

    it('rejects an older version', async () => {
        const { owner, sales } = await createTeams();
        await renameTeam(owner, sales, 'Retail');

        expect((await renameTeam(owner, sales, 'Trade')).body.code).toBe('edit_conflict');
    });

    it("rejects another team's name", async () => {
        const { owner, sales } = await createTeams();

        expect((await renameTeam(owner, sales, 'finance')).body.code).toBe('team_name_taken');
    });
});

describe('merging', () => {
    it('moves members and invites, and deletes the team', async () => {
        const { owner, sales, finance } = await createTeams();

        await mergeTeam(owner, sales, finance);

        expect((await owner.callApi(apiRoutes.countTeamPeople)).items).toEqual([
            { teamId: finance.id, memberCount: 1, inviteCount: 1 },
        ]);
    });

    it('is audited with both names', async () => {
        const { owner, sales, finance } = await createTeams();

        await mergeTeam(owner, sales, finance);

        expect(await getLastAuditEvent(owner)).toMatchObject({ type: 'teams_merged', detail: 'Sales → Finance' });
    });

    it('rejects a target that was renamed meanwhile', async () => {
        const { owner, sales, finance } = await createTeams();
        await renameTeam(owner, finance, 'Legal');

        expect((await mergeTeam(owner, sales, finance)).body.code).toBe('edit_conflict');
    });

    it("rejects another organisation's team as the target", async () => {
        const [{ owner, sales }, other] = [await createTeams(), await createTeams()];

        expect((await mergeTeam(owner, sales, other.finance)).status).toBe(404);
    });
});

it('keeps the members and invites of a deleted team', async () => {
    const { owner, sales } = await createTeams();

    await owner.callApi(apiRoutes.deleteTeam, { params: { id: sales.id } });

    expect(await owner.callApi(apiRoutes.countPeople)).toMatchObject({ all: 1, invited: 1 });
});

describe("setting a person's team", () => {
    it('succeeds again after a lost response', async () => {
        const { owner, sales, finance } = await createTeams();
        await setTeam(owner, owner.user.id, finance, sales);

        expect((await setTeam(owner, owner.user.id, finance, sales)).status).toBe(204);
        expect((await getCounts(owner, finance)).memberCount).toBe(1);
    });

    it('rejects a change that its author has not seen', async () => {
        const { owner, sales, finance } = await createTeams();
        await setTeam(owner, owner.user.id, finance, sales);

        expect((await setTeam(owner, owner.user.id, null, sales)).body.code).toBe('edit_conflict');
    });

    it("rejects another organisation's team", async () => {
        const [{ owner, sales }, other] = [await createTeams(), await createTeams()];

        expect((await setTeam(owner, owner.user.id, other.finance, sales)).status).toBe(404);
    });

    it('rejects a removed person', async () => {
        const { owner, addEmployee, sales } = await createTeams();
        const { user } = await addEmployee();
        await owner.callApi(apiRoutes.removePerson, { params: { id: user.id } });

        expect((await setTeam(owner, user.id, sales, null)).status).toBe(404);
    });
});
