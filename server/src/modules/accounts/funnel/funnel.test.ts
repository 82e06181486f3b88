import { apiRoutes, FUNNEL_FILTERS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { createRollout } from '../../../../test/rollout-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { purgeExpiredRecords } from '../purge/jobs.ts';

const server = await startTestServer();

const getFunnel = (client, query = {}) => client.callApi(apiRoutes.getFunnel, { query });

async function listEmails(client, query) {
    return (await listAllPages(client, apiRoutes.listFunnelEntries, { query })).map(entry => entry.email);
}

/** One employee who has stopped at each stage. */
async function addPeople(rollout, teamId = null) {
    const [joined, assessed, signedOff] = [
        await rollout.addEmployee({ teamId, displayName: 'A joined' }),
        await rollout.addEmployee({ teamId, displayName: 'B assessed' }),
        await rollout.addEmployee({ teamId, displayName: 'C signed off' }),
    ];
    await rollout.submitAssessment(assessed);
    const { id } = await rollout.submitAssessment(signedOff);
    await rollout.owner.callApi(apiRoutes.signOffAssessment, { params: { id }, body: {} });
    return { invited: await rollout.createInvite({ teamId }), joined, assessed, signedOff };
}

const EXPECTED_FUNNEL = {
    invited: 4,
    joined: 3,
    assessed: 2,
    signed_off: 1,
    outstanding: 2,
    not_joined: 1,
    not_assessed: 1,
};

describe('figures', () => {
    it('counts each person in every stage that they have reached', async () => {
        const rollout = await createRollout(server);
        await addPeople(rollout);

        expect(await getFunnel(rollout.owner)).toEqual(EXPECTED_FUNNEL);
    });

    it('counts and lists the people without a team', async () => {
        const rollout = await createRollout(server);
        await addPeople(rollout, (await rollout.createTeam('Sales')).id);
        const { joined, invited } = await addPeople(rollout);

        expect(await getFunnel(rollout.owner, { teamId: 'none' })).toEqual(EXPECTED_FUNNEL);
        expect(await listEmails(rollout.owner, { filter: 'outstanding', teamId: 'none' })).toEqual([
            joined.email,
            invited.email,
        ]);
    });

    it('counts no administrator, removed person or revoked invite', async () => {
        const { owner, ...rollout } = await createRollout(server);
        await rollout.addAdministrator();
        await rollout.createInvite({ role: 'admin' });
        await owner.callApi(apiRoutes.removePerson, { params: (await rollout.addEmployee()).user });
        await owner.callApi(apiRoutes.revokeInvite, { params: await rollout.createInvite() });

        expect(await getFunnel(owner)).toMatchObject({ invited: 0, outstanding: 0 });
    });

    it('counts a person once after a second invite and joining', async () => {
        const rollout = await createRollout(server);
        const { email } = await rollout.createInvite();

        await rollout.acceptInvite(await rollout.createInvite({ email }));

        expect(await getFunnel(rollout.owner)).toMatchObject({ invited: 1, joined: 1 });
    });

    it('takes a signed-off person out of the last two stages when their assessment is due again', async () => {
        const rollout = await createRollout(server);
        const { signedOff } = await addPeople(rollout);

        await rollout.owner.callApi(apiRoutes.requestReassessment, { params: signedOff.user });

        expect(await getFunnel(rollout.owner)).toMatchObject({ assessed: 1, signed_off: 0, not_assessed: 2 });
    });

    it('still counts an invite that expired before the last purge', async () => {
        const rollout = await createRollout(server);
        await rollout.createInvite();

        server.clock.advance({ days: 60 });
        await purgeExpiredRecords(server.dependencies);

        expect(await getFunnel(rollout.owner)).toMatchObject({ invited: 1, not_joined: 1 });
    });
});

describe('lists', () => {
    it('lists the people of each figure', async () => {
        const rollout = await createRollout(server);
        const { invited, joined, assessed, signedOff } = await addPeople(rollout);
        const expectedPeople = {
            invited: [joined, assessed, signedOff, invited],
            joined: [joined, assessed, signedOff],
            assessed: [assessed, signedOff],
            signed_off: [signedOff],
            outstanding: [joined, invited],
            not_joined: [invited],
            not_assessed: [joined],
        };

        for (const filter of FUNNEL_FILTERS) {
            const expectedEmails = expectedPeople[filter].map(person => person.email);
            expect(await listEmails(rollout.owner, { filter }), filter).toEqual(expectedEmails);
        }
    });

    it.each([1, 2, 3, 4, 5])('pages from the members to the invites with limit %i', async limit => {
        const rollout = await createRollout(server);
        await addPeople(rollout);
        await rollout.createInvite();

        const emails = await listEmails(rollout.owner, { filter: 'invited', limit });

        expect(emails).toHaveLength(5);
        expect(emails).toEqual(await listEmails(rollout.owner, { filter: 'invited', limit: 10 }));
    });

    it('searches members and invites', async () => {
        const rollout = await createRollout(server);
        await addPeople(rollout);
        const member = await rollout.addEmployee({ displayName: 'Quartz' });
        const invite = await rollout.createInvite({ email: 'quartz@example.com' });

        expect(await listEmails(rollout.owner, { filter: 'invited', search: 'QUARTZ' })).toEqual([
            member.email,
            invite.email,
        ]);
    });

    it('withholds invite codes from a workstation administrator', async () => {
        const rollout = await createRollout(server);
        const administrator = await rollout.addAdministrator({ adminScope: 'workstation' });
        const { email } = await rollout.createInvite();

        const { items } = await administrator.callApi(apiRoutes.listFunnelEntries, { query: { filter: 'invited' } });

        expect(items).toMatchObject([{ type: 'invite', email, code: null }]);
    });
});

describe('teams', async () => {
    const rollout = await createRollout(server);
    const { owner } = rollout;
    const [finance, sales, support] = [
        await rollout.createTeam('Finance'),
        await rollout.createTeam('Sales'),
        await rollout.createTeam('Support'),
    ];
    await rollout.createTeam('Empty');
    const salesPeople = await addPeople(rollout, sales.id);
    await rollout.createInvite({ teamId: finance.id });
    await rollout.submitAssessment(await rollout.addEmployee({ teamId: support.id }));
    await rollout.addEmployee();
    const query = { teamId: sales.id };

    it('filters the figures', async () => {
        expect(await getFunnel(owner, query)).toEqual(EXPECTED_FUNNEL);
    });

    it("filters a figure's list", async () => {
        expect(await listEmails(owner, { ...query, filter: 'outstanding' })).toEqual([
            salesPeople.joined.email,
            salesPeople.invited.email,
        ]);
    });

    it('filters People', async () => {
        const { items } = await owner.callApi(apiRoutes.listPeople, { query: { ...query, filter: 'due' } });

        expect(items).toMatchObject([{ email: salesPeople.joined.email, teamId: sales.id }]);
    });

    it('filters the invites', async () => {
        expect((await owner.callApi(apiRoutes.listInvites, { query })).items).toMatchObject([
            { id: salesPeople.invited.id },
        ]);
    });

    it("filters People's counts", async () => {
        expect(await owner.callApi(apiRoutes.countPeople, { query })).toMatchObject({ all: 3, due: 1, invited: 1 });
    });

    it("shows nobody of another organisation's team", async () => {
        const { owner: otherOwner } = await server.createOrganisation();

        expect(await getFunnel(otherOwner, query)).toMatchObject({ invited: 0 });
        expect(await listEmails(otherOwner, { ...query, filter: 'invited' })).toEqual([]);
    });

    it('ranks the teams that have people by their assessed share', async () => {
        expect((await owner.callApi(apiRoutes.listTeamFunnels)).items).toMatchObject([
            { team: support, funnel: { invited: 1, assessed: 1 } },
            { team: sales, funnel: EXPECTED_FUNNEL },
            { team: finance, funnel: { invited: 1, joined: 0 } },
            { team: null, funnel: { invited: 1, joined: 1 } },
        ]);
    });
});
