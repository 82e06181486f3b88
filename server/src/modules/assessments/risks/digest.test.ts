import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createOrganisationWithRisk, resolveRisk } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { enqueueFollowUpDigests } from './digest.ts';

const server = await startTestServer();

async function runDigestJob() {
    await enqueueFollowUpDigests(server.dependencies);
    await server.waitForJobs();
}

const countMails = member => server.mailer.getMailsTo(member.email).length;

async function createNewRequest() {
    const fixture = await createOrganisationWithRisk(server);
    const body = { kind: 'equipment', note: 'A chair' };
    const action = await fixture.employee.callApi(apiRoutes.requestAction, { params: fixture.riskItem, body });
    return { ...fixture, action };
}

it('mails the counts without a name or a note', async () => {
    const { owner, employee, riskItem, action } = await createNewRequest();
    const body = { assigneeId: null, dueDate: '2020-01-01', isCompleted: false, version: 1 };
    await owner.callApi(apiRoutes.updateAction, { params: action, body });
    await resolveRisk(employee, riskItem, 'Fitted');

    await runDigestJob();

    const [{ text }] = server.mailer.getMailsTo(owner.email);
    expect(text).toContain('New requests for help: 1\n\nOverdue actions: 1\n\nFixes to check: 1');
    expect(text).not.toMatch(new RegExp(`${employee.user.displayName}|chair|Fitted`));
});

it('mails only the administrators who have something in their scope', async () => {
    const { addAdministrator } = await createNewRequest();
    const administrators = [
        await addAdministrator({ adminScope: 'workstation' }),
        await addAdministrator({ adminScope: 'wellbeing' }),
    ];

    await runDigestJob();

    expect(administrators.map(countMails)).toEqual([1, 0]);
});

it('sends one mail a day, also when replicas run the job together', async () => {
    const { owner } = await createNewRequest();

    await Promise.all([runDigestJob(), runDigestJob()]);
    await runDigestJob();
    expect(countMails(owner)).toBe(1);

    server.clock.advance({ days: 1 });
    await runDigestJob();
    expect(countMails(owner)).toBe(2);
});

it('does not count an assigned request as new', async () => {
    const { owner, action } = await createNewRequest();
    const body = { assigneeId: owner.user.id, dueDate: null, isCompleted: false, version: 1 };
    await owner.callApi(apiRoutes.updateAction, { params: action, body });

    await runDigestJob();

    expect(countMails(owner)).toBe(0);
});

it("waits for 08:00 in the organisation's time zone", async () => {
    server.clock.setTime('2027-02-01T06:00:00Z');
    const { owner } = await createNewRequest();

    await runDigestJob();

    expect(countMails(owner)).toBe(0);
});
