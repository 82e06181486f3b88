import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { AUTHORISATION_MATRIX } from '../../../../test/authorisation-matrix.ts';
import { createIncident } from '../../../../test/incident-requests.ts';
import { createPersonalRecords } from '../../../../test/personal-records.ts';
import { getSubjects } from '../../../../test/mail-subjects.ts';
import { chooseReaders, createComplaint, getRequest, sendReply } from '../../../../test/support-conversations.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createSupportRequest, removePerson, updateSupportRequest } from '../../../../test/wellbeing-requests.ts';
import { sendDueReminders } from '../alerts/reminders.ts';
import { reportReaderLosses } from './reassignment.ts';

const server = await startTestServer();

const READ_ROUTES = Object.entries(apiRoutes).filter(([, route]) => route.method === 'GET');
const SUPPORT_QUERIES = [
    { status: 'open' },
    { status: 'acknowledged' },
    { status: 'closed' },
    { filter: 'awaiting_reply' },
];

/** A PDF and a workbook hold a random identifier or the time of day, so only their status is compared. */
const describeResponse = ({ status, headers, text }) => ({
    status,
    text: /pdf|spreadsheet/.test(headers.get('content-type')) ? undefined : text,
});

/** Calls each read route with the matrix's request, and each filter of the queue. */
async function readEverything(administrator, records) {
    const responses = {};
    for (const [name, route] of READ_ROUTES) {
        const request = AUTHORISATION_MATRIX[name][1]?.(records);
        responses[name] = describeResponse(await administrator.requestRoute(route, request));
    }
    for (const query of SUPPORT_QUERIES) {
        responses[JSON.stringify(query)] = await administrator.callApi(apiRoutes.listSupportRequests, { query });
    }
    // Each export that was just made adds an audit event.
    const { items } = await administrator.callApi(apiRoutes.listAuditEvents, { query: { limit: 100 } });
    return {
        ...responses,
        listAuditEvents: items.filter(event => !event.type.endsWith('_exported')),
        exportAuditLog: responses.exportAuditLog.text.split('\n').filter(line => !/exported/i.test(line)),
    };
}

/** Does everything that can happen to a request, and more often than the limit for separate alerts. */
async function exerciseHiddenRequests(author, reader) {
    const requests = [];
    while (requests.length < 8) {
        requests.push(await createSupportRequest(author, { urgency: 'urgent', readerIds: [reader.user.id] }));
    }
    await getRequest(reader, requests[0]);
    await updateSupportRequest(reader, requests[0], { status: 'acknowledged', adminNote: 'Note' });
    await sendReply(reader, requests[0]);
    await sendReply(author, requests[0]);
    await updateSupportRequest(reader, requests[1], { status: 'closed' });
    await reportReaderLosses(server.dependencies);
    await server.waitForJobs();
}

async function sendRemindersAfter(minutes) {
    server.clock.advance({ minutes });
    await sendDueReminders(server.dependencies);
    await server.waitForJobs();
}

it('gives the same response to every read before and after the hidden requests', async () => {
    const { owner, addAdministrator, addEmployee } = await server.createOrganisation();
    const [reader, author] = [await addAdministrator(), await addEmployee()];
    const records = { ...(await createPersonalRecords(author, owner, 'Text')), incident: await createIncident(author) };
    await server.waitForJobs();
    // A first read adds to the access history and the audit log.
    await readEverything(owner, records);
    const expectedResponses = await readEverything(owner, records);

    await exerciseHiddenRequests(author, reader);

    expect(await readEverything(owner, records)).toEqual(expectedResponses);
});

it('sends no e-mail and no push alert', async () => {
    const { owner, reader, author } = await createComplaint(server);
    await owner.callApi(apiRoutes.setPushToken, { body: { token: 'excluded' } });

    await exerciseHiddenRequests(author, reader);
    await sendRemindersAfter(15);

    expect([getSubjects(server, owner), server.pushSender.getMessagesTo('excluded')]).toEqual([[], []]);
});

it.each([
    'getSupportRequest',
    'updateSupportRequest',
    'createSupportReply',
    'setSupportReaders',
    'markSupportSeen',
    'closeExcessRequests',
])('answers %s as for a request that does not exist', async routeName => {
    const { owner, reader, request } = await createComplaint(server);
    await updateSupportRequest(reader, request, { status: 'closed' });
    async function callRoute(id) {
        const routeRequest = AUTHORISATION_MATRIX[routeName][1]({ supportRequest: { id }, user: owner.user });
        const { status, text } = await owner.requestRoute(apiRoutes[routeName], routeRequest);
        return { status, text: text.replace(id, 'ID') };
    }

    expect(await callRoute(request.id)).toEqual(await callRoute(randomUUID()));
});

it.each([
    ['all administrators', () => undefined],
    ['the excluded administrator', owner => [owner.user.id]],
])('does not mark a later request to %s as excess', async (_description, getReaderIds) => {
    const { owner, reader, author } = await createComplaint(server);
    await exerciseHiddenRequests(author, reader);

    const request = await createSupportRequest(author, { urgency: 'urgent', readerIds: getReaderIds(owner) });

    expect(await getRequest(owner, request)).toMatchObject({ isExcess: false });
});

it("does not move a visible request's reminder to the time of a hidden one", async () => {
    const { owner, addEmployee } = await createComplaint(server, { urgency: 'urgent' });
    server.clock.advance({ minutes: 10 });
    await createSupportRequest(await addEmployee(), { urgency: 'urgent' });

    await sendRemindersAfter(5);

    expect(getSubjects(server, owner)).toEqual(['Urgent support request']);
});

it("does not postpone the alert of a reply because of a hidden request's reply", async () => {
    const { owner, author, request } = await createComplaint(server);
    const visibleRequest = await createSupportRequest(author);
    await sendReply(author, request);

    await sendReply(author, visibleRequest);
    await server.waitForJobs();

    expect(getSubjects(server, owner)).toContain('New message on a support request');
});

it('reveals nothing when the request is given to another reader', async () => {
    const { owner, reader, author, request, addAdministrator } = await createComplaint(server);
    const nextReader = await addAdministrator();
    await removePerson(owner, reader);

    await chooseReaders(author, request, [nextReader]);
    await server.waitForJobs();

    expect([getSubjects(server, owner), (await owner.callApi(apiRoutes.listSupportRequests)).items]).toEqual([[], []]);
});
