import { apiRoutes } from '@nookwell/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { listAuditEvents } from '../../../../test/assessment-fixtures.ts';
import { createRollout, getReminderMails, setAwayUntil } from '../../../../test/rollout-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

afterEach(() => {
    server.mailer.onSend = undefined;
});

const countReminders = (...people) => people.map(person => getReminderMails(server, person).length);

/** An invite whose mail is a day old, and an employee who has not submitted. */
async function createOutstandingRollout() {
    const rollout = await createRollout(server);
    const [invited, joined] = [await rollout.createInvite(), await rollout.addEmployee()];
    server.clock.advance({ days: 1 });
    return { ...rollout, invited, joined };
}

describe('POST /reminders', () => {
    it('e-mails as many people as the reach says', async () => {
        const { invited, joined, ...rollout } = await createOutstandingRollout();
        const assessed = await rollout.addEmployee();
        await rollout.submitAssessment(assessed);

        expect(await rollout.getReach()).toEqual({ recipientCount: 2, excludedCounts: {} });
        expect(await rollout.sendReminders()).toBe(2);
        expect(countReminders(invited, joined, assessed)).toEqual([1, 1, 0]);
    });

    it.each([
        ['not_joined', [1, 0]],
        ['invites', [1, 0]],
        ['not_assessed', [0, 1]],
        ['due', [0, 1]],
        ['high_risk', [0, 0]],
        ['signed_off', [0, 0]],
    ])('acts on filter %s', async (filter, expectedCounts) => {
        const { invited, joined, sendReminders } = await createOutstandingRollout();

        await sendReminders({ filter });

        expect(countReminders(invited, joined)).toEqual(expectedCounts);
    });

    it('acts on the team and the search', async () => {
        const { createInvite, addEmployee, createTeam, sendReminders } = await createRollout(server);
        const teamId = (await createTeam('Sales')).id;
        const matches = [
            await createInvite({ teamId, email: 'quartz1@example.com' }),
            await addEmployee({ teamId, displayName: 'Quartz' }),
        ];
        const otherNames = [await createInvite({ teamId }), await addEmployee({ teamId })];
        const otherTeams = [
            await createInvite({ email: 'quartz2@example.com' }),
            await addEmployee({ displayName: 'Quartz' }),
        ];
        server.clock.advance({ days: 1 });

        await sendReminders({ filter: 'outstanding', teamId, search: 'quartz' });

        expect(countReminders(...matches, ...otherNames, ...otherTeams)).toEqual([1, 1, 0, 0, 0, 0]);
    });

    it('returns 404 for a team that has been deleted', async () => {
        const { owner, createTeam } = await createRollout(server);
        const { id: teamId } = await createTeam('Sales');
        await owner.callApi(apiRoutes.deleteTeam, { params: { id: teamId } });

        const response = await owner.requestRoute(apiRoutes.sendReminders, { body: { filter: 'outstanding', teamId } });

        expect(response.status).toBe(404);
    });

    it('acts on the people without a team', async () => {
        const { createInvite, addEmployee, createTeam, sendReminders } = await createRollout(server);
        const { id: teamId } = await createTeam('Sales');
        const teamPeople = [await createInvite({ teamId }), await addEmployee({ teamId })];
        const otherPeople = [await createInvite(), await addEmployee()];
        server.clock.advance({ days: 1 });

        await sendReminders({ filter: 'outstanding', teamId: 'none' });

        expect(countReminders(...teamPeople, ...otherPeople)).toEqual([0, 0, 1, 1]);
    });

    it('reaches nobody again for 24 hours', async () => {
        const { sendReminders, getReach } = await createOutstandingRollout();
        await sendReminders();

        server.clock.advance({ hours: 24, seconds: -1 });
        expect(await getReach()).toEqual({ recipientCount: 0, excludedCounts: { recently_mailed: 2 } });
        expect(await sendReminders()).toBe(0);
        server.clock.advance({ seconds: 1 });
        expect(await sendReminders()).toBe(2);
    });

    it('reaches each person once when two administrators send together', async () => {
        const { invited, joined, owner, ...rollout } = await createOutstandingRollout();
        const callers = [owner, await rollout.addAdministrator()];

        const counts = await Promise.all(
            callers.map(caller => rollout.sendReminders({ filter: 'outstanding' }, caller))
        );

        expect(counts.toSorted()).toEqual([0, 2]);
        expect(countReminders(invited, joined)).toEqual([1, 1]);
    });

    it('adds no mail while the last one is waiting, even a day later', async () => {
        const { owner, invited, joined, getReach } = await createOutstandingRollout();
        const mailServer = Promise.withResolvers();
        server.mailer.onSend = () => mailServer.promise;
        await owner.callApi(apiRoutes.sendReminders, { body: { filter: 'outstanding' } });
        server.clock.advance({ days: 2 });

        await owner.callApi(apiRoutes.sendReminders, { body: { filter: 'outstanding' } });
        const reach = await getReach();
        mailServer.resolve();
        await server.waitForJobs();

        expect(reach).toEqual({ recipientCount: 0, excludedCounts: { pending: 2 } });
        expect(countReminders(invited, joined)).toEqual([1, 1]);
    });

    it('does not resend an invite on the day of its first mail', async () => {
        const { createInvite, sendReminders } = await createRollout(server);
        await createInvite();

        expect(await sendReminders()).toBe(0);
    });

    it('does not remind a person who joined after a reminder that day', async () => {
        const { invited, acceptInvite, sendReminders } = await createOutstandingRollout();
        await sendReminders();

        await acceptInvite(invited);

        expect(await sendReminders()).toBe(0);
    });

    it('renews an expired invite', async () => {
        const { invited, acceptInvite, sendReminders } = await createOutstandingRollout();
        server.clock.advance({ days: 40 });

        await sendReminders();

        expect((await acceptInvite(invited)).user.email).toBe(invited.email);
    });

    it("leaves out an administrator's invite", async () => {
        const { createInvite, getReach } = await createRollout(server);
        await createInvite({ role: 'admin' });
        server.clock.advance({ days: 1 });

        expect(await getReach({ filter: 'invites' })).toEqual({
            recipientCount: 0,
            excludedCounts: { administrator_invite: 1 },
        });
    });

    it('resends no invite for a workstation administrator', async () => {
        const { invited, joined, addAdministrator, sendReminders } = await createOutstandingRollout();

        await sendReminders({ filter: 'outstanding' }, await addAdministrator({ adminScope: 'workstation' }));

        expect(countReminders(invited, joined)).toEqual([0, 1]);
    });

    it('leaves out a person who is away', async () => {
        const { joined, getReach } = await createOutstandingRollout();

        await setAwayUntil(server, joined, '2099-01-01');

        expect(await getReach()).toEqual({ recipientCount: 1, excludedCounts: { day_off: 1 } });
    });

    it('leaves out members while there are no questions', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        await addEmployee();

        const reach = await owner.callApi(apiRoutes.getReminderReach, { query: { filter: 'outstanding' } });

        expect(reach).toEqual({ recipientCount: 0, excludedCounts: { no_questions: 1 } });
    });

    it('audits only the request that reached people', async () => {
        const { owner, sendReminders } = await createOutstandingRollout();

        await sendReminders();
        await sendReminders();

        expect((await listAuditEvents(owner)).filter(event => event.type === 'reminders_sent')).toMatchObject([
            { detail: '2' },
        ]);
    });
});

