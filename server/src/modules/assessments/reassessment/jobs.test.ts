import { apiRoutes } from '@nookwell/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAnswer, createOrganisationWithRisk, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { getSubjects } from '../../../../test/mail-subjects.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import { enqueueReminders } from './jobs.ts';

const server = await startTestServer();

const EXPIRING_SUBJECT = 'Your workspace assessment is due soon';
const OVERDUE_SUBJECT = 'Your workspace assessment is due';

async function runRemindersAt(time, replicas = [server]) {
    server.clock.setTime(time);
    await Promise.all(replicas.map(replica => enqueueReminders(replica.dependencies)));
    await server.waitForJobs();
}

describe('reminders for an assessment that expires on 13 January 2028 at 10:00', () => {
    beforeEach(() => {
        server.clock.setTime('2027-01-13T10:00:00Z');
        server.mailer.onSend = undefined;
    });

    it.each([
        ['2027-12-30T09:59:59Z', []],
        ['2027-12-30T10:00:00Z', [EXPIRING_SUBJECT]],
        ['2028-01-13T10:00:00Z', [EXPIRING_SUBJECT]],
        ['2028-01-13T10:00:01Z', [OVERDUE_SUBJECT]],
    ])('at %s sends %j', async (time, expectedSubjects) => {
        const { employee } = await createOrganisationWithRisk(server);

        await runRemindersAt(time);

        expect(getSubjects(server, employee)).toEqual(expectedSubjects);
    });

    it('sends each reminder once when two replicas run repeatedly', async () => {
        const { employee } = await createOrganisationWithRisk(server);
        const replicas = [server, await server.startReplica()];

        for (const date of ['2028-01-01', '2028-01-02', '2028-01-14', '2028-02-14'])
            await runRemindersAt(date, replicas);

        expect(getSubjects(server, employee)).toEqual([EXPIRING_SUBJECT, OVERDUE_SUBJECT]);
    });

    it.each([
        ['en', 'is valid until 13 January 2028'],
        ['de', 'gilt bis zum 13. Januar 2028'],
        ['es', 'es válida hasta el 13 de enero de 2028'],
    ])('writes in the language %s of the recipient', async (language, expectedText) => {
        const { addEmployee, question } = await createOrganisationWithRisk(server);
        const employee = await addEmployee({ language });
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        await runRemindersAt('2028-01-01');

        expect(server.mailer.getMailsTo(employee.email)[0].text).toContain(expectedText);
    });

    it('sends nothing after a newer submission', async () => {
        const { employee, question } = await createOrganisationWithRisk(server);
        server.clock.advance({ days: 60 });
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        await runRemindersAt('2028-01-14');

        expect(getSubjects(server, employee)).toEqual([]);
    });

    it('sends nothing to a removed person', async () => {
        const { owner, employee } = await createOrganisationWithRisk(server);
        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        await runRemindersAt('2028-01-14');

        expect(getSubjects(server, employee)).toEqual([]);
    });

    it('sends nothing while every question is retired', async () => {
        const { owner, employee, question } = await createOrganisationWithRisk(server);
        await owner.callApi(apiRoutes.setQuestionRetired, { params: question, body: { retired: true } });

        await runRemindersAt('2028-01-14');

        expect(getSubjects(server, employee)).toEqual([]);
    });

    it('sends only the overdue reminder when the validity is shorter than the notice', async () => {
        const { owner, employee } = await createOrganisationWithRisk(server);
        await owner.callApi(apiRoutes.updateOrganisation, {
            body: { name: 'Example Ltd', assessmentValidityDays: 7, version: 1 },
        });

        for (const date of ['2027-01-14', '2027-01-21']) await runRemindersAt(date);

        expect(getSubjects(server, employee)).toEqual([OVERDUE_SUBJECT]);
    });

    it('retries after an SMTP failure', async () => {
        const { employee } = await createOrganisationWithRisk(server);
        server.mailer.onSend = mail => {
            if (mail.to !== employee.email) return;
            server.mailer.onSend = undefined;
            throw new Error('SMTP is unavailable');
        };

        await runRemindersAt('2028-01-14');

        await waitUntil(() => getSubjects(server, employee).length > 0);
        expect(getSubjects(server, employee)).toEqual([OVERDUE_SUBJECT]);
    });
});
