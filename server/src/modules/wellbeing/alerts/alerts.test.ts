import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import {
    changeRole,
    createSupportBody,
    createSupportRequest,
    removePerson,
    updateSupportRequest,
} from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();
const { mailer, pushSender } = server;

afterEach(() => {
    mailer.onSend = undefined;
    vi.restoreAllMocks();
});

async function createOrganisationWithMembers() {
    const { owner, addAdministrator, addEmployee } = await server.createOrganisation();
    return { owner, administrator: await addAdministrator(), employee: await addEmployee(), addAdministrator };
}

async function registerPushToken(device) {
    const token = randomUUID();
    await device.callApi(apiRoutes.setPushToken, { body: { token } });
    return token;
}

function countMails(...members) {
    return members.map(member => mailer.getMailsTo(member.email).length);
}

function rejectMailsTo(...members) {
    mailer.onSend = mail => {
        if (members.some(member => member.email === mail.to)) throw new Error('SMTP rejected the message');
    };
}

async function hasUndeliveredAlert(administrator, request) {
    return (await administrator.callApi(apiRoutes.getSupportRequest, { params: { id: request.id } }))
        .hasUndeliveredAlert;
}

async function countPendingJobs(request) {
    const { rows } = await sql`
        select from pgboss.job where data->>'requestId' = ${request.id} and state <= 'active'
        union all select from outbox_mails where payload->>'requestId' = ${request.id}
    `.execute(server.database);
    return rows.length;
}

describe('alert e-mails', () => {
    it('reach each administrator once for five simultaneous requests with one localId', async () => {
        const { owner, administrator, employee } = await createOrganisationWithMembers();
        const body = createSupportBody();
        const requests = await Promise.all(
            [1, 2, 3, 4, 5].map(() => employee.callApi(apiRoutes.createSupportRequest, { body }))
        );
        await server.waitForJobs();
        expect(new Set(requests.map(request => request.id)).size).toBe(1);
        expect(countMails(owner, administrator, employee)).toEqual([1, 1, 0]);
    });

    it("reach only the other administrators for an administrator's own request", async () => {
        const { owner, administrator } = await createOrganisationWithMembers();
        await createSupportRequest(administrator);
        await server.waitForJobs();
        expect(countMails(owner, administrator)).toEqual([1, 0]);
    });

    it.each([
        ['normal', 'en', 'New support request'],
        ['urgent', 'en', 'Urgent support request'],
        ['urgent', 'de', 'Dringende Bitte um Unterstützung'],
    ])("state urgency %s in the recipient's language %s", async (urgency, language, expectedSubject) => {
        const { employee, addAdministrator } = await createOrganisationWithMembers();
        const recipient = await addAdministrator({ language });
        await createSupportRequest(employee, { urgency });
        await server.waitForJobs();
        expect(mailer.getMailsTo(recipient.email)).toMatchObject([{ subject: expectedSubject }]);
    });

    it('hold no name, category or message, and neither do push alerts', async () => {
        const { owner, employee } = await createOrganisationWithMembers();
        const token = await registerPushToken(owner);
        await createSupportRequest(employee, { category: 'mental_health', message: 'Confidential message' });
        await server.waitForJobs();
        const alerts = [...mailer.getMailsTo(owner.email), ...pushSender.getMessagesTo(token)];
        expect(alerts).toHaveLength(2);
        expect(JSON.stringify(alerts)).not.toMatch(/employee|mental|Confidential message/i);
    });

    it('reach each administrator after an SMTP outage', async () => {
        const { owner, administrator, employee } = await createOrganisationWithMembers();
        rejectMailsTo(owner, administrator);
        const request = await createSupportRequest(employee);
        await waitUntil(() => hasUndeliveredAlert(owner, request));
        mailer.onSend = undefined;
        await waitUntil(async () => (await countPendingJobs(request)) === 0);
        expect(countMails(owner, administrator)).toEqual([1, 1]);
    });

    it('show as undelivered until the retry succeeds', async () => {
        const { owner, administrator, employee } = await createOrganisationWithMembers();
        rejectMailsTo(administrator);
        const request = await createSupportRequest(employee);
        await waitUntil(() => hasUndeliveredAlert(owner, request));
        mailer.onSend = undefined;
        await waitUntil(async () => (await countPendingJobs(request)) === 0);
        expect(await hasUndeliveredAlert(owner, request)).toBe(false);
    });

    it('reach the others while one recipient hangs on more requests than there are connections', async () => {
        const { owner, addAdministrator, addEmployee } = await server.createOrganisation();
        const administrator = await addAdministrator();
        const { promise: hungDelivery, resolve: releaseDelivery } = Promise.withResolvers();
        mailer.onSend = mail => (mail.to === administrator.email ? hungDelivery : undefined);
        for (let index = 0; index < 15; index++) await createSupportRequest(await addEmployee());
        await waitUntil(() => countMails(owner)[0] === 15);
        expect(countMails(administrator)).toEqual([0]);
        releaseDelivery();
        await server.waitForJobs();
    });

    /** Makes the matching deliveries hang, and returns the function that releases each, in the order of the attempts. */
    function blockDeliveries(shouldHang) {
        const releases = [];
        mailer.onSend = mail => (shouldHang(mail) ? new Promise(resolve => releases.push(resolve)) : undefined);
        onTestFinished(() => {
            for (const releaseDelivery of releases) releaseDelivery();
            return server.waitForJobs();
        });
        return releases;
    }

    const getRequestId = mail => /support\/([\w-]+)/.exec(mail.text)?.[1];
    const listAlertedIds = member => mailer.getMailsTo(member.email).map(getRequestId);

    it("send an urgent alert while the recipient's normal ones hang", async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        blockDeliveries(mail => mail.subject === 'New support request');
        for (let index = 0; index < 4; index++) await createSupportRequest(await addEmployee());

        const urgentRequest = await createSupportRequest(await addEmployee(), { urgency: 'urgent' });

        await waitUntil(() => listAlertedIds(owner).length > 0);
        expect(listAlertedIds(owner)).toEqual([urgentRequest.id]);
    });

    it("send a colleague's urgent alert while those of an author's further urgent requests hang", async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const frequentAuthor = await addEmployee();
        await createSupportRequest(frequentAuthor, { urgency: 'urgent' });
        await server.waitForJobs();
        const releases = blockDeliveries(() => releases.length === 0);
        for (let index = 0; index < 3; index++) await createSupportRequest(frequentAuthor, { urgency: 'urgent' });
        await waitUntil(() => releases.length === 1);

        const request = await createSupportRequest(await addEmployee(), { urgency: 'urgent' });

        await waitUntil(() => listAlertedIds(owner).length > 1);
        expect(listAlertedIds(owner).slice(1)).toEqual([request.id]);
    });

    it.each([
        ['the recipient is demoted', ({ owner, administrator }) => changeRole(owner, administrator, 'employee')],
        ['the recipient is removed', ({ owner, administrator }) => removePerson(owner, administrator)],
        ['the request is closed', ({ owner, request }) => updateSupportRequest(owner, request, { status: 'closed' })],
        ['the author deletes their data', ({ employee }) => employee.callApi(apiRoutes.deleteMyData)],
    ])('are not retried after %s', async (_description, makeAlertObsolete) => {
        const { owner, administrator, employee } = await createOrganisationWithMembers();
        rejectMailsTo(administrator);
        const request = await createSupportRequest(employee);
        await waitUntil(() => hasUndeliveredAlert(owner, request));
        await makeAlertObsolete({ owner, administrator, employee, request });
        mailer.onSend = undefined;
        await waitUntil(async () => (await countPendingJobs(request)) === 0);
        expect(countMails(administrator)).toEqual([0]);
    });

    it('commit with the request or not at all', async () => {
        const { owner, employee } = await createOrganisationWithMembers();
        await registerPushToken(owner);
        vi.spyOn(server.dependencies.jobQueue, 'insert').mockRejectedValueOnce(new Error('insert failed'));
        const response = await employee.requestRoute(apiRoutes.createSupportRequest, { body: createSupportBody() });
        expect(response.status).toBe(500);
        expect((await employee.callApi(apiRoutes.listSupportRequests)).items).toEqual([]);
        await server.waitForJobs();
        expect(countMails(owner)).toEqual([0]);
    });
});