describe('POST /users/:id/reminder', () => {
    async function remindPerson(caller, { user }) {
        const reminder = await caller.callApi(apiRoutes.remindPerson, { params: user });
        await server.waitForJobs();
        return reminder;
    }

    it('records when the reminder was sent', async () => {
        const { owner, joined } = await createOutstandingRollout();

        await remindPerson(owner, joined);

        expect(await owner.callApi(apiRoutes.getPersonReminder, { params: joined.user })).toEqual({
            status: 'recently_mailed',
            remindedAt: server.clock.now().toISOString(),
        });
    });

    it('sends one mail for a repeated request', async () => {
        const { owner, joined } = await createOutstandingRollout();

        await Promise.all([remindPerson(owner, joined), remindPerson(owner, joined)]);
        await remindPerson(owner, joined);

        expect(countReminders(joined)).toEqual([1]);
    });

    it('sends nothing on the day of a reassessment request', async () => {
        const { owner, joined, submitAssessment } = await createOutstandingRollout();
        await submitAssessment(joined);
        await owner.callApi(apiRoutes.requestReassessment, { params: joined.user });

        await remindPerson(owner, joined);

        expect(countReminders(joined)).toEqual([0]);
    });

    it.each([
        ['has submitted', 'not_due', ({ submitAssessment, joined }) => submitAssessment(joined)],
        [
            'was removed',
            'not_due',
            ({ owner, joined }) => owner.callApi(apiRoutes.removePerson, { params: joined.user }),
        ],
        ['is away', 'day_off', ({ joined }) => setAwayUntil(server, joined, '2099-01-01')],
    ])('sends nothing to a person who %s', async (_description, status, changeState) => {
        const rollout = await createOutstandingRollout();
        await changeState(rollout);

        expect(await remindPerson(rollout.owner, rollout.joined)).toEqual({ status, remindedAt: null });
        expect(countReminders(rollout.joined)).toEqual([0]);
    });

    async function downloadLastReminders(member) {
        return JSON.parse((await member.requestRoute(apiRoutes.downloadMyData)).text).lastReminders;
    }

    it("includes the time in the person's download", async () => {
        const { owner, joined } = await createOutstandingRollout();

        await remindPerson(owner, joined);

        expect(await downloadLastReminders(joined)).toEqual([{ remindedAt: server.clock.now().toISOString() }]);
    });

    it("deletes the time with the person's data", async () => {
        const { owner, joined } = await createOutstandingRollout();
        await remindPerson(owner, joined);

        await joined.callApi(apiRoutes.deleteMyData);

        expect(await downloadLastReminders(joined)).toEqual([]);
    });
});
