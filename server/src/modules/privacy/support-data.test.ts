import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/find-tables.ts';
import { getSubjects } from '../../../test/mail-subjects.ts';
import { createComplaint, getRequest, getRequestStatus, sendReply } from '../../../test/support-conversations.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { createSupportRequest, removePerson, updateSupportRequest } from '../../../test/wellbeing-requests.ts';
import { changeEntrySchema } from '../audit/replay-log/replayable-change.ts';
import { replayChanges } from './replay.ts';

const server = await startTestServer();

async function removeAndDelete(administrator, member) {
    await removePerson(administrator, member);
    await administrator.callApi(apiRoutes.deletePersonData, { params: { id: member.user.id } });
}

const getLastChange = () =>
    server.logLines.flatMap(line => changeEntrySchema.safeParse(JSON.parse(line)).data ?? []).at(-1).change;

const replayChange = change => replayChanges(server.dependencies, [{ changeId: randomUUID(), change }]);

describe("a non-reader's deletion of a removed author's data", () => {
    it.each(['open', 'acknowledged'])('keeps an %s request for its reader', async status => {
        const { owner, reader, author, request } = await createComplaint(server, { message: 'Complaint' });
        if (status === 'acknowledged') await updateSupportRequest(reader, request, { status });
        await removeAndDelete(owner, author);
        expect(await getRequest(reader, request)).toMatchObject({ message: 'Complaint', isErasurePending: true });
    });

    it('deletes a request that they can read', async () => {
        const { owner, reader, author } = await createComplaint(server);
        const request = await createSupportRequest(author);
        await removeAndDelete(owner, author);
        expect(await getRequestStatus(reader, request)).toBe(404);
    });

    it('deletes a closed request', async () => {
        const { owner, reader, author, request } = await createComplaint(server);
        await updateSupportRequest(reader, request, { status: 'closed' });
        await removeAndDelete(owner, author);
        expect(await getRequestStatus(reader, request)).toBe(404);
    });

    it('still delivers an alert that was waiting for the SMTP server', async () => {
        server.mailer.onSend = () => Promise.reject(new Error('Connection reset'));
        const { owner, reader, author } = await createComplaint(server);
        await removeAndDelete(owner, author);
        server.mailer.onSend = undefined;
        await waitUntil(() => getSubjects(server, reader).length > 0);
        expect(getSubjects(server, reader)).toEqual(['New support request']);
    });

    it('ends when a reader closes the request', async () => {
        const text = randomUUID();
        const { owner, reader, author, request } = await createComplaint(server, { message: text });
        await sendReply(author, request, { text });
        await removeAndDelete(owner, author);
        await updateSupportRequest(reader, request, { status: 'closed', adminNote: text });
        expect(await findTablesContaining(server.database, text)).toEqual([]);
    });

    it('counts once, whenever the request is closed', async () => {
        const { owner, reader, author, request } = await createComplaint(server);
        await removeAndDelete(owner, author);
        const { organisation } = await owner.callApi(apiRoutes.getMe);
        await updateSupportRequest(reader, request, { status: 'closed' });
        const { organisation: laterOrganisation } = await owner.callApi(apiRoutes.getMe);
        expect([organisation.dataDeletionCount, laterOrganisation.dataDeletionCount]).toEqual([1, 1]);
    });

    it('keeps the request when it is replayed', async () => {
        const { owner, reader, author, request } = await createComplaint(server);
        await removeAndDelete(owner, author);
        await replayChange(getLastChange());
        expect(await getRequestStatus(reader, request)).toBe(200);
    });

    it('logs the deletion at the closure', async () => {
        const { owner, reader, author, request } = await createComplaint(server);
        await removeAndDelete(owner, author);
        await updateSupportRequest(reader, request, { status: 'closed' });
        expect(getLastChange()).toMatchObject({ type: 'requests_deleted', requestIds: [request.id] });
    });
});

it('deletes a restored request when requests_deleted is replayed', async () => {
    const { reader, request } = await createComplaint(server);
    await replayChange({
        type: 'requests_deleted',
        orgId: request.orgId,
        requestIds: [request.id],
        createdAt: request.createdAt,
    });
    expect(await getRequestStatus(reader, request)).toBe(404);
});

it("deletes an open request when its reader deletes the removed author's data", async () => {
    const { reader, author, request } = await createComplaint(server);
    await removeAndDelete(reader, author);
    expect(await getRequestStatus(reader, request)).toBe(404);
});

it("deletes both sides' replies with the author's data", async () => {
    const text = randomUUID();
    const { reader, author, request } = await createComplaint(server);
    await sendReply(reader, request, { text });
    await sendReply(author, request, { text });
    await author.callApi(apiRoutes.deleteMyData);
    expect(await findTablesContaining(server.database, text)).toEqual([]);
});

it("keeps a reply without its sender's name or id when they delete their account", async () => {
    const { reader, author, request } = await createComplaint(server);
    await sendReply(reader, request, { text: 'Reply' });
    await updateSupportRequest(reader, request, { status: 'closed' });
    await reader.callApi(apiRoutes.deleteAccount);
    expect(await getRequest(author, request)).toMatchObject({
        readerIds: [],
        closedByName: null,
        replies: [{ text: 'Reply', senderId: null, senderName: null }],
    });
});

it('puts the readers, the contact details and the replies in the download', async () => {
    const contact = { callbackPhone: '07700 900123', countryCode: 'GB', isMailEnabled: false };
    const { reader, author, request } = await createComplaint(server, contact);
    await sendReply(reader, request, { text: 'Reply' });
    expect((await author.callApi(apiRoutes.downloadMyData)).supportRequests).toMatchObject([
        { ...contact, readers: [{ displayName: 'Reader' }], replies: [{ text: 'Reply', senderName: 'Reader' }] },
    ]);
});