describe('push alerts', () => {
    it('carry the request id and urgency', async () => {
        const { owner, employee } = await createOrganisationWithMembers();
        const token = await registerPushToken(owner);
        const request = await createSupportRequest(employee, { urgency: 'urgent' });
        await server.waitForJobs();
        expect(pushSender.getMessagesTo(token).map(message => message.data)).toEqual([
            { requestId: request.id, urgency: 'urgent', isReminder: false },
        ]);
    });

    it('reach both devices of an administrator, and one after the other signs out', async () => {
        const { owner, employee } = await createOrganisationWithMembers();
        const secondDevice = await server.signInAs(owner.user);
        const tokens = [await registerPushToken(owner), await registerPushToken(secondDevice)];
        await createSupportRequest(employee);
        await server.waitForJobs();
        await secondDevice.callApi(apiRoutes.signOut);
        await createSupportRequest(employee);
        await server.waitForJobs();
        expect(tokens.map(token => pushSender.getMessagesTo(token).length)).toEqual([2, 1]);
    });

    it('retry a failed device without alerting the other twice', async () => {
        const { owner, employee } = await createOrganisationWithMembers();
        const tokens = [await registerPushToken(owner), await registerPushToken(await server.signInAs(owner.user))];
        vi.spyOn(pushSender, 'send').mockRejectedValueOnce(new Error('delivery failed'));
        const request = await createSupportRequest(employee);
        await waitUntil(async () => (await countPendingJobs(request)) === 0);
        expect(tokens.map(token => pushSender.getMessagesTo(token).length)).toEqual([1, 1]);
    });

    it("do not reach an employee's device", async () => {
        const { administrator, employee } = await createOrganisationWithMembers();
        const token = await registerPushToken(employee);
        await createSupportRequest(administrator);
        await server.waitForJobs();
        expect(pushSender.getMessagesTo(token)).toEqual([]);
    });
});
