import { apiRoutes } from '@nookwell/contract';
import { addQuestion, createAnswer, submitAnswers } from './assessment-fixtures.ts';
import { createTestEmail } from './test-server.ts';

/** An organisation with a question, whose owner is assessed. Its helpers return once their mail has been sent. */
export async function createRollout(server) {
    const fixture = await server.createOrganisation();
    const { owner } = fixture;
    const question = await addQuestion(owner, 'Desk');
    const submitAssessment = member => submitAnswers(member, [createAnswer(question, 'green')]);
    await submitAssessment(owner);

    async function createInvite({ role = 'employee', email = createTestEmail('invited'), teamId = null } = {}) {
        const createdInvite = await owner.callApi(apiRoutes.createInvite, { body: { email, role } });
        await server.database.updateTable('invites').set({ teamId }).where('id', '=', createdInvite.id).execute();
        await server.waitForJobs();
        return createdInvite;
    }

    async function acceptInvite({ email, code }) {
        const client = await server.signInAsVerified(email);
        const body = { inviteCode: code, displayName: 'Employee' };
        return { ...client, user: (await client.callApi(apiRoutes.acceptInvite, { body })).user };
    }

    async function addEmployee({ teamId = null, ...fields } = {}) {
        const employee = await fixture.addEmployee(fields);
        await server.database.updateTable('users').set({ teamId }).where('id', '=', employee.user.id).execute();
        return employee;
    }

    async function sendReminders(body = { filter: 'outstanding' }, caller = owner) {
        const { recipientCount } = await caller.callApi(apiRoutes.sendReminders, { body });
        await server.waitForJobs();
        return recipientCount;
    }

    return {
        ...fixture,
        question,
        submitAssessment,
        createInvite,
        acceptInvite,
        addEmployee,
        sendReminders,
        createTeam: name => owner.callApi(apiRoutes.createTeam, { body: { name } }),
        getReach: (query = { filter: 'outstanding' }) => owner.callApi(apiRoutes.getReminderReach, { query }),
    };
}

export function getReminderMails(server, { email }) {
    return server.mailer.getMailsTo(email).filter(mail => mail.subject.startsWith('Reminder'));
}

/** Makes the member away on every day up to and including `awayUntil`. */
export async function setAwayUntil(server, { user }, awayUntil: string) {
    await server.database
        .insertInto('workingPatterns')
        .values({
            orgId: user.orgId,
            userId: user.id,
            startDate: '2020-01-01',
            weekdays: [1, 2, 3, 4, 5, 6, 7],
            awayUntil,
        })
        .execute();
}
