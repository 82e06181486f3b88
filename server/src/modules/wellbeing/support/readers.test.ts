import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { getSubjects } from '../../../../test/mail-subjects.ts';
import {
    chooseReaders,
    createComplaint,
    getRequest,
    getRequestStatus,
} from '../../../../test/support-conversations.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import {
    changeRole,
    createSupportBody,
    createSupportRequest,
    removePerson,
    updateSupportRequest,
} from '../../../../test/wellbeing-requests.ts';
import { sendDueReminders } from '../alerts/reminders.ts';
import { reportReaderLosses } from './reassignment.ts';

const server = await startTestServer();

const UPDATE_SUBJECT = 'There is an update in Nookwell';

async function runMinuteJobs() {
    await reportReaderLosses(server.dependencies);
    await sendDueReminders(server.dependencies);
    await server.waitForJobs();
}

async function createComplaintWithoutReader(fields = {}) {
    const complaint = await createComplaint(server, fields);
    await removePerson(complaint.owner, complaint.reader);
    return complaint;
}

describe('readerIds', () => {
    it('alerts the chosen reader only', async () => {
        const { owner, reader } = await createComplaint(server);
        expect([getSubjects(server, reader), getSubjects(server, owner)]).toEqual([['New support request'], []]);
    });

    it('hides the request from a later administrator', async () => {
        const { addAdministrator, request } = await createComplaint(server);
        expect(await getRequestStatus(await addAdministrator(), request)).toBe(404);
    });

    it('gives no access to its removed author who joins again as an administrator', async () => {
        const { owner, author, request, addAdministrator } = await createComplaint(server, { readerIds: undefined });
        await removePerson(owner, author);
        expect(await getRequestStatus(await addAdministrator({ email: author.email }), request)).toBe(404);
    });

    it('tells a reader who else can read it', async () => {
        const { reader, request } = await createComplaint(server);
        expect((await getRequest(reader, request)).readers).toEqual([{ id: reader.user.id, displayName: 'Reader' }]);
    });

    it('rejects an empty list', async () => {
        const { author } = await createComplaint(server);
        const body = createSupportBody({ readerIds: [] });
        expect((await author.requestRoute(apiRoutes.createSupportRequest, { body })).status).toBe(400);
    });

    it('keeps a request whose chosen reader was removed before it arrived, without widening it', async () => {
        const { owner, author, reader } = await createComplaintWithoutReader();
        const request = await createSupportRequest(author, { readerIds: [reader.user.id] });
        expect([request.readers, await getRequestStatus(owner, request)]).toEqual([[], 404]);
    });

    it('gives no access to a named employee who becomes an administrator later', async () => {
        const { owner, author, addEmployee } = await createComplaint(server);
        const employee = await addEmployee();
        const request = await createSupportRequest(author, { readerIds: [employee.user.id] });
        await changeRole(owner, employee, 'admin');
        expect(await getRequestStatus(employee, request)).toBe(404);
    });

    it('gives no access to a named administrator with the workstation scope', async () => {
        const { author, addAdministrator } = await createComplaint(server);
        const assessor = await addAdministrator({ adminScope: 'workstation' });
        const request = await createSupportRequest(author, { readerIds: [assessor.user.id] });
        expect(await getRequestStatus(assessor, request)).toBe(404);
    });
});

describe('a request that loses its last reader', () => {
    it.each([
        ['removed', removePerson],
        ['demoted', (owner, reader) => changeRole(owner, reader, 'employee')],
        [
            'narrowed',
            (owner, { user }) =>
                owner.callApi(apiRoutes.changeRole, { params: { id: user.id }, body: { adminScope: 'workstation' } }),
        ],
    ])('e-mails its author once when that reader is %s', async (_description, endAccess) => {
        const { owner, reader, author } = await createComplaint(server);
        await endAccess(owner, reader);
        await runMinuteJobs();
        await runMinuteJobs();
        expect(getSubjects(server, author)).toEqual([UPDATE_SUBJECT]);
    });

    it('sends its author no e-mail while a reader is left', async () => {
        const { author } = await createComplaint(server);
        await runMinuteJobs();
        expect(getSubjects(server, author)).toEqual([]);
    });

    it('sends no e-mail that its author declined', async () => {
        const { author } = await createComplaintWithoutReader({ isMailEnabled: false });
        await runMinuteJobs();
        expect(getSubjects(server, author)).toEqual([]);
    });

    it('can be closed by its author', async () => {
        const { author, request } = await createComplaintWithoutReader();
        const closedRequest = await updateSupportRequest(author, request, { status: 'closed' });
        expect(closedRequest).toMatchObject({ status: 'closed', closedBy: author.user.id, updateCount: 0 });
    });
});

describe('PUT /support/:id/readers', () => {
    it('alerts the new reader once when it is repeated', async () => {
        const { owner, author, request } = await createComplaintWithoutReader();
        await chooseReaders(author, request, [owner]);
        const { status } = await chooseReaders(author, request, [owner]);
        await server.waitForJobs();
        expect([status, getSubjects(server, owner)]).toEqual([200, ['New support request']]);
    });

    it('opens a request again that the former reader had acknowledged', async () => {
        const { owner, reader, author, request } = await createComplaint(server);
        await updateSupportRequest(reader, request, { status: 'acknowledged' });
        await removePerson(owner, reader);
        await chooseReaders(author, request, [owner]);
        expect(await getRequest(owner, request)).toMatchObject({ status: 'open', acknowledgedAt: null });
    });

    it('restarts the reminders of an old urgent request', async () => {
        const { owner, author, request } = await createComplaintWithoutReader({ urgency: 'urgent' });
        server.clock.advance({ days: 3 });
        await runMinuteJobs();
        await chooseReaders(author, request, [owner]);
        for (const minutes of [15, 15]) {
            server.clock.advance({ minutes });
            await runMinuteJobs();
        }
        expect(getSubjects(server, owner).filter(subject => subject.startsWith('Reminder'))).toHaveLength(2);
    });

    it('returns 409 while the request has a reader', async () => {
        const { owner, author, request } = await createComplaint(server);
        expect((await chooseReaders(author, request, [owner])).body.code).toBe('edit_conflict');
    });
});

describe('a flood with chosen readers', () => {
    it('marks the sixth request to the same reader as excess', async () => {
        const { reader, author } = await createComplaint(server);
        const requests = [];
        while (requests.length < 5) requests.push(await createSupportRequest(author, { readerIds: [reader.user.id] }));
        const views = await Promise.all(requests.slice(-2).map(request => getRequest(reader, request)));
        expect(views.map(view => view.isExcess)).toEqual([false, true]);
    });

    it('marks the 21st request as excess whoever read the others', async () => {
        const { owner, reader, author } = await createComplaint(server);
        for (let count = 1; count < 20; count++) await createSupportRequest(author, { readerIds: [reader.user.id] });
        const request = await createSupportRequest(author, { readerIds: [owner.user.id] });
        expect(await getRequest(owner, request)).toMatchObject({ isExcess: true });
    });
});
