import { addCalendarDays, apiRoutes, getCalendarDate } from '@nookwell/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { addQuestion } from '../../../../test/assessment-fixtures.ts';
import { createRollout, getReminderMails, setAwayUntil } from '../../../../test/rollout-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { assessmentMail } from '../reassessment/mail.ts';
import { enqueueAutomaticReminders } from './jobs.ts';

const server = await startTestServer();

afterEach(() => {
    server.mailer.onSend = undefined;
});

async function runJobAfter(duration) {
    server.clock.advance(duration);
    await enqueueAutomaticReminders(server.dependencies);
    await server.waitForJobs();
}

/** Runs the job once a day, and returns the numbers of the days on which `person` was reminded. */
async function listReminderDays(person, dayCount: number) {
    const days = [];
    for (let day = 1; day <= dayCount; day++) {
        const previousCount = getReminderMails(server, person).length;
        await runJobAfter({ days: 1 });
        days.push(
            ...getReminderMails(server, person)
                .slice(previousCount)
                .map(() => day)
        );
    }
    return days;
}

const getDateAfter = (dayCount: number) =>
    addCalendarDays(getCalendarDate(server.clock.now(), 'Europe/London'), dayCount);
const setAutomatic = (owner, isAutomatic) => owner.callApi(apiRoutes.updateReminderSettings, { body: { isAutomatic } });

describe('an invite', () => {
    it('is e-mailed again after 3, 7 and 14 days', async () => {
        const { createInvite } = await createRollout(server);

        expect(await listReminderDays(await createInvite(), 22)).toEqual([3, 7, 14]);
    });

    it('is renewed by a reminder, with the same code', async () => {
        const rollout = await createRollout(server);
        const invite = await rollout.createInvite();
        await runJobAfter({ days: 14 });
        server.clock.advance({ days: 6 });

        const { user } = await rollout.acceptInvite(invite);

        expect(getReminderMails(server, invite)).toMatchObject([{ text: expect.stringContaining(invite.code) }]);
        expect(user.email).toBe(invite.email);
    });

    it('counts its days from when its first mail was sent', async () => {
        const rollout = await createRollout(server);
        server.mailer.onSend = () => server.clock.advance({ days: 2 });
        const invite = await rollout.createInvite();
        server.mailer.onSend = undefined;

        expect(await listReminderDays(invite, 4)).toEqual([3]);
    });

    it('is not renewed if it is for an administrator', async () => {
        const rollout = await createRollout(server);
        const invite = await rollout.createInvite({ role: 'admin' });

        expect(await listReminderDays(invite, 8)).toEqual([]);
        await expect(rollout.acceptInvite(invite)).rejects.toThrow('invite_invalid');
    });

    it('is not e-mailed after it is revoked', async () => {
        const rollout = await createRollout(server);
        const invite = await rollout.createInvite();

        await rollout.owner.callApi(apiRoutes.revokeInvite, { params: invite });

        expect(await listReminderDays(invite, 4)).toEqual([]);
    });
});

