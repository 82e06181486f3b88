import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn } from '../../../../test/wellbeing-requests.ts';
import { enqueueDigests } from './jobs.ts';

const server = await startTestServer();

async function runDigestJob() {
    await enqueueDigests(server.dependencies);
    await server.waitForJobs();
}

const countMails = member => server.mailer.getMailsTo(member.email).length;
const createSignal = member => createCheckIn(member, { workingSafely: false, note: 'Sparks' });

async function createListedEmployee(organisationFields?) {
    const organisation = await server.createOrganisation(organisationFields);
    const employee = await organisation.addEmployee();
    await createSignal(employee);
    return { ...organisation, employee };
}

it('sends one mail without a name or a reason', async () => {
    const { owner, employee } = await createListedEmployee();

    await runDigestJob();

    const mails = server.mailer.getMailsTo(owner.email);
    expect(mails).toMatchObject([{ subject: 'Someone may need support' }]);
    expect(JSON.stringify(mails)).not.toMatch(
        new RegExp(`${employee.user.displayName}|${employee.email}|Sparks|safely`)
    );
});

it('mails only the administrators who handle wellbeing', async () => {
    const { addAdministrator, employee } = await createListedEmployee();
    const wellbeingAdministrator = await addAdministrator({ adminScope: 'wellbeing' });
    const workstationAdministrator = await addAdministrator({ adminScope: 'workstation' });

    await runDigestJob();

    expect([wellbeingAdministrator, workstationAdministrator, employee].map(countMails)).toEqual([1, 0, 0]);
});

it('does not mail an administrator about their own entry', async () => {
    const { owner, addAdministrator } = await server.createOrganisation();
    const administrator = await addAdministrator();
    await createSignal(administrator);

    await runDigestJob();

    expect([owner, administrator].map(countMails)).toEqual([1, 0]);
});

it('sends one mail when replicas run the job together', async () => {
    const { owner } = await createListedEmployee();

    await Promise.all([runDigestJob(), runDigestJob(), runDigestJob()]);

    expect(countMails(owner)).toBe(1);
});

it("leaves a signal after the day's mail for the next day", async () => {
    const { owner, addEmployee } = await createListedEmployee();
    await runDigestJob();
    await createSignal(await addEmployee());

    await runDigestJob();
    expect(countMails(owner)).toBe(1);

    server.clock.advance({ days: 1 });
    await runDigestJob();
    expect(countMails(owner)).toBe(2);
});

it('sends nothing on a day without a new signal', async () => {
    const { owner } = await createListedEmployee();
    await runDigestJob();

    server.clock.advance({ days: 1 });
    await runDigestJob();

    expect(countMails(owner)).toBe(1);
});

it('sends nothing for a person who has been contacted', async () => {
    const { owner, employee } = await createListedEmployee();
    const params = { id: employee.user.id };
    const { lastSignalId } = await owner.callApi(apiRoutes.getSignalEntry, { params });
    await owner.callApi(apiRoutes.recordContact, { params, body: { localId: 'one', note: 'Called', lastSignalId } });

    await runDigestJob();

    expect(countMails(owner)).toBe(0);
});

it("waits for 08:00 in the organisation's time zone", async () => {
    const { owner } = await createListedEmployee({ timezone: 'America/New_York' });

    await runDigestJob();
    expect(countMails(owner)).toBe(0);

    server.clock.advance({ hours: 3 });
    await runDigestJob();
    expect(countMails(owner)).toBe(1);
});