describe('a member', () => {
    it('is reminded 3, 7 and 14 days after joining', async () => {
        const { addEmployee } = await createRollout(server);

        expect(await listReminderDays(await addEmployee(), 22)).toEqual([3, 7, 14]);
    });

    it('is not reminded after submitting', async () => {
        const rollout = await createRollout(server);
        const employee = await rollout.addEmployee();

        await rollout.submitAssessment(employee);

        expect(await listReminderDays(employee, 4)).toEqual([]);
    });

    it('is not reminded after deleting their assessment', async () => {
        const rollout = await createRollout(server);
        const employee = await rollout.addEmployee();
        await rollout.submitAssessment(employee);

        await employee.callApi(apiRoutes.deleteMyData);

        expect(await listReminderDays(employee, 4)).toEqual([]);
    });

    it('is not reminded after their removal', async () => {
        const rollout = await createRollout(server);
        const employee = await rollout.addEmployee();

        await rollout.owner.callApi(apiRoutes.removePerson, { params: employee.user });

        expect(await listReminderDays(employee, 4)).toEqual([]);
    });

    it('is not reminded without questions, and once when they are added', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();
        expect(await listReminderDays(employee, 15)).toEqual([]);

        await addQuestion(owner, 'Desk');

        expect(await listReminderDays(employee, 3)).toEqual([1]);
    });

    it('is reminded on the first working day after being away', async () => {
        const employee = await (await createRollout(server)).addEmployee();

        await setAwayUntil(server, employee, getDateAfter(4));

        expect(await listReminderDays(employee, 8)).toEqual([5, 7]);
    });

    it('gets no reminder whose turn in the outbox comes on a day off', async () => {
        const employee = await (await createRollout(server)).addEmployee();
        await setAwayUntil(server, employee, getDateAfter(1));
        const payload = { orgId: employee.user.orgId, userId: employee.user.id, type: 'reminder' };

        await assessmentMail.send(server.dependencies, payload, { isLastAttempt: false });

        expect(getReminderMails(server, employee)).toEqual([]);
    });

    it("is reminded no sooner than 24 hours after an administrator's reminder", async () => {
        const rollout = await createRollout(server);
        const employee = await rollout.addEmployee();
        server.clock.advance({ days: 2, hours: 12 });
        await rollout.sendReminders();

        await runJobAfter({ hours: 23 });
        expect(getReminderMails(server, employee)).toHaveLength(1);
        await runJobAfter({ hours: 1 });
        expect(getReminderMails(server, employee)).toHaveLength(2);
    });

    it('is reminded in their language', async () => {
        const employee = await (await createRollout(server)).addEmployee({ language: 'de' });

        await runJobAfter({ days: 3 });

        expect(server.mailer.getMailsTo(employee.email)).toMatchObject([
            { subject: 'Erinnerung: Bitte beurteile deinen Arbeitsplatz' },
        ]);
    });
});

describe("the owner's switch", () => {
    it('is on for a new organisation', async () => {
        const { owner } = await server.createOrganisation();

        expect(await owner.callApi(apiRoutes.getReminderSettings)).toEqual({ isAutomatic: true });
    });

    it.each(['createInvite', 'addEmployee'])(
        'sends nothing while off, and no missed reminder afterwards (%s)',
        async addPerson => {
            const rollout = await createRollout(server);
            const person = await rollout[addPerson]();
            await setAutomatic(rollout.owner, false);
            expect(await listReminderDays(person, 10)).toEqual([]);

            await setAutomatic(rollout.owner, true);

            expect(await listReminderDays(person, 5)).toEqual([4]);
        }
    );

    it('drops no reminder when it is set to on again', async () => {
        const rollout = await createRollout(server);
        const invite = await rollout.createInvite();
        server.clock.advance({ days: 3 });

        await setAutomatic(rollout.owner, true);

        expect(await listReminderDays(invite, 1)).toEqual([1]);
    });
});

it('sends each reminder once when two replicas run the job', async () => {
    const rollout = await createRollout(server);
    const people = [await rollout.createInvite(), await rollout.addEmployee()];
    const replica = await server.startReplica();
    server.clock.advance({ days: 3 });

    await Promise.all([server, replica].map(({ dependencies }) => enqueueAutomaticReminders(dependencies)));
    await server.waitForJobs();

    expect(people.map(person => getReminderMails(server, person).length)).toEqual([1, 1]);
});

it('sends every reminder as bulk mail', async () => {
    const rollout = await createRollout(server);
    await rollout.createInvite();
    await rollout.addEmployee();

    await runJobAfter({ days: 3 });

    expect(await server.database.selectFrom('sentMails').select('priority').distinct().execute()).toEqual([
        { priority: 'bulk' },
    ]);
});

it('is scheduled hourly', async () => {
    expect(await server.dependencies.jobQueue.getSchedules('automatic-reminders')).toMatchObject([
        { cron: '35 * * * *' },
    ]);
});
